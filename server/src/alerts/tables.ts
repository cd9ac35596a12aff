import type { AlertType } from '@cropprice/core/alerts/schemas';
import type { CropType } from '@cropprice/core/crop-types';
import { isNotNull, sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { buyers, userColumn } from '../accounts/tables';
import { instant } from '../db/columns';

export const alerts = pgTable(
  'alerts',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: userColumn(),
    type: text().$type<AlertType>().notNull(),
    cropType: text().$type<CropType>(),
    maturity: text(),
    buyerId: uuid().references(() => buyers.id, { onDelete: 'cascade' }),
    thresholdCents: integer(),
    enabled: boolean().notNull().default(true),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('alerts_user').on(table.userId),
    index('alerts_buyer').on(table.buyerId).where(isNotNull(table.buyerId)),
    // A quote reads only the range of thresholds that it passes.
    index('alerts_threshold')
      .on(table.type, table.cropType, sql`coalesce(${table.maturity}, '')`, table.thresholdCents)
      .where(sql`${table.enabled}`),
  ],
);
export type AlertRow = typeof alerts.$inferSelect;

/**
 * When each alert last fired, which starts its cooldown. As a column of `alerts`, every firing
 * would write to all the indexes of that large table.
 */
export const firings = pgTable('firings', {
  alertId: uuid()
    .primaryKey()
    .references(() => alerts.id, { onDelete: 'cascade' }),
  firedAt: instant().notNull(),
});
