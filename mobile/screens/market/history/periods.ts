// The part of the stored prices that a range shows.
import { type Day, daysBetween } from '@cropprice/core/dates';
import { sessionOf } from '@cropprice/core/market/calendar';
import { type History, timeOfDay } from '@cropprice/core/market/history';
import { type ChartRange, chartRanges, rangeStart } from '@cropprice/core/market/ranges';
import { type PricePoint, STALE_AFTER_DAYS } from '@cropprice/core/market/series';
import type { TimeSpan } from '@/ui/chart/model';

export const dailyRanges = chartRanges.filter((range) => range !== '1D');

export interface Period {
  from: Day;
  to: Day;
}

/** Ends where the histories do: today, the day they were cached, or a contract's last day. */
export function periodOf(range: ChartRange, histories: readonly History[], today: Day): Period {
  const to =
    histories
      .map((history) => history.to)
      .sort()
      .at(-1) ?? today;
  // A weekly price can be dated by the Sunday to come.
  return { from: rangeStart(range, to < today ? to : today), to };
}

export const within = <P extends Pick<PricePoint, 'day'>>(
  points: readonly P[],
  { from, to }: Period,
) => points.filter(({ day }) => day >= from && day <= to);

/** Starts at the first price, so that a young series is not squeezed into a corner. */
export function spanOf(period: Period, lines: readonly (readonly PricePoint[])[]): TimeSpan {
  const first = Math.min(...lines.map((points) => points[0]?.time ?? Infinity));
  const to = timeOfDay(period.to);
  return { from: first < to ? first : timeOfDay(period.from), to };
}

export function sessionSpan(day: Day): TimeSpan {
  const { opens, closes } = sessionOf(day);
  return { from: opens.getTime(), to: closes.getTime() };
}

/** The price that stood on a day, unless it was too old by then to say anything. */
export function priceOn(points: readonly PricePoint[], day: Day): PricePoint | undefined {
  const last = points.findLast((point) => point.day <= day) ?? points[0];
  return last && Math.abs(daysBetween(last.day, day)) <= STALE_AFTER_DAYS ? last : undefined;
}

/** A year, unless that has no line to show: then the session of a new feed, or five years. */
export function usefulRange(lead: History | undefined, today: Day): ChartRange {
  if (!lead) return '1Y';
  const year = within(lead.points, periodOf('1Y', [lead], today));
  if (year.length > 1) return '1Y';
  if (year[0]?.kind === 'trade') return '1D';
  return lead.points.length > year.length ? '5Y' : '1Y';
}
