import type { Campaign } from '@cropprice/core/campaign';
import type { CropType } from '@cropprice/core/crop-types';
import { referenceOf, type ReferencePrice } from '@cropprice/core/market/reference';
import { eq, type SQL, sql } from 'drizzle-orm';
import { profiles } from '../accounts/tables';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { crops } from '../farm/tables';
import { cropPrices } from '../market/reference';

/** Crops that share the first three have the same market price. */
export interface CropMarket {
  cropType: CropType;
  campaign: Campaign;
  department: string | null;
  /** The nearest futures, or the physical price in its place. */
  price: ReferencePrice | null;
}

/** The markets of the crops that meet `chosen`, a condition on the crops table. */
export async function marketsOfCrops(db: Db, context: Context, chosen: SQL): Promise<CropMarket[]> {
  const groups = await db
    .selectDistinct({
      cropType: crops.cropType,
      campaign: crops.campaign,
      department: profiles.region,
    })
    .from(crops)
    .innerJoin(profiles, eq(profiles.id, crops.farmerId))
    .where(chosen);

  const markets: CropMarket[] = [];
  for (const cropType of new Set(groups.map((group) => group.cropType))) {
    const prices = await cropPrices(db, context, cropType);
    for (const group of groups.filter((other) => other.cropType === cropType)) {
      markets.push({ ...group, price: referenceOf(prices, group, context.clock()).nearest });
    }
  }
  return markets;
}

/**
 * The value, as jsonb, for the market of the row of `crops` and `profiles` in the query around it;
 * else null. Joined as rows, these values mislead the planner into plans that are quadratic.
 */
export function valueByMarket<Market extends CropMarket>(
  markets: Market[],
  valueOf: (market: Market) => unknown,
): SQL {
  const values = markets.map((market) => [
    `${market.cropType}${market.campaign}${market.department ?? ''}`,
    valueOf(market),
  ]);
  return sql`(${JSON.stringify(Object.fromEntries(values))}::text::jsonb
    -> concat(${crops.cropType}, ${crops.campaign}, ${profiles.region}))`;
}
