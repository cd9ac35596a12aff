import type { SourcedPrice } from '@cropprice/core/strategy/schemas';
import type { TrancheStatus } from '@cropprice/core/strategy/tranches';
import { boolean, date, integer, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../db/columns';
import { crops } from '../farm/tables';

export const strategies = pgTable('strategies', {
  id: uuid().primaryKey().defaultRandom(),
  cropId: uuid()
    .notNull()
    .unique('strategies_crop_id_unique')
    .references(() => crops.id, { onDelete: 'cascade' }),
  targetCents: integer().notNull(),
  windowStart: date().notNull(),
  windowEnd: date().notNull(),
});

export const tranches = pgTable(
  'tranches',
  {
    id: uuid().primaryKey().defaultRandom(),
    strategyId: uuid()
      .notNull()
      .references(() => strategies.id, { onDelete: 'cascade' }),
    order: integer('position').notNull(),
    /** Hundredths of a percent. */
    share: integer().notNull(),
    triggerCents: integer().notNull(),
    triggeredAt: instant(),
    triggeredBy: jsonb().$type<SourcedPrice>(),
    /** Whether an alert has told of the trigger. One in its cooldown tells of it afterwards. */
    announced: boolean().notNull().default(false),
    // These follow from the crop and its sales. They are stored so that rules can be set-based.
    status: text().$type<TrancheStatus>().notNull().default('open'),
    volumeKg: integer().notNull().default(0),
    coveredKg: integer().notNull().default(0),
  },
  (table) => [unique('tranches_position_unique').on(table.strategyId, table.order)],
);
export type TrancheRow = typeof tranches.$inferSelect;
