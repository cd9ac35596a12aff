import type { CropType } from '@cropprice/core/crop-types';
import { useTranslation } from 'react-i18next';
import { CropMarket } from './CropMarket';
import { MarketPage } from './MarketPage';
import { useCropOrder } from './useCropOrder';
import { useFarmerNavigation } from '@/app/navigation';
import { refresh } from '@/services/query-client';
import { ChoiceChip } from '@/ui/ChoiceChip';
import { ChoiceStrip } from '@/ui/ChoiceStrip';
import { Header } from '@/ui/Header';
import { CropPicture } from '@/ui/pictures/CropPicture';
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
      <ChoiceStrip role="radiogroup" aria-label={t('field.crop')} chosenKey={cropType}>
        {crops.map((each) => (
          <ChoiceChip
            key={each}
            label={t(`crop.${each}`)}
            picture={<CropPicture cropType={each} size={28} />}
            selected={each === cropType}
            onPress={() => navigation.setParams({ cropType: each })}
          />
        ))}
      </ChoiceStrip>
      <MarketPage>
        {(overview) => <CropMarket overview={overview} cropType={cropType} />}
      </MarketPage>
    </Screen>
  );
}
