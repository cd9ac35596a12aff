// The list on the phone: the server's cached pages, brought up to date with what the phone knows.
import { type Cents, toCents, toEuros, toKilograms, worth } from '../amounts';
import { isOpenAt } from './expiry';
import { matchesFilters } from './filters';
import { siteKey } from './identity';
import { compareBids } from './order';
import { netPriceEurT } from './pricing';
import { type CropKind, type NegotiatedQuote, quoteAsBid } from './quotes';
import type { BidFilters, ListedBid, TransportCost } from './schemas';

export const isSameKind = (a: CropKind, b: CropKind): boolean =>
  a.cropType === b.cropType && a.campaign === b.campaign && a.grade === b.grade;

/** The farmer's quotes that belong in this crop's list, as bids. */
export const openQuotes = (
  quotes: readonly NegotiatedQuote[],
  crop: CropKind,
  farmerId: string,
  now: Date,
): ListedBid[] =>
  quotes
    .filter((quote) => !quote.deleted && isSameKind(quote, crop) && isOpenAt(quote, now))
    .map((quote) => quoteAsBid(quote, farmerId, now));

/** The bid with the farmer's cost for its site, or with the buyer's own deduction for null. */
export function withTransportCost<Bid extends ListedBid>(bid: Bid, costEurT: number | null): Bid {
  const ownTransport = costEurT !== null;
  const deduction = ownTransport ? toEuros(toCents(costEurT)) : bid.publishedDeductionEurT;
  if (bid.ownTransport === ownTransport && bid.transportDeductionEurT === deduction) return bid;
  return {
    ...bid,
    ownTransport,
    transportDeductionEurT: deduction,
    netPriceEurT: netPriceEurT(bid.priceEurT, deduction),
  };
}

type SiteCost = Pick<TransportCost, 'buyerId' | 'site' | 'costEurT'>;

/** `costs` is all of the farmer's. A bid that they leave unchanged stays the same object. */
export function withTransportCosts(bids: readonly ListedBid[], costs: readonly SiteCost[]) {
  const byBuyer = new Map<string | null, Map<string, number>>();
  for (const { buyerId, site, costEurT } of costs) {
    const sites = byBuyer.get(buyerId) ?? new Map<string, number>();
    byBuyer.set(buyerId, sites.set(siteKey(site), costEurT));
  }
  return bids.map((bid) =>
    bid.ownerFarmerId === null
      ? withTransportCost(bid, byBuyer.get(bid.buyerId)?.get(siteKey(bid.site)) ?? null)
      : bid,
  );
}

export interface ListSources {
  /** The loaded pages, end to end. */
  loaded: readonly ListedBid[];
  /** While more pages can be fetched, what ranks below the loaded ones waits for its place. */
  moreToLoad: boolean;
  /** From `openQuotes`. They replace the server's copies, which may be older. */
  quotes: readonly ListedBid[];
  /** Left out, the server's nets stand. */
  transportCosts?: readonly SiteCost[];
  hiddenBuyerIds?: readonly string[];
  filters?: BidFilters;
  department: string | null;
  now: Date;
}

export function arrangeBids(sources: ListSources): ListedBid[] {
  const { loaded, transportCosts, filters = {}, department, now } = sources;
  const hidden = new Set<string | null>(sources.hiddenBuyerIds);
  // A bid whose price fell between two pages comes twice, and the later copy is the fresher.
  const published = [...new Map(loaded.map((bid) => [bid.id, bid])).values()].filter(
    (bid) => bid.ownerFarmerId === null && !hidden.has(bid.buyerId) && isOpenAt(bid, now),
  );
  const priced = transportCosts ? withTransportCosts(published, transportCosts) : published;
  const last = sources.moreToLoad ? loaded.at(-1) : undefined;
  return [...priced, ...sources.quotes]
    .filter((bid) => matchesFilters(bid, filters, department))
    .filter((bid) => !last || compareBids(bid, last) <= 0)
    .sort(compareBids);
}

/** What this bid pays less than the best, per tonne and on the unsold tonnes. */
export function gapToBest(bid: ListedBid, best: ListedBid, unsoldTonnes: number) {
  const perTonne: Cents = toCents(best.netPriceEurT) - toCents(bid.netPriceEurT);
  const total = worth(Math.max(0, toKilograms(unsoldTonnes)), perTonne);
  return { gapEurT: toEuros(perTonne), gapEur: toEuros(total) };
}
