import type { Cents } from '@cropprice/core/amounts';
import { plausibleCeiling } from '@cropprice/core/bids/pricing';
import type { Campaign } from '@cropprice/core/campaign';
import type { CropType } from '@cropprice/core/crop-types';
import { referenceOf } from '@cropprice/core/market/reference';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { cropPrices } from '../market/reference';

export type CeilingOf = (campaign: Campaign, department: string | null) => Cents;

/** For a crop type, the price above which a bid says "check this price". */
export async function ceilingsFor(
  db: Db,
  context: Context,
  cropType: CropType,
): Promise<CeilingOf> {
  const prices = await cropPrices(db, context, cropType);
  const now = context.clock();
  return (campaign, department) =>
    plausibleCeiling(referenceOf(prices, { campaign, department }, now).nearest);
}
