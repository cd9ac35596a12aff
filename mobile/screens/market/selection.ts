// Which two series a crop's market is shown by, before and after the farmer has chosen.
import type { Campaign } from '@cropprice/core/campaign';
import type { CropType } from '@cropprice/core/crop-types';
import { type Day, parisInstant } from '@cropprice/core/dates';
import { frontMaturity, hasContracts, proxyOf } from '@cropprice/core/market/contracts';
import { defaultPlaceOf, frontPrice, referenceOf } from '@cropprice/core/market/reference';
import type { CropPrices, LatestPrice, MarketOverview } from '@cropprice/core/market/schemas';
import { FRONT } from '@cropprice/core/market/series';
import { pricesOf } from './queries';
import type { Series } from './series';

export interface QuotedSeries extends Series {
  latest: LatestPrice | null;
}

export interface Selection {
  cropType: CropType;
  today: Day;
  /** Of another crop when it is a proxy, and null for a crop that has neither. */
  futures: QuotedSeries | null;
  physical: QuotedSeries;
  /** The one that stands for the crop's price. */
  lead: QuotedSeries;
  /** Whether the server has any futures price to show. */
  traded: boolean;
}

export interface Choices {
  department: string | null;
  /** Starts on this harvest's nearest contract, and not on the front month. */
  campaign?: Campaign;
  maturity?: string;
  place?: string;
}

const latestOf = (prices: readonly LatestPrice[], series: string) =>
  prices.find((price) => price.series === series) ?? null;

function selectFutures(prices: CropPrices, choices: Choices, today: Day): QuotedSeries {
  const { cropType, hasFutures } = prices;
  const { campaign, department } = choices;
  const front = frontPrice(prices, today);
  const nearest =
    front && campaign
      ? referenceOf(prices, { campaign, department }, parisInstant(today)).nearest
      : front;
  const unpriced = hasFutures ? null : frontMaturity(cropType, today);
  const series = choices.maturity ?? nearest?.series ?? unpriced ?? FRONT;
  const latest = series === FRONT ? front : latestOf(prices.futures, series);
  return { market: 'futures', cropType, series, latest };
}

export function selectSeries(
  overview: MarketOverview,
  cropType: CropType,
  choices: Choices,
  today: Day,
): Selection {
  const own = pricesOf(overview, cropType);
  const place = choices.place ?? defaultPlaceOf(own, choices.department);
  const physical: QuotedSeries = {
    market: 'physical',
    cropType,
    series: place,
    latest: latestOf(own.places, place),
  };

  if (own.hasFutures || hasContracts(cropType)) {
    const futures = selectFutures(own, choices, today);
    const leads = own.futures.length > 0 || own.places.length === 0;
    return {
      cropType,
      today,
      futures,
      physical,
      lead: leads ? futures : physical,
      traded: own.hasFutures,
    };
  }
  const proxy = proxyOf(cropType);
  const other = proxy && pricesOf(overview, proxy);
  const futures = other?.hasFutures ? selectFutures(other, choices, today) : null;
  return { cropType, today, futures, physical, lead: physical, traded: futures !== null };
}
