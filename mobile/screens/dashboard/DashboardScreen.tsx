import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCrops, useFarm } from '../farm/queries';
import { MarketStrip } from '../market/MarketStrip';
import { useOverview } from '../market/queries';
import { OrphanNotice } from '../sales/OrphanNotice';
import { CropList } from './CropList';
import { useFarmerNavigation } from '@/app/navigation';
import { queryClient } from '@/services/query-client';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { HomeHeader } from '@/ui/HomeHeader';
import { AddButton, IconButton } from '@/ui/IconButton';
import { OfflineBanner } from '@/ui/OfflineBanner';
import { QueryView } from '@/ui/QueryView';
import { Screen } from '@/ui/Screen';
import { useRefresh } from '@/ui/useRefresh';

export function DashboardScreen() {
  const { t } = useTranslation(['farm', 'account']);
  const navigation = useFarmerNavigation();
  const farm = useFarm().data;
  const crops = useCrops();
  const pricesAt = useOverview().dataUpdatedAt;
  const refresh = useRefresh(() => queryClient.invalidateQueries());

  const noCrop = (
    <EmptyState picture="farm" message={t('dashboard.empty')}>
      <Button
        icon="plus"
        label={t('dashboard.firstCrop')}
        onPress={() => navigation.navigate('Onboarding')}
      />
    </EmptyState>
  );

  return (
    <Screen>
      <HomeHeader subtitle={farm?.name}>
        {refresh.button}
        <IconButton
          icon="send"
          label={t('account:profile.offers')}
          onPress={() => navigation.navigate('Offers')}
        />
      </HomeHeader>
      <OfflineBanner pricesAt={pricesAt} />
      <CropList
        crops={crops.data ?? []}
        refreshControl={refresh.control}
        header={
          <View className="gap-3 pb-3">
            <MarketStrip />
            <OrphanNotice />
          </View>
        }
        empty={<QueryView query={crops}>{() => noCrop}</QueryView>}
      />
      {!!crops.data?.length && (
        <AddButton label={t('crop.add')} onPress={() => navigation.navigate('NewCrop')} />
      )}
    </Screen>
  );
}
