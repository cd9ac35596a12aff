import { isOpenAt } from '@cropprice/core/bids/expiry';
import { arrangeBids, type ListSources, openQuotes } from '@cropprice/core/bids/list';
import { bestBid } from '@cropprice/core/bids/order';
import type { ListedBid } from '@cropprice/core/bids/schemas';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { usePendingMarks, withPendingFollow } from './buyer-marks';
import { bestBidsQuery, bidListQuery, type ListScope, useTransportCosts } from './queries';
import { useProfile } from '@/store/store';
import { useRecords, useRecordsStatus } from '@/store/sync/records';
import { useNow } from '@/ui/useNow';

export const NO_BIDS: ListedBid[] = [];

type Pages = Pick<ListSources, 'loaded' | 'moreToLoad' | 'filters'>;

/**
 * A crop's unfiltered list as the phone knows it: the cached pages, less what has lapsed, with the
 * farmer's quotes, transport costs and follows, sent or not. Every best bid in the app is its top.
 */
export function useRanking(scope: ListScope) {
  const { id: farmerId, region: department } = useProfile();
  const { cropType, campaign, grade } = scope;
  const now = useNow();
  const marks = usePendingMarks();
  const transportCosts = useTransportCosts();
  const records = useRecords('negotiatedQuotes');
  const query = useInfiniteQuery(bidListQuery(scope));
  const { data: loaded = NO_BIDS, hasNextPage } = query;
  const known = query.data !== undefined;
  const synced = useRecordsStatus() === 'known';

  const quotes = useMemo(() => {
    const held = openQuotes(records, { cropType, campaign, grade }, farmerId, now);
    if (synced) return held;
    // Until a new device has synced, it knows of the other quotes only from the list.
    const isMissing = (bid: ListedBid) =>
      bid.ownerFarmerId && !records.some(({ id }) => id === bid.id);
    return [...held, ...loaded.filter((bid) => isMissing(bid) && isOpenAt(bid, now))];
  }, [records, synced, loaded, cropType, campaign, grade, farmerId, now]);
  const arrange = useCallback(
    (pages: Pages) =>
      arrangeBids({
        ...pages,
        loaded: pages.loaded.map((bid) => withPendingFollow(bid, marks)),
        hiddenBuyerIds: [...marks].flatMap(([id, { hidden }]) => (id && hidden ? id : [])),
        ...{ quotes, transportCosts, department, now },
      }),
    [marks, quotes, transportCosts, department, now],
  );
  const bids = useMemo(() => arrange({ loaded, moreToLoad: false }), [arrange, loaded]);

  // Doubtful prices can fill every loaded page, and then only the server knows the best bid.
  const buried = hasNextPage && loaded.every((bid) => bid.checkPrice || bid.ownerFarmerId);
  const serverBests = useQuery({ ...bestBidsQuery, enabled: buried }).data;
  const best = useMemo(() => {
    // Before the buyers' bids are known, a quote would pass for the best.
    if (!known || (buried && !serverBests)) return null;
    const below = buried && serverBests?.find(({ cropId }) => cropId === scope.id)?.best;
    const ofThisList = below && below.campaign === campaign && below.grade === grade;
    return bestBid(ofThisList ? arrange({ loaded: [below], moreToLoad: false }) : bids);
  }, [known, buried, serverBests, scope.id, campaign, grade, arrange, bids]);

  return { query, bids, best, quotes, arrange, now };
}

/** The crop's best bid, own quotes included. Null when there is none, or none is known yet. */
export const useBestBid = (crop: ListScope): ListedBid | null => useRanking(crop).best;
