// Which two series a crop's market is shown by, before and after the farmer has chosen.
import type { Campaign } from '@cropprice/core/campaign';
import type { CropType } from '@cropprice/core/crop-types';
import { type Day, parisInstant } from '@cropprice/core/dates';
import { frontMaturity, hasContracts, isExpired, proxyOf } from '@cropprice/core/market/contracts';
import { defaultPlaceOf, frontPrice, referenceOf } from '@cropprice/core/market/reference';
import type {
  CropPrices,
  HistoryQuery,
  LatestPrice,
  MarketOverview,
} from '@cropprice/core/market/schemas';
import { FRONT, type Market } from '@cropprice/core/market/series';
import { pricesOf } from './queries';

export type Series = Pick<HistoryQuery, 'market' | 'cropType' | 'series'>;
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

export const hasExpired = ({ market, cropType, series }: Series, today: Day): boolean =>
  market === 'futures' && series !== FRONT && isExpired(cropType, series, today);

/** No contract lives five years, so the long view of any of them is the front month. */
export const longSeries = ({ market, cropType, series }: Series): Series => ({
  market,
  cropType,
  series: market === 'futures' ? FRONT : series,
});

/** One reply serves 1M, 1Y, 5Y and the campaigns: a series seen once is whole offline. */
export const dailyPrices = ({ market, cropType, series }: Series, until?: Day): HistoryQuery => ({
  market,
  cropType,
  series,
  range: 'campaigns',
  ...(until && { until }),
});

export const lastSession = (series: Series): HistoryQuery => ({
  ...dailyPrices(series),
  range: '1D',
});

export const marketColors = { futures: 'teal', physical: 'rust' } as const satisfies Record<
  Market,
  string
>;
