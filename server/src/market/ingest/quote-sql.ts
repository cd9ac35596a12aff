// What the statements on quotes share.
import type { QuoteKind } from '@cropprice/core/market/series';
import { type SQL, sql } from 'drizzle-orm';
import { type Db, queryRows, takeTurn } from '../../db/database';

export interface SeriesChange {
  seriesId: number;
  /** The time of the earliest quote that was added, changed or removed. */
  since: number;
}

export interface QuoteKey {
  seriesId: number;
  time: number;
  kind: QuoteKind;
}

/** Every writer of prices calls this before it reads them. */
export const takePricesTurn = (tx: Db) => takeTurn(tx, 'prices');

export const inMs = (time: SQL) => sql`round(date_part('epoch', ${time}) * 1000)`;
export const fromMs = (ms: SQL) => sql`to_timestamp(${ms} / 1000)::timestamptz(3)`;

/** One parameter, however many numbers there are. */
export const intArray = (numbers: (number | null)[]) =>
  sql`${`{${numbers.map((number) => number ?? 'null').join()}}`}::int[]`;

export const keysAsRows = (keys: QuoteKey[]) => sql`(
  select "seriesId", ${fromMs(sql`time`)}, kind
  from json_to_recordset(${JSON.stringify(keys)}::text::json)
    as key("seriesId" int, time float8, kind quote_kind))`;

/** The series changed by a statement that returns the `series_id` and `time` of its quotes. */
export const changesIn = (tx: Db, statement: SQL) =>
  queryRows<SeriesChange & { count: number }>(
    tx,
    sql`
      with changed as (${statement})
      select series_id as "seriesId", ${inMs(sql`min(time)`)} as since, count(*)::int
      from changed group by series_id`,
  );
