import type { Kilograms } from '@cropprice/core/amounts';
import type { SoldTotals } from '@cropprice/core/sales/position';
import { and, eq, type SQLWrapper, sql } from 'drizzle-orm';
import { type Db, onlyRow } from '../db/database';
import type { CropRow } from '../farm/tables';
import { sales } from './tables';

type OwnedCrop = Pick<CropRow, 'id' | 'farmerId'>;

/** The `where` of a crop's sales that count. It takes a crop, or the `crops` table in a join. */
export const countsToward = (crop: Record<keyof OwnedCrop, string | SQLWrapper>) =>
  and(eq(sales.cropId, crop.id), eq(sales.farmerId, crop.farmerId), eq(sales.deleted, false));

export async function soldTotals(db: Db, crop: OwnedCrop): Promise<SoldTotals> {
  const total = (term: SQLWrapper) => sql`coalesce(sum(${term}), 0)`.mapWith(Number);
  return onlyRow(
    await db
      .select({
        kilograms: total(sales.kilograms),
        weightedCents: total(sql`${sales.kilograms}::bigint * ${sales.priceCents}`),
      })
      .from(sales)
      .where(countsToward(crop)),
  );
}

export const soldKilograms = async (db: Db, crop: OwnedCrop): Promise<Kilograms> =>
  (await soldTotals(db, crop)).kilograms;
