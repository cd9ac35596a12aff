import { type Day, parisDay } from '@cropprice/core/dates';
import type { Span } from '@cropprice/core/market/continuous';
import { isExpired } from '@cropprice/core/market/contracts';
import type { History } from '@cropprice/core/market/history';
import { rangeStart } from '@cropprice/core/market/ranges';
import { frontPrice } from '@cropprice/core/market/reference';
import type { HistoryQuery } from '@cropprice/core/market/schemas';
import { FRONT } from '@cropprice/core/market/series';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { catalogOf, contractsIn, findSeries, type StoredSeries } from './catalog';
import { continuousPoints, dailyPoints, sessionPoints, type StoredPoint } from './points';
import { pricesIn } from './reference';

export type StoredHistory = Omit<History, 'points'> & { points: StoredPoint[] };

/** A line to chart: one stored series, or the front month made of several. */
interface Line {
  firstDay: Day;
  /** The series that gives its latest price. */
  current: StoredSeries;
  daily: (span: Span) => Promise<StoredPoint[]>;
}

function findLine(db: Db, catalog: StoredSeries[], query: HistoryQuery, today: Day): Line | null {
  const { market, cropType, series: name } = query;
  if (market === 'physical' || name !== FRONT) {
    const series = findSeries(catalog, market, name);
    if (!series) return null;
    const daily = (span: Span) => dailyPoints(db, [{ series, ...span }]);
    return { firstDay: series.firstDay, current: series, daily };
  }
  const front = frontPrice(pricesIn(catalog, cropType, today), today);
  const current = front ? findSeries(catalog, market, front.series) : contractsIn(catalog).at(-1);
  const futures = catalog.filter((series) => series.market === market);
  const [firstDay] = futures.map((series) => series.firstDay).sort();
  if (!current || !firstDay) return null;
  return { firstDay, current, daily: (span) => continuousPoints(db, catalog, { cropType }, span) };
}

export async function readHistory(context: Context, query: HistoryQuery): Promise<StoredHistory> {
  const { market, cropType, series, range, until } = query;
  const { db } = context;
  const today = parisDay(context.clock());
  const line = findLine(db, await catalogOf(db, context, cropType), query, today);
  const lastDay = line?.current.latest.day ?? null;
  const about = {
    firstDay: line?.firstDay ?? null,
    lastDay,
    grade: line?.current.latest.grade ?? null,
  };
  if (!line || !lastDay) {
    const to = until ?? today;
    return { ...about, from: rangeStart(range, to), to, unit: 'day', points: [] };
  }

  if (range === '1D') {
    const day = until && until < lastDay ? until : lastDay;
    const points = await sessionPoints(db, line.current, day);
    return { ...about, from: day, to: day, unit: 'millisecond', points };
  }

  const ended = market === 'futures' && series !== FRONT && isExpired(cropType, series, today);
  // A weekly price can be dated by the Sunday to come.
  const to = until ?? (ended || lastDay > today ? lastDay : today);
  const span = { from: rangeStart(range, ended || until ? to : today), to };
  return { ...about, ...span, unit: 'day', points: await line.daily(span) };
}
