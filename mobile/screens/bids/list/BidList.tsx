import { bestBid } from '@cropprice/core/bids/order';
import type { ListedBid } from '@cropprice/core/bids/schemas';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NextPage } from '../NextPage';
import { keepFirstPages, type ListScope } from '../queries';
import { usePaging } from '../usePaging';
import { BidRow } from './BidRow';
import { BidsPlaceholder } from './BidsPlaceholder';
import { ListLinks } from './ListLinks';
import { ListTop } from './ListTop';
import { NoBids } from './NoBids';
import { rowWriter } from './row-texts';
import { type BidListState, useBidList } from './useBidList';
import { useSteadyRows } from './useSteadyRows';
import { useFarmerNavigation } from '@/app/navigation';
import { useFormat } from '@/i18n/format';
import { refresh } from '@/services/query-client';
import { Button } from '@/ui/Button';
import { AddButton } from '@/ui/IconButton';
import { List, type ListRef } from '@/ui/List';
import { OfflineBanner } from '@/ui/OfflineBanner';
import { QueryView } from '@/ui/QueryView';
import { LIST_END_SPACE } from '@/ui/theme';
import { useRefresh } from '@/ui/useRefresh';

const idOf = ({ id }: ListedBid) => id;
const kindOf = ({ ownerFarmerId }: ListedBid) => (ownerFarmerId ? 'quote' : 'bid');
const contentStyle = { paddingBottom: LIST_END_SPACE };
// Anchored to its first row, the list would hide a new best bid above the top of the screen.
const unanchored = { disabled: true };

function ListEnd({ list, cropId }: { list: BidListState; cropId?: string }) {
  if (list.partial || (!list.known && list.rows.length > 0)) return <NextPage query={list.paged} />;
  if (!list.known) {
    return (
      <QueryView query={list.paged} placeholder={<BidsPlaceholder />}>
        {() => null}
      </QueryView>
    );
  }
  return (
    <>
      {list.rows.length === 0 && <NoBids list={list} cropId={cropId} />}
      {!!cropId && <ListLinks cropId={cropId} others={list.others} />}
    </>
  );
}

interface Props {
  scope: ListScope;
  /** Another campaign or grade than the crop's: it takes no quote and has no best bid. */
  otherKind?: boolean;
}

export function BidList({ scope, otherKind }: Props) {
  const { t } = useTranslation('bids');
  const format = useFormat();
  const navigation = useFarmerNavigation();
  const list = useBidList(scope);
  const { rows, held, restsAtTop, behind, release, handlers } = useSteadyRows(
    list.rows,
    list.filters,
  );
  const { onScroll, ...touchHandlers } = handlers;
  const onEndReached = usePaging(list.paged, rows.length);
  const { control } = useRefresh(() => refresh('bids', 'sync'));
  const listRef = useRef<ListRef<ListedBid>>(null);
  const cropId = otherKind ? undefined : scope.id;

  const { filters } = list;
  useEffect(() => {
    if (restsAtTop) keepFirstPages(scope, filters);
  }, [restsAtTop, scope, filters]);

  const { now, known } = list;
  const bestId = otherKind ? undefined : list.best?.id;
  const bestShownId = useMemo(() => known && bestBid(list.rows)?.id, [known, list.rows]);
  const write = useMemo(() => rowWriter(t, format, now), [t, format, now]);
  const open = useCallback(
    (bidId: string) => navigation.navigate('Sell', { cropId: scope.id, bidId }),
    [navigation, scope.id],
  );
  const renderItem = useCallback(
    ({ item }: { item: ListedBid }) => {
      const rank = item.id === bestId ? 'best' : item.id === bestShownId ? 'bestShown' : undefined;
      return <BidRow bid={item} rank={rank} write={write} onOpen={open} />;
    },
    [bestId, bestShownId, write, open],
  );

  function catchUp() {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    release();
  }

  // An empty list has buttons of its own, which this one would cover.
  const canAdd = !known || list.partial || rows.length > 0;
  return (
    <>
      <OfflineBanner pricesAt={list.pricesAt} />
      <View className="flex-1">
        <View className="flex-1" {...touchHandlers}>
          <List
            ref={listRef}
            testID="bid-list"
            data={rows}
            keyExtractor={idOf}
            getItemType={kindOf}
            renderItem={renderItem}
            ListHeaderComponent={<ListTop list={list} held={held} cropId={cropId} />}
            ListFooterComponent={<ListEnd list={list} cropId={cropId} />}
            contentContainerStyle={contentStyle}
            maintainVisibleContentPosition={unanchored}
            refreshControl={control}
            onScroll={onScroll}
            onEndReached={onEndReached}
            onEndReachedThreshold={3}
          />
        </View>
        {behind && (
          <Button
            icon="arrow-up"
            label={t('list.changed')}
            onPress={catchUp}
            className="absolute top-2 self-center shadow-md"
          />
        )}
        {!!cropId && canAdd && (
          <AddButton
            label={t('quote.add')}
            onPress={() => navigation.navigate('NewQuote', { cropId })}
          />
        )}
      </View>
    </>
  );
}
