// Whose record it is. Someone else's record and a missing one get the same answer.
import { and, eq } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Db } from '../db/database';
import { notFound, Refusal } from '../http/refusal';

export interface Ownership<Row> {
  find: (db: Db, id: string, ownerId: string) => Promise<Row | undefined>;
  /** Refuses with 404. */
  require: (db: Db, id: string, ownerId: string) => Promise<Row>;
  /** Like `require`, and holds the row until the transaction ends. */
  lock: (tx: Db, id: string, ownerId: string) => Promise<Row>;
  /** After an insert that skipped a known id: the record of an earlier try, if it is the caller's. */
  replayed: (db: Db, id: string, ownerId: string) => Promise<Row>;
}

export function ownedThrough<Table extends PgTable & { id: PgColumn }>(
  table: Table,
  ownerColumn: PgColumn,
): Ownership<Table['$inferSelect']> {
  const select = (db: Db, id: string, ownerId: string) =>
    db
      .select()
      .from(table as PgTable)
      .where(and(eq(table.id, id), eq(ownerColumn, ownerId)));

  function orRefuse([row]: Table['$inferSelect'][], refusal: () => Refusal) {
    if (!row) throw refusal();
    return row;
  }

  return {
    find: async (...key) => (await select(...key))[0],
    require: async (...key) => orRefuse(await select(...key), notFound),
    lock: async (...key) => orRefuse(await select(...key).for('no key update'), notFound),
    replayed: async (...key) => orRefuse(await select(...key), () => new Refusal(409, 'id_taken')),
  };
}
