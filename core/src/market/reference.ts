// The market price that a crop is judged against, on the server and on the phone alike.
import { type Cents, toCents } from '../amounts';
import { type Campaign, campaignOfDelivery } from '../campaign';
import { type Day, daysBetween, monthOf, parisDay } from '../dates';
import { campaignOfContract, frontMaturity, isExpired } from './contracts';
import { defaultPlace } from './places';
import type { CropPrices, LatestPrice } from './schemas';
import { FRONT, type Market, STALE_AFTER_DAYS } from './series';

export interface ReferencePrice extends LatestPrice {
  market: Market;
  cents: Cents;
  /** The harvest that the price is for. */
  campaign: Campaign;
  otherHarvest: boolean;
  stale: boolean;
  /** False when stale or for another harvest: shown as such, it triggers nothing. */
  actionable: boolean;
}

export interface MarketReference {
  /** The nearest futures, or the physical price for a crop without futures. */
  nearest: ReferencePrice | null;
  /** The highest of the campaign's contracts, or else `nearest`. */
  best: ReferencePrice | null;
  /** The price at the department's default place. */
  physical: ReferencePrice | null;
}

export const isStale = ({ day }: LatestPrice, today: Day): boolean =>
  daysBetween(day, today) > STALE_AFTER_DAYS;

/** Expiry is judged here too, since a cached overview outlives its first contract. */
export const liveContracts = ({ cropType, futures }: CropPrices, today: Day): LatestPrice[] =>
  futures.filter(({ series }) => series !== FRONT && !isExpired(cropType, series, today));

/** The front month: the first contract, unless the series stored as `front` is nearer or newer. */
export function frontPrice(prices: CropPrices, today: Day): LatestPrice | null {
  const [first] = liveContracts(prices, today);
  const stored = prices.futures.find(({ series }) => series === FRONT);
  if (!first || !stored) return first ?? stored ?? null;
  if (first.series <= (frontMaturity(prices.cropType, today) ?? first.series)) {
    return stored.time > first.time ? stored : first;
  }
  return isStale(stored, today) && first.time > stored.time ? first : stored;
}

export const defaultPlaceOf = ({ cropType, places }: CropPrices, department: string | null) =>
  defaultPlace(
    cropType,
    department,
    places.map(({ series }) => series),
  );

export function physicalPrice(prices: CropPrices, department: string | null): LatestPrice | null {
  const place = defaultPlaceOf(prices, department);
  return prices.places.find(({ series }) => series === place) ?? null;
}

function campaignOfPrice({ cropType }: CropPrices, market: Market, { series, day }: LatestPrice) {
  if (market === 'physical') return campaignOfDelivery(cropType, monthOf(day));
  const maturity = series === FRONT ? frontMaturity(cropType, day) : series;
  return campaignOfContract(cropType, maturity ?? monthOf(day));
}

export function referenceOf(
  prices: CropPrices,
  crop: { campaign: Campaign; department: string | null },
  now: Date,
): MarketReference {
  const today = parisDay(now);

  function judge(market: Market, price: LatestPrice): ReferencePrice {
    const campaign = campaignOfPrice(prices, market, price);
    const otherHarvest = campaign !== crop.campaign;
    const stale = isStale(price, today);
    const actionable = !otherHarvest && !stale;
    const cents = toCents(price.priceEurT);
    return { ...price, market, cents, campaign, otherHarvest, stale, actionable };
  }

  const ofHarvest = liveContracts(prices, today)
    .map((price) => judge('futures', price))
    .filter(({ otherHarvest }) => !otherHarvest);
  const front = frontPrice(prices, today);
  const atPlace = physicalPrice(prices, crop.department);
  const physical = atPlace && judge('physical', atPlace);
  const nearest = ofHarvest[0] ?? (front ? judge('futures', front) : physical);
  // A price that nobody has quoted for weeks must not pass for the best on offer.
  const [highest] = ofHarvest.sort((a, b) => +a.stale - +b.stale || b.cents - a.cents);
  return { nearest, best: highest ?? nearest, physical };
}
