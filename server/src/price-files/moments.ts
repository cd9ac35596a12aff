import { DAY_MS, dayNumber, HOUR_MS, parisMinutes, yearOf } from '@cropprice/core/dates';
import { type Market, type QuoteKind, quoteKinds } from '@cropprice/core/market/series';
import { datedOn, type Moment } from '@cropprice/core/prices/moments';
import type { ImportOptions } from '@cropprice/core/prices/operator-schemas';
import { columnReader, placeOf } from '../table-files/columns';
import { type DayOrder, readMoment } from '../table-files/date-cells';
import { findMonthFirstDate } from '../table-files/day-order';
import { TableError } from '../table-files/errors';
import type { Row } from '../table-files/rows';
import type { Table } from '../table-files/table';
import type { Layout } from './layout';

const DAY_AND_MONTH = /^(\d\d?)\W(\d\d?)\W(?:\d\d){1,2}\b/;
const CLOCK_TIME = /\d[:h]\d/;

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

/**
 * Dates are day first. When every one of them also reads month first, and they then lie closer
 * together, as 11/02 and 11/03 do, or another cell's date is month first, the operator has to say.
 */
function requireDayFirst({ above, header, sample }: Table, position: number): void {
  const dates = sample.flatMap((row) => {
    const [text, first, second] = DAY_AND_MONTH.exec(row.cells[position] ?? '') ?? [];
    return text ? [{ row, parts: [Number(first), Number(second)] }] : [];
  });
  const [top] = dates;
  if (!top || dates.some(({ parts }) => parts.some((part) => part < 1 || part > 12))) return;
  function span(order: DayOrder) {
    const read = columnReader(header, [position], (text) => dayNumber(readMoment(text, order).day));
    const days = dates.map(({ row }) => read(row) ?? 0);
    return Math.max(...days) - Math.min(...days);
  }
  if (
    span('month-first') < span('day-first') ||
    findMonthFirstDate([...above, header, ...sample])
  ) {
    throw new TableError('date_order_unclear', placeOf(header, top.row, position));
  }
}

export function rowDates(table: Table, layout: Layout, { dateFormat }: ImportOptions) {
  const { header } = table;
  const { datePosition, columns, holdsSettlements } = layout;
  if (!dateFormat) requireDayFirst(table, datePosition);
  const order = /^m/i.test(dateFormat ?? '') ? 'month-first' : 'day-first';
  const kindOf = columnReader(header, columns.kind, readKind);

  function read(text: string, kind: QuoteKind | null): RowDate {
    if (!text) throw new TableError('required');
    const { day, instant } = readMoment(text, order);
    const isTrade =
      instant && (kind ? kind === 'trade' : !holdsSettlements && !isMidnight(instant));
    const moments: Partial<Record<Market, Moment>> = {
      futures: isTrade ? { kind: 'trade', time: instant.getTime(), day } : undefined,
    };
    return { year: yearOf(day), on: (market) => (moments[market] ??= datedOn(market, day)) };
  }

  function readIn(row: Row, text: string, kind: QuoteKind | null): RowDate {
    try {
      return read(text, kind);
    } catch (error) {
      if (!(error instanceof TableError)) throw error;
      const code = error.code === 'cell_month_first' ? 'date_month_first' : error.code;
      throw new TableError(code, { ...placeOf(header, row, datePosition), value: text });
    }
  }

  // Days come back for each series. Times hardly do, except on the next row.
  const days = new Map<string, RowDate>();
  let last: { text: string; kind: QuoteKind | null; date: RowDate } | undefined;
  const [clockPosition] = columns.clock;
  return (row: Row): RowDate => {
    const day = row.cells[datePosition] ?? '';
    const time = clockPosition !== undefined && row.cells[clockPosition];
    const text = day && time ? `${day} ${time}` : day;
    const kind = kindOf(row);
    if (last?.text === text && last.kind === kind) return last.date;
    let date = days.get(text);
    if (!date) {
      date = readIn(row, text, kind);
      if (!CLOCK_TIME.test(text)) days.set(text, date);
    }
    last = { text, kind, date };
    return date;
  };
}
