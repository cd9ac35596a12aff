// From the staging table into `quotes`.
import type { Cents } from '@cropprice/core/amounts';
import { type SQL, sql } from 'drizzle-orm';
import { type Db, queryRows } from '../../db/database';
import { intArray, type SeriesChange } from './quote-sql';
import { stagedTime } from './staging';
import type { Target } from './targets';

/** Two prices for one series, kind and time. */
export interface Clash {
  firstLine: number;
  firstCents: Cents;
  line: number;
  priceCents: Cents;
}

/** The series of the staged quote `s`, or null if it is left out. */
export function stagedSeries(targets: Target[]): SQL {
  const ids: (number | null)[] = [];
  for (const { id, sources } of targets) for (const { number } of sources) ids[number] = id;
  return sql`(${intArray(Array.from(ids))})[s.source + 1]`;
}

/** True where the staged quote `s` has the key of the stored quote `q`. */
export const sameKey = (series: SQL) =>
  sql`(q.series_id, q.time, q.kind) = (${series}, ${stagedTime}, s.kind)`;

export const mayRepeat = (targets: Target[]): boolean =>
  targets.some(({ sources }) => sources.length > 1 || sources[0]?.mayRepeat);

export async function firstClash(tx: Db, series: SQL): Promise<Clash | undefined> {
  const [clash] = await queryRows<Clash>(
    tx,
    sql`
      select * from (
        select line, price_cents as "priceCents",
          first_value(line) over key as "firstLine",
          first_value(price_cents) over key as "firstCents"
        from staged_quotes s where ${series} is not null
        window key as (partition by ${series}, ms, kind order by line)
      ) keyed
      where "priceCents" <> "firstCents" order by line limit 1`,
  );
  return clash;
}

/** Keeps the last quote of each key. */
export async function dropRepeats(tx: Db, series: SQL): Promise<void> {
  await tx.execute(sql`
    delete from staged_quotes where ctid = any(array(
      select ctid from (
        select ctid, row_number() over (partition by ${series}, ms, kind order by line desc) as rank
        from staged_quotes s
      ) ranked where rank > 1))`);
}

export interface Difference extends SeriesChange {
  added: number;
  corrected: number;
}

/** Notes the stored price beside each staged one, and says what differs in each series. */
export async function compare(tx: Db, series: SQL, anyStored: boolean): Promise<Difference[]> {
  if (anyStored) {
    await tx.execute(sql`
      update staged_quotes s set stored_cents = q.price_cents from quotes q where ${sameKey(series)}`);
  }
  return queryRows<Difference>(
    tx,
    sql`
      select * from (
        select ${series} as "seriesId", min(ms)::float8 as since,
          (count(*) - count(stored_cents))::int as added, count(stored_cents)::int as corrected
        from staged_quotes s where stored_cents is distinct from price_cents group by 1
      ) differences where "seriesId" is not null`,
  );
}

/** Sorted, so that a series' quotes lie together on disk, whatever the file's order. */
export async function addNew(tx: Db, series: SQL, importId: number | null): Promise<void> {
  await tx.execute(sql`
    insert into quotes (series_id, time, kind, day, price_cents, import_id)
    select ${series}, ${stagedTime}, kind, day, price_cents, ${importId}::int
    from staged_quotes s where stored_cents is null and ${series} is not null
    order by source, ms`);
}

export async function correct(tx: Db, series: SQL, importId: number | null): Promise<void> {
  const differs = sql`${sameKey(series)} and s.stored_cents <> s.price_cents`;
  if (importId !== null) {
    await tx.execute(sql`
      insert into replaced_quotes (replaced_by, series_id, time, kind, price_cents, import_id, accepted)
      select ${importId}::int, q.series_id, q.time, q.kind, q.price_cents, q.import_id, q.accepted
      from quotes q join staged_quotes s on ${differs}`);
  }
  await tx.execute(sql`
    update quotes q set price_cents = s.price_cents, import_id = ${importId}::int, accepted = false
    from staged_quotes s where ${differs}`);
}
