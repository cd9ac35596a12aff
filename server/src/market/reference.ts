import type { Campaign } from '@cropprice/core/campaign';
import type { CropType } from '@cropprice/core/crop-types';
import { type Day, parisDay } from '@cropprice/core/dates';
import { isExpired } from '@cropprice/core/market/contracts';
import { type MarketReference, referenceOf } from '@cropprice/core/market/reference';
import type { CropPrices } from '@cropprice/core/market/schemas';
import { FRONT, type Market } from '@cropprice/core/market/series';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { remember } from './cache';
import { catalogOf, type StoredSeries } from './catalog';

export function pricesIn(catalog: StoredSeries[], cropType: CropType, today: Day): CropPrices {
  const latestIn = (market: Market) =>
    catalog.filter((series) => series.market === market).map(({ latest }) => latest);
  const futures = latestIn('futures');
  return {
    cropType,
    hasFutures: futures.length > 0,
    futures: futures.filter(
      ({ series }) => series === FRONT || !isExpired(cropType, series, today),
    ),
    places: latestIn('physical'),
  };
}

/** From memory when `db` is `context.db`. Inside a transaction pass its `tx`, which reads afresh. */
export function cropPrices(db: Db, context: Context, cropType: CropType): Promise<CropPrices> {
  const today = parisDay(context.clock());
  const read = async () => pricesIn(await catalogOf(db, context, cropType), cropType, today);
  return db === context.db ? remember(context, cropType, `prices ${today}`, read) : read();
}

export async function marketReference(
  db: Db,
  context: Context,
  crop: { cropType: CropType; campaign: Campaign; department: string | null },
): Promise<MarketReference> {
  return referenceOf(await cropPrices(db, context, crop.cropType), crop, context.clock());
}
