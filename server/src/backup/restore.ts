import { sql } from 'drizzle-orm';
import { profiles } from '../accounts/tables';
import { type Db, queryRows } from '../db/database';
import { priceSeries } from '../market/tables';
import { OperatorError } from '../operator-error';
import { syncFeeds } from '../sync/tables';
import { bulkLoad } from './bulk-load';
import { END_MARK, HEADING_START, headingOf, tablesInOrder } from './format';

async function checkHeading(tx: Db, heading: string): Promise<void> {
  if (!heading.startsWith(HEADING_START)) {
    throw new OperatorError('This is not a cropprice backup.');
  }
  if (heading !== (await headingOf(tx))) {
    throw new OperatorError(
      'Another release made this backup. Restore it with that one, then upgrade.',
    );
  }
}

async function insertRows(tx: Db, lines: AsyncIterable<string>): Promise<void> {
  let previous: string | undefined;
  for await (const line of lines) {
    if (previous === undefined) await checkHeading(tx, line);
    else if (line !== END_MARK) {
      const tab = line.indexOf('\t');
      const table = sql.identifier(line.slice(0, tab));
      await tx.execute(sql`
        insert into ${table} overriding system value
        select * from json_populate_recordset(null::${table}, ${line.slice(tab + 1)}::text::json)`);
    }
    previous = line;
  }
  if (previous !== END_MARK) throw new OperatorError('This backup is incomplete.');
}

async function continueSequences(tx: Db): Promise<void> {
  const columns = await queryRows<{ table: string; column: string }>(
    tx,
    sql`select table_name::text as "table", column_name::text as "column"
        from information_schema.columns where table_schema = 'public' and is_identity = 'YES'`,
  );
  for (const { table, column } of columns) {
    await tx.execute(sql`
      select setval(pg_get_serial_sequence(${table}, ${column}), max(${sql.identifier(column)}))
      from ${sql.identifier(table)}`);
  }
}

/** Fills a database that holds nothing yet, wholly or not at all. */
export async function restoreBackup(tx: Db, lines: AsyncIterable<string>): Promise<void> {
  if ((await tx.$count(profiles)) + (await tx.$count(priceSeries)) > 0) {
    throw new OperatorError(
      'This database already holds data. Restore into a new DATA_DIR or database.',
    );
  }
  const tables = (await tablesInOrder(tx)).map((name) => sql.identifier(name));
  await tx.execute(sql`truncate ${sql.join(tables, sql`, `)}`);

  await bulkLoad(tx, () => insertRows(tx, lines));

  await continueSequences(tx);
  // Phones may have synced past the backup. A new epoch makes them start over and miss nothing.
  await tx.update(syncFeeds).set({ epoch: sql`gen_random_uuid()` });
  await tx.execute(sql`analyze`);
}
