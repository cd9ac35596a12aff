import type { ReferencePrice } from '@cropprice/core/market/reference';
import type { SourcedPrice } from '@cropprice/core/strategy/schemas';
import { inArray, type SQL, sql } from 'drizzle-orm';
import { type CropMarket, marketsOfCrops, valueByMarket } from '../bids/by-market';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { crops } from '../farm/tables';

export type PricedMarket = CropMarket & { price: ReferencePrice };

/** The prices that can be acted on, for the `crops` that `scope` selects. */
export async function marketsOf(db: Db, context: Context, scope: SQL): Promise<PricedMarket[]> {
  const markets = await marketsOfCrops(db, context, scope);
  return markets.filter((market): market is PricedMarket => market.price?.actionable === true);
}

/** A FROM clause of `strategies` with their `crops` and `profiles`, for the types of these markets. */
export const strategiesIn = (markets: PricedMarket[]): SQL => sql`strategies
  join crops on crops.id = strategies.crop_id
    and ${inArray(crops.cropType, [...new Set(markets.map(({ cropType }) => cropType))])}
  join profiles on profiles.id = crops.farmer_id`;

/** For a row of `strategiesIn`. */
export const sourcedPriceIn = (markets: PricedMarket[]): SQL =>
  valueByMarket(markets, ({ price }): SourcedPrice => ({
    source: price.market,
    name: price.series,
    priceEurT: price.priceEurT,
  }));
