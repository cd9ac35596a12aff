// What the market's read routes take and give. Every signed-in role may call them.
import * as z from 'zod';
import { isMonth } from '../dates';
import {
  cropTypeField,
  dayField,
  monthField,
  nameField,
  pageOf,
  pageQuery,
  requiredOr,
} from '../fields';
import { problem } from '../problems/index';
import { chartRanges, historyRanges } from './ranges';
import { FRONT, markets, quoteKinds } from './series';

export const marketField = z.enum(markets, requiredOr('not_a_market'));

/** The latest price of a series. */
const latestPriceSchema = z.object({
  /** A maturity, `front` or a place. */
  series: z.string(),
  priceEurT: z.number(),
  /** Against the same series' previous settlement, which is of the day `changeSince`. */
  changeEurT: z.number().nullable(),
  changeSince: z.string().nullable(),
  time: z.string(),
  /** A physical price shows this, and not its time. */
  day: z.string(),
  kind: z.enum(quoteKinds),
  /** As the source gave it, such as `feed`. */
  grade: z.string().nullable(),
});
export type LatestPrice = z.infer<typeof latestPriceSchema>;

const cropPricesSchema = z.object({
  cropType: cropTypeField,
  /** Whether any futures price is stored, if only of expired contracts. */
  hasFutures: z.boolean(),
  /** Unexpired contracts that have a price, nearest first, then `front` if it is stored as such. */
  futures: z.array(latestPriceSchema),
  /** Places that have a price, by name. */
  places: z.array(latestPriceSchema),
});
export type CropPrices = z.infer<typeof cropPricesSchema>;

/** `GET /market/overview`: all seven crops. `demo` calls for the "Demo prices" label. */
export const overviewSchema = z.object({ demo: z.boolean(), crops: z.array(cropPricesSchema) });
export type MarketOverview = z.infer<typeof overviewSchema>;

const contractSchema = z.object({
  maturity: z.string(),
  lastTradingDay: z.string(),
  /** The harvest that it delivers. */
  campaign: z.string(),
  /** Null for "no quote". */
  latest: latestPriceSchema.nullable(),
});

/** `GET /market/maturities`: `items` nearest first; `expired`, those with prices, newest first. */
export const maturitiesQuery = z.object({ cropType: cropTypeField });
export const maturitiesSchema = pageOf(contractSchema).extend({ expired: z.array(contractSchema) });
export type Maturities = z.infer<typeof maturitiesSchema>;

/** `GET /market/history`. Read the reply with `unpackHistory`. */
export const historyQuery = z
  .object({
    market: marketField,
    cropType: cropTypeField,
    series: nameField,
    range: z.enum(historyRanges, requiredOr('not_a_range')),
    /** The range's last day. By default today, or the last day of an expired contract. */
    until: dayField.optional(),
  })
  .refine(({ market, series }) => market === 'physical' || series === FRONT || isMonth(series), {
    path: ['series'],
    ...problem('not_a_futures_series'),
  });
export type HistoryQuery = z.infer<typeof historyQuery>;

export const packedHistorySchema = z.object({
  /** The days that the range spans. For 1D both are the last day that has a price. */
  from: z.string(),
  to: z.string(),
  /** The span of the whole series, inside the range or not. Null when it has no price at all. */
  firstDay: z.string().nullable(),
  lastDay: z.string().nullable(),
  grade: z.string().nullable(),
  /** What `times` counts since 1970. */
  unit: z.enum(['day', 'millisecond']),
  /** In these two, each number is the difference from the one before. */
  times: z.array(z.number()),
  cents: z.array(z.number()),
  /** Each entry holds from the point at `index` until the next entry. */
  kinds: z.array(z.object({ index: z.number(), value: z.enum(quoteKinds) })),
  maturities: z.array(z.object({ index: z.number(), value: z.string().nullable() })),
});
export type PackedHistory = z.infer<typeof packedHistorySchema>;

/** `GET /quotes`. With no maturity, the front month; with no region, the caller's default place. */
export const quotesQuery = pageQuery.extend({
  market: marketField,
  cropType: cropTypeField,
  range: z.enum(chartRanges, requiredOr('not_a_range')).default('1Y'),
  maturity: monthField.optional(),
  region: nameField.optional(),
});

export const marketQuoteSchema = z.object({
  /** Names the series, such as `fut-wheat-2025-09`. */
  id: z.string(),
  market: z.enum(markets),
  cropType: cropTypeField,
  maturity: z.string().nullable(),
  region: z.string().nullable(),
  price: z.number(),
  currency: z.literal('EUR'),
  time: z.string(),
  kind: z.enum(quoteKinds),
});
export type MarketQuote = z.infer<typeof marketQuoteSchema>;
