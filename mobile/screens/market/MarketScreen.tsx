import type { CropType } from '@cropprice/core/crop-types';
import { useTranslation } from 'react-i18next';
import { CropMarket } from './CropMarket';
import { CropStrip } from './CropStrip';
import { MarketPage } from './MarketPage';
import { useCropOrder } from './useCropOrder';
import { useFarmerNavigation } from '@/app/navigation';
import { refresh } from '@/services/query-client';
import { Header } from '@/ui/Header';
import { Screen } from '@/ui/Screen';
import { useRefresh } from '@/ui/useRefresh';

export function MarketScreen({ cropType: linked }: { cropType?: CropType }) {
  const { t } = useTranslation();
  const navigation = useFarmerNavigation();
  const crops = useCropOrder();
  const { button } = useRefresh(() => refresh('market'));
  // A link can name anything.
  const cropType = crops.find((each) => each === linked) ?? crops[0] ?? 'wheat';

  return (
    <Screen>
      <Header title={t('tab.market')} back={false} action={button} />
      <CropStrip
        crops={crops}
        value={cropType}
        onChange={(picked) => navigation.setParams({ cropType: picked })}
      />
      <MarketPage>
        {(overview) => <CropMarket overview={overview} cropType={cropType} />}
      </MarketPage>
    </Screen>
  );
}
