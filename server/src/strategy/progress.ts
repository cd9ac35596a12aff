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

/** A crop's tranches in order, locked in the order that every other writer uses. */
export async function lockTranches(tx: Db, cropId: string): Promise<TrancheRow[]> {
  const strategy = tx
    .select({ id: strategies.id })
    .from(strategies)
    .where(eq(strategies.cropId, cropId));
  const rows = await tx
    .select()
    .from(tranches)
    .where(eq(tranches.strategyId, strategy))
    .orderBy(tranches.id)
    .for('no key update');
  return rows.sort((a, b) => a.order - b.order);
}

/** Works volumes and statuses out anew, so that an edited or deleted sale is taken back. */
export async function recountTranches(tx: Db, crop: CropRow): Promise<void> {
  const rows = await lockTranches(tx, crop.id);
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
