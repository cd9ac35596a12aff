import {
  bigint,
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { userColumn } from '../accounts/tables';
import { instant } from '../db/columns';

/** A farmer's count of changes. Writers hold this row, so revisions commit in their own order. */
export const syncFeeds = pgTable('sync_feeds', {
  farmerId: userColumn().primaryKey(),
  /** Cursors carry it, so one from another account or another database is recognised. */
  epoch: uuid().notNull().defaultRandom(),
  revision: bigint({ mode: 'number' }).notNull().default(0),
  recordCount: integer().notNull().default(0),
});
export type Feed = typeof syncFeeds.$inferSelect;

/** The winning version of each record. Its content is in its collection's own table. */
export const syncVersions = pgTable(
  'sync_versions',
  {
    farmerId: userColumn(),
    collection: text().notNull(),
    recordId: uuid().notNull(),
    revision: bigint({ mode: 'number' }).notNull(),
    updatedAt: instant().notNull(),
    deleted: boolean().notNull(),
    fingerprint: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.farmerId, table.collection, table.recordId] }),
    index('sync_versions_revision').on(table.farmerId, table.revision),
  ],
);

/** Edits that came stamped in the future. Capped anew, a replay would overtake later edits. */
export const syncCappedEdits = pgTable(
  'sync_capped_edits',
  { farmerId: userColumn(), digest: text().notNull() },
  (table) => [primaryKey({ columns: [table.farmerId, table.digest] })],
);
