import type { SaleChannel } from '@cropprice/core/sales/schemas';
import {
  boolean,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { userColumn } from '../accounts/tables';
import { instant } from '../db/columns';

// Ids are unique per farmer, so another account's id is just an unused one. Crop and sale ids are
// not foreign keys: a sale outlives its crop, and a note may arrive before its sale.
const syncedColumns = () => ({
  farmerId: userColumn(),
  id: uuid().notNull(),
  updatedAt: instant().notNull(),
  deleted: boolean().notNull(),
});

export const sales = pgTable(
  'sales',
  {
    ...syncedColumns(),
    cropId: uuid().notNull(),
    buyerName: text().notNull(),
    date: date().notNull(),
    kilograms: integer().notNull(),
    priceCents: integer().notNull(),
    channel: text().$type<SaleChannel>().notNull(),
    offerId: uuid().unique('sales_offer_id_unique'),
    deductionCents: integer(),
    recordedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.farmerId, table.id] }),
    index('sales_crop').on(table.cropId, table.date),
  ],
);
export type SaleRow = typeof sales.$inferSelect;

export const notes = pgTable(
  'notes',
  { ...syncedColumns(), cropId: uuid(), saleId: uuid(), text: text().notNull() },
  (table) => [primaryKey({ columns: [table.farmerId, table.id] })],
);
export type NoteRow = typeof notes.$inferSelect;

/** Lets a device that was offline still send what it wrote for a crop that is gone. */
export const deletedCrops = pgTable(
  'deleted_crops',
  { farmerId: userColumn(), id: uuid().notNull() },
  (table) => [primaryKey({ columns: [table.farmerId, table.id] })],
);
