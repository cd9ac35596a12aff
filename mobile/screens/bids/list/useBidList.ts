import { type BidGroup, bidGroups } from '@cropprice/core/bids/filters';
import type { BidFilters, ListedBid } from '@cropprice/core/bids/schemas';
import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { POLL_EVERY_MS } from '../../market/queries';
import { bidListQuery, bidSummaryQuery, type ListScope } from '../queries';
import { NO_BIDS, useRanking } from '../useRanking';
import { useIsOnline } from '@/services/connection';
import { useIsLive } from '@/services/live';
import { useRemembered } from '@/store/useRemembered';

const NO_FILTERS: BidFilters = {};

/** The buyer's name is remembered too, to name a filter whose buyer has no bid left. */
interface Choice {
  filters: BidFilters;
  buyerName?: string;
}
const NO_CHOICE: Choice = { filters: NO_FILTERS };

const asGroup = (bid: ListedBid): BidGroup => ({
  ...bid,
  count: 1,
  bestNetPriceEurT: bid.checkPrice ? null : bid.netPriceEurT,
});

/** The rows under the remembered filters, and what the filters need to know of the whole list. */
export function useBidList(scope: ListScope) {
  const { query: whole, bids, best, quotes, arrange, now } = useRanking(scope);
  const name = `bids.filters/${scope.cropType}/${scope.campaign}/${scope.grade}`;
  const [choice, choose] = useRemembered(name, NO_CHOICE);
  const { filters } = choice;
  const online = useIsOnline();
  const [live, focused] = [useIsLive(), useIsFocused()];
  const refetchInterval = focused && !live && POLL_EVERY_MS;

  // A list that the phone holds whole is filtered here, at once and offline. A longer one is asked
  // for, and meanwhile its first rows come from the unfiltered pages.
  const listQuery = bidListQuery(scope, whole.hasNextPage ? filters : NO_FILTERS);
  const paged = useInfiniteQuery({ ...listQuery, refetchInterval });
  const { data: loaded, hasNextPage: partial } = paged.data ? paged : whole;
  const rows = useMemo(
    () => arrange({ loaded: loaded ?? NO_BIDS, moreToLoad: partial && online, filters }),
    [arrange, loaded, partial, online, filters],
  );

  const summary = useQuery({ ...bidSummaryQuery(scope), refetchInterval }).data;
  const summed = whole.hasNextPage ? summary?.buyers : undefined;
  const groups = useMemo(
    () => (summed ? bidGroups(summed, quotes) : bids.map(asGroup)),
    [summed, quotes, bids],
  );
  const buyers = useMemo(() => {
    const named = [...(summed ? quotes : bids)].reverse();
    return new Map([
      ...named.flatMap(({ buyerId, buyerName }) =>
        buyerId ? [[buyerId, buyerName] as const] : [],
      ),
      ...(summary?.buyers ?? []).map(({ id, name }) => [id, name] as const),
    ]);
  }, [summed, summary, quotes, bids]);

  return {
    ...{ rows, best, groups, buyers, now, paged, partial, filters },
    /** False until the buyers' bids have been read once, when only quotes can be shown. */
    known: loaded !== undefined,
    pricesAt: (paged.data ? paged : whole).dataUpdatedAt,
    others: summary?.others ?? [],
    buyerName: buyers.get(filters.buyerId ?? '') ?? choice.buyerName ?? '',
    setFilters: (changes: BidFilters) => {
      const changed = { ...filters, ...changes };
      const buyerName = buyers.get(changed.buyerId ?? '') ?? choice.buyerName;
      choose({ filters: changed, buyerName });
    },
    clearFilters: () => choose(NO_CHOICE),
  };
}
export type BidListState = ReturnType<typeof useBidList>;
