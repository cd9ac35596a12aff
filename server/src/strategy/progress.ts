import { coverTranches, trancheVolume } from '@cropprice/core/strategy/tranches';
import { eq, type SQL, sql } from 'drizzle-orm';
import type { Db } from '../db/database';
import { type CropRow, crops } from '../farm/tables';
import { countsToward } from '../sales/sold';
import { sales } from '../sales/tables';
import { strategies, type TrancheRow, tranches } from './tables';

/** Of the row of `crops` in the query around it. Below zero once more than expected is sold. */
export const unsoldKg: SQL = sql`(crops.expected_kg -
  (select coalesce(sum(${sales.kilograms}), 0) from ${sales} where ${countsToward(crops)}))`;

/**
 * Take this before changing or deleting any tranche of a farmer. Quotes and bids lock tranches of
 * many crops in the order of their ids, so locking crop by crop would deadlock with them.
 */
export async function lockTranches(tx: Db, farmerId: string): Promise<void> {
  await tx.execute(sql`
    select from tranches
    join strategies on strategies.id = tranches.strategy_id
    join crops on crops.id = strategies.crop_id
    where crops.farmer_id = ${farmerId}
    order by tranches.id for no key update of tranches`);
}

export function tranchesOf(tx: Db, cropId: string): Promise<TrancheRow[]> {
  const strategy = tx
    .select({ id: strategies.id })
    .from(strategies)
    .where(eq(strategies.cropId, cropId));
  return tx
    .select()
    .from(tranches)
    .where(eq(tranches.strategyId, strategy))
    .orderBy(tranches.order);
}

/** Works locked tranches out anew, so that an edited or deleted sale is taken back. */
export async function recountTranches(tx: Db, crop: CropRow): Promise<void> {
  const rows = await tranchesOf(tx, crop.id);
  if (rows.length === 0) return;
  const shares = rows.map(({ share }) => share);
  const sized = rows.map((row) => ({
    ...row,
    volumeKg: trancheVolume(crop.expectedKg, shares, row.order),
  }));
  const sold = await tx.select().from(sales).where(countsToward(crop));
  for (const { id, volumeKg, coveredKg, status } of coverTranches(sized, sold)) {
    await tx.update(tranches).set({ volumeKg, coveredKg, status }).where(eq(tranches.id, id));
  }
}
