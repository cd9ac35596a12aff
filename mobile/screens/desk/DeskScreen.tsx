import { bidStatusAt } from '@cropprice/core/bids/expiry';
import type { Bid } from '@cropprice/core/bids/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BidLine } from './BidLine';
import { DeskMenu } from './DeskMenu';
import { type DeskFilters, useDeskBids } from './queries';
import { useBuyerNavigation } from '@/app/navigation';
import { errorText } from '@/i18n/problems';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { ChoiceChip } from '@/ui/ChoiceChip';
import { DemoChip } from '@/ui/DemoChip';
import { EmptyState } from '@/ui/EmptyState';
import { useCropOptions } from '@/ui/form/options';
import { HomeHeader } from '@/ui/HomeHeader';
import { AddButton } from '@/ui/IconButton';
import { List } from '@/ui/List';
import { OfflineBanner } from '@/ui/OfflineBanner';
import { QueryView } from '@/ui/QueryView';
import { Screen } from '@/ui/Screen';
import { Strip } from '@/ui/Strip';
import { Tabs } from '@/ui/Tabs';
import { LIST_END_SPACE } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { useNow } from '@/ui/useNow';
import { useRefresh } from '@/ui/useRefresh';

function DeskRow({ bid, now }: { bid: Bid; now: Date }) {
  const navigation = useBuyerNavigation();
  const open = () => navigation.navigate('EditBid', { bidId: bid.id });
  return (
    <Touchable testID="desk-bid" className="px-4" onPress={open}>
      <BidLine bid={{ ...bid, status: bidStatusAt(bid, now) }} />
    </Touchable>
  );
}

function NoBids({ status, cropType }: DeskFilters) {
  const { t } = useTranslation('desk');
  const navigation = useBuyerNavigation();
  if (cropType) return <EmptyState picture="search" message={t('empty.crop')} />;
  if (status === 'ended') return <EmptyState picture="lapsed" message={t('empty.ended')} />;
  return (
    <EmptyState picture="bids" message={t('empty.open')}>
      <Button label={t('empty.publish')} onPress={() => navigation.navigate('NewBid')} />
      <Button
        look="secondary"
        label={t('sheet.title')}
        onPress={() => navigation.navigate('ImportSheet')}
      />
    </EmptyState>
  );
}

interface FilterProps {
  value: DeskFilters['cropType'];
  onChange: (cropType: DeskFilters['cropType']) => void;
}

function CropFilter({ value, onChange }: FilterProps) {
  const { t } = useTranslation('desk');
  const options = [{ value: undefined, label: t('allCrops') }, ...useCropOptions()];
  return (
    <Strip>
      {options.map((option) => (
        <ChoiceChip
          key={option.label}
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Strip>
  );
}

export function DeskScreen() {
  const { t } = useTranslation('desk');
  const navigation = useBuyerNavigation();
  const now = useNow();
  const [filters, setFilters] = useState<DeskFilters>({ status: 'open' });
  const query = useDeskBids(filters);
  const refresher = useRefresh(query.refetch);
  const bids = query.data?.pages.flatMap(({ items }) => items) ?? [];
  const openCount = useDeskBids({ status: 'open' }).data?.pages[0]?.openCount ?? 0;
  const hasNothingToFilter = bids.length === 0 && !filters.cropType;
  const invitesFirstBid = hasNothingToFilter && filters.status === 'open';

  const header = hasNothingToFilter ? null : (
    <View className="pt-2">
      <CropFilter
        value={filters.cropType}
        onChange={(cropType) => setFilters({ ...filters, cropType })}
      />
      <View className="px-4 py-0.5">
        <DemoChip />
      </View>
    </View>
  );

  return (
    <Screen wide>
      <HomeHeader subtitle={t('title')}>
        {refresher.button}
        <DeskMenu openCount={openCount} />
      </HomeHeader>
      <OfflineBanner pricesAt={query.dataUpdatedAt} />
      <Tabs
        tabs={[
          { value: 'open', label: openCount ? `${t('open')} (${openCount})` : t('open') },
          { value: 'ended', label: t('ended') },
        ]}
        value={filters.status}
        onChange={(status) => setFilters({ ...filters, status })}
      />
      {query.error && bids.length > 0 && (
        <Banner tone="red" message={errorText(query.error)} className="mx-4 mt-2" />
      )}
      <List
        data={bids}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <DeskRow bid={item} now={now} />}
        ListHeaderComponent={header}
        ListEmptyComponent={<QueryView query={query}>{() => <NoBids {...filters} />}</QueryView>}
        onEndReached={() => query.hasNextPage && void query.fetchNextPage({ cancelRefetch: false })}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refresher.control}
        contentContainerStyle={{ paddingBottom: invitesFirstBid ? 0 : LIST_END_SPACE }}
      />
      {!invitesFirstBid && (
        <AddButton label={t('form.new')} onPress={() => navigation.navigate('NewBid')} />
      )}
    </Screen>
  );
}
