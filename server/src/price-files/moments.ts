import { DAY_MS, HOUR_MS, parisMinutes, yearOf } from '@cropprice/core/dates';
import { type Market, type QuoteKind, quoteKinds } from '@cropprice/core/market/series';
import { datedOn, type Moment } from '@cropprice/core/prices/moments';
import type { ImportOptions } from '@cropprice/core/prices/operator-schemas';
import { columnReader, placeOf } from '../table-files/columns';
import { readMoment } from '../table-files/date-cells';
import { TableError } from '../table-files/errors';
import type { Row } from '../table-files/rows';
import type { Layout } from './layout';

const SUMMARY = /^(?:total|moyenne|average|mean|min|max)/i;

/** A row's date, and the moment that it makes on either market. */
export interface RowDate {
  year: number;
  on: (market: Market) => Moment;
}

/** Programs write a bare date as midnight, in UTC or in Paris, when no market is open. */
const isMidnight = (instant: Date) =>
  instant.getTime() % HOUR_MS === 0 &&
  (instant.getTime() % DAY_MS === 0 || parisMinutes(instant) === 0);

function readKind(text: string): QuoteKind {
  const kind = quoteKinds.find((known) => known === text.toLowerCase());
  if (!kind) throw new TableError('quote_kind_unknown');
  return kind;
}

/** Gives each row's date, or null for a row of totals. */
export function rowDates(header: Row, layout: Layout, { dateFormat = '' }: ImportOptions) {
  const order = /^m/i.test(dateFormat) ? 'month-first' : 'day-first';
  const { date, clock, kind } = layout.columns;
  const [position = 0] = date;
  const kindOf = columnReader(header, kind, readKind);

  function read(text: string, stated: QuoteKind | null): RowDate {
    const { day, instant } = readMoment(text, order);
    const isTrade =
      instant && (stated ? stated === 'trade' : !layout.holdsSettlements && !isMidnight(instant));
    const moments: Partial<Record<Market, Moment>> = {
      futures: isTrade ? { kind: 'trade', time: instant.getTime(), day } : undefined,
    };
    return { year: yearOf(day), on: (market) => (moments[market] ??= datedOn(market, day)) };
  }

  function readOrRefuse(row: Row, text: string, stated: QuoteKind | null): RowDate | null {
    try {
      if (!text) throw new TableError('required');
      return read(text, stated);
    } catch (error) {
      if (!(error instanceof TableError)) throw error;
      if (row.cells.some((cell) => SUMMARY.test(cell)) && !/\d/.test(text)) return null;
      const code = error.code === 'cell_month_first' ? 'date_month_first' : error.code;
      const cells = row.cells.map((cell, at) => (at === position ? text : cell));
      throw new TableError(code, placeOf(header, { ...row, cells }, position));
    }
  }

  // Days come back for each series. Times hardly do, except on the next row.
  const days = new Map<string, RowDate | null>();
  let last: { text: string; stated: QuoteKind | null; date: RowDate | null } | undefined;
  return (row: Row): RowDate | null => {
    const [day = '', time] = [row.cells[position], row.cells[clock[0] ?? -1]];
    const text = day && time ? `${day} ${time}` : day;
    const stated = kindOf(row);
    if (last?.text === text && last.stated === stated) return last.date;
    const found = days.get(text) ?? readOrRefuse(row, text, stated);
    if (!/\d[:h]\d/.test(text)) days.set(text, found);
    if (found) last = { text, stated, date: found };
    return found;
  };
}
