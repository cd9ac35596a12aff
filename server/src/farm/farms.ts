import { toTonnes } from '@cropprice/core/amounts';
import type { Farm } from '@cropprice/core/farm/schemas';
import { type Db, onlyRow } from '../db/database';
import { farms } from './tables';

export const toFarm = ({ storageKg, ...farm }: typeof farms.$inferSelect): Farm => ({
  ...farm,
  storageTonnes: storageKg === null ? null : toTonnes(storageKg),
});

/** Applies the changes to the farmer's one farm, which is created unnamed when missing. */
export async function saveFarm(
  db: Db,
  ownerId: string,
  changes: { name?: string; storageKg?: number | null } = {},
) {
  return onlyRow(
    await db
      .insert(farms)
      .values({ ownerId, name: '', ...changes })
      .onConflictDoUpdate({ target: farms.ownerId, set: { ownerId, ...changes } })
      .returning(),
  );
}
