import type { SyncedRecord } from '@cropprice/core/sync/record';
import { and, eq, inArray } from 'drizzle-orm';
import type { Db } from '../db/database';
import { crops } from '../farm/tables';
import { Refusal } from '../http/refusal';
import { deletedCrops } from './tables';

/**
 * Refuses the edits that name a crop which this farmer never had, whether it is someone else's or
 * nobody's. Deletions always pass.
 */
export async function screenByCrop<Edit extends SyncedRecord & { cropId: string | null }>(
  tx: Db,
  farmerId: string,
  edits: Edit[],
): Promise<{ accepted: Edit[]; refusals: Map<string, Refusal> }> {
  const cropIds = [...new Set(edits.flatMap(({ cropId }) => cropId ?? []))];
  const among = (table: typeof crops | typeof deletedCrops) =>
    tx
      .select({ id: table.id })
      .from(table)
      .where(and(eq(table.farmerId, farmerId), inArray(table.id, cropIds)));
  // One statement, so that a crop being deleted is in one table or the other.
  const known = new Set((await among(crops).unionAll(among(deletedCrops))).map(({ id }) => id));

  const refusals = new Map(
    edits
      .filter(({ cropId, deleted }) => cropId !== null && !deleted && !known.has(cropId))
      .map(({ id }) => [id, new Refusal(404, 'crop_not_on_farm')]),
  );
  return { accepted: edits.filter(({ id }) => !refusals.has(id)), refusals };
}
