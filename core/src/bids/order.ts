import type { Bid, ListedBid } from './schemas';

export type Ranked = Pick<Bid, 'netPriceEurT' | 'deliveryMonth' | 'createdAt' | 'id'>;

// By code unit, as PostgreSQL orders these values; a locale's rules could differ.
const compareText = (a: string, b: string) => Number(a > b) - Number(a < b);

/** Highest net first, then earlier delivery, then the newer bid, then id. */
export const compareBids = (a: Ranked, b: Ranked): number =>
  b.netPriceEurT - a.netPriceEurT ||
  compareText(a.deliveryMonth, b.deliveryMonth) ||
  compareText(b.createdAt, a.createdAt) ||
  compareText(a.id, b.id);

/** The top of the list, passing over any bid marked "check this price". */
export const bestBid = (bids: readonly ListedBid[]): ListedBid | null =>
  bids.reduce<ListedBid | null>(
    (best, bid) => (bid.checkPrice || (best && compareBids(best, bid) <= 0) ? best : bid),
    null,
  );
