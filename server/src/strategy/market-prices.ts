import type { CropType } from '@cropprice/core/crop-types';
import { referenceOf, type ReferencePrice } from '@cropprice/core/market/reference';
import { lowestTargetToWaitFor } from '@cropprice/core/strategy/wait-signal';
import { eq, type SQL, sql } from 'drizzle-orm';
import { profiles } from '../accounts/tables';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { crops } from '../farm/tables';
import { cropPrices } from '../market/reference';
import { recordsOf } from '../notifications/notify';
import { strategies } from './tables';

/** The nearest futures, or the physical price in its place, of the crops that share these three. */
export interface CropMarket {
  cropType: CropType;
  campaign: string;
  department: string | null;
  price: ReferencePrice;
}

/** The prices that can be acted on, for the strategies of the `crops` that `scope` selects. */
export async function marketsOf(db: Db, context: Context, scope: SQL): Promise<CropMarket[]> {
  const groups = await db
    .selectDistinct({
      cropType: crops.cropType,
      campaign: crops.campaign,
      department: profiles.region,
    })
    .from(strategies)
    .innerJoin(crops, eq(crops.id, strategies.cropId))
    .innerJoin(profiles, eq(profiles.id, crops.farmerId))
    .where(scope);

  const markets: CropMarket[] = [];
  for (const cropType of new Set(groups.map((group) => group.cropType))) {
    const prices = await cropPrices(db, context, cropType);
    for (const group of groups.filter((other) => other.cropType === cropType)) {
      const { nearest } = referenceOf(prices, group, context.clock());
      if (nearest?.actionable) markets.push({ ...group, price: nearest });
    }
  }
  return markets;
}

/** A FROM clause of `strategies`, their `crops`, and the `market` price of those that have one. */
export function strategiesWithMarket(markets: CropMarket[]): SQL {
  const rows = markets.map(({ cropType, campaign, department, price }) => ({
    crop_type: cropType,
    campaign,
    department: department ?? '',
    cents: price.cents,
    wait_from_cents: lowestTargetToWaitFor(price.cents),
    price: { source: price.market, name: price.series, priceEurT: price.priceEurT },
  }));
  return sql`strategies
    join crops on crops.id = strategies.crop_id
    join profiles on profiles.id = crops.farmer_id
    join ${recordsOf(rows)} as market(
        crop_type text, campaign text, department text, cents int, wait_from_cents int, price jsonb)
      on market.crop_type = crops.crop_type and market.campaign = crops.campaign
        and market.department = coalesce(profiles.region, '')`;
}
