import { bidStatusAt } from '@cropprice/core/bids/expiry';
import { withTransportCosts } from '@cropprice/core/bids/list';
import { quoteAsBid } from '@cropprice/core/bids/quotes';
import type { ListedBid } from '@cropprice/core/bids/schemas';
import { useQuery } from '@tanstack/react-query';
import { usePendingMarks, withPendingFollow } from '../buyer-marks';
import { bidDetailQuery, listedCopies, useTransportCosts } from '../queries';
import { useProfile } from '@/store/store';
import { useRecord, useRecordsStatus } from '@/store/sync/records';
import { useNow } from '@/ui/useNow';

/**
 * A quote from the device, or a buyer's bid. That opens at once, and offline, from the list that
 * showed it. `bidQuery.data` is null when there is no such bid, and undefined until that is known.
 */
export function useBid(bidId: string) {
  const farmerId = useProfile().id;
  const now = useNow();
  const marks = usePendingMarks();
  const costs = useTransportCosts();
  const quote = useRecord('negotiatedQuotes', bidId);
  const quotesKnown = useRecordsStatus() === 'known';
  const query = useQuery({ ...bidDetailQuery(bidId), enabled: !quote });
  const [listed] = listedCopies(bidId);
  const pricesAt = Math.max(listed?.readAt ?? 0, query.dataUpdatedAt);

  function current(): ListedBid | null | undefined {
    if (quote) return quoteAsBid(quote, farmerId, now);
    const read = pricesAt > query.dataUpdatedAt ? listed?.bid : query.data;
    if (!read) return read;
    // The device decides about quotes: the server may not have heard of a deletion.
    if (read.ownerFarmerId !== null) return quotesKnown ? null : undefined;
    const [priced = read] = costs ? withTransportCosts([read], costs) : [];
    return { ...withPendingFollow(priced, marks), status: bidStatusAt(read, now) };
  }

  const { error, isFetching, refetch } = query;
  const bidQuery = { data: current(), error, isFetching, refetch };
  return { bidQuery, detailQuery: query, quote, now, pricesAt };
}
