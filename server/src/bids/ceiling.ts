import type { Cents } from '@cropprice/core/amounts';
import { plausibleCeiling } from '@cropprice/core/bids/pricing';
import type { Campaign } from '@cropprice/core/campaign';
import type { CropType } from '@cropprice/core/crop-types';
import { referenceOf } from '@cropprice/core/market/reference';
import type { CropPrices } from '@cropprice/core/market/schemas';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { cropPrices } from '../market/reference';

export type CeilingOf = (campaign: Campaign, department: string | null) => Cents;

// The market gives the same object until its prices or the day change.
const known = new WeakMap<CropPrices, Map<string, Cents>>();

/** For a crop type, the price above which a bid says "check this price". */
export async function ceilingsFor(
  db: Db,
  context: Context,
  cropType: CropType,
): Promise<CeilingOf> {
  const prices = await cropPrices(db, context, cropType);
  const ceilings = known.get(prices) ?? new Map<string, Cents>();
  known.set(prices, ceilings);
  return (campaign, department) => {
    const key = `${campaign} ${department}`;
    const ceiling =
      ceilings.get(key) ??
      plausibleCeiling(referenceOf(prices, { campaign, department }, context.clock()).nearest);
    ceilings.set(key, ceiling);
    return ceiling;
  };
}
