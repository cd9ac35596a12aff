import type { CropType } from '@cropprice/core/crop-types';
import { type Market, quoteKinds } from '@cropprice/core/market/series';
import type { PriceGrade } from '@cropprice/core/prices/series';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
} from 'drizzle-orm/pg-core';
import { instant } from '../db/columns';

/** Sorts a trade before a settlement, so the settlement is the later of two at one time. */
export const quoteKind = pgEnum('quote_kind', quoteKinds);

export const priceSeries = pgTable(
  'price_series',
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    market: text().$type<Market>().notNull(),
    cropType: text().$type<CropType>().notNull(),
    /** A maturity, `front` or a place. */
    name: text().notNull(),
    grade: text().$type<PriceGrade>(),
    /** Null only inside the transaction that creates the series. */
    latestCents: integer(),
    latestTime: instant(),
    latestKind: quoteKind(),
  },
  (table) => [unique('price_series_name').on(table.cropType, table.market, table.name)],
);
export type SeriesRow = typeof priceSeries.$inferSelect;

// The two large tables have no foreign key: checking one costs more than storing the row, and
// only `ingest/` writes them, one transaction at a time.
const priceColumns = () => ({
  time: instant().notNull(),
  seriesId: integer().notNull(),
  kind: quoteKind().notNull(),
  /** The Paris day of `time`. */
  day: date().notNull(),
  priceCents: integer().notNull(),
});

/** Every quote received, spikes included: readers filter on `notHeld`. */
export const quotes = pgTable(
  'quotes',
  {
    ...priceColumns(),
    /** The import that gave this price; null for the live feed. */
    importId: integer(),
    spike: boolean().notNull().default(false),
    /** The operator vouched for this price. */
    accepted: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.seriesId, table.time, table.kind] }),
    index('quotes_spikes')
      .on(table.seriesId)
      .where(sql`${table.spike}`),
  ],
);
export const notHeld = sql`(not ${quotes.spike} or ${quotes.accepted})`;

/** Each day's settlement or, without one, its last trade. Held spikes never reach it. */
export const dailyPrices = pgTable('daily_prices', priceColumns(), (table) => [
  primaryKey({ columns: [table.seriesId, table.day] }),
]);

export const priceImports = pgTable('price_imports', {
  id: integer().primaryKey().generatedAlwaysAsIdentity(),
  fileName: text().notNull(),
  importedAt: instant().notNull(),
  added: integer().notNull(),
  corrected: integer().notNull(),
  /** The series that had no grade before this import. */
  gradedSeries: integer().array().notNull(),
  undoneAt: instant(),
});

/** What a quote was before an import corrected it, for undoing that import. */
export const replacedQuotes = pgTable(
  'replaced_quotes',
  {
    replacedBy: integer().notNull(),
    seriesId: integer().notNull(),
    time: instant().notNull(),
    kind: quoteKind().notNull(),
    priceCents: integer().notNull(),
    importId: integer(),
    accepted: boolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.replacedBy, table.seriesId, table.time, table.kind] })],
);
