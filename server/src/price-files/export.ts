import { toEuros } from '@cropprice/core/amounts';
import { DAY_MS } from '@cropprice/core/dates';
import type { QuoteKind } from '@cropprice/core/market/series';
import { and, eq, gte, inArray, lt, max, min } from 'drizzle-orm';
import type { Db } from '../db/database';
import { dailyPrices, notHeld, quotes, type SeriesRow } from '../market/tables';
import { csvLines, writeText } from '../table-files/csv-writer';

const HEADER = ['date', 'market', 'crop', 'series', 'price'];
/** So many days are read at a time, which keeps memory flat. */
const DAYS_AT_ONCE: Record<QuoteKind, number> = { settlement: 120, trade: 4 };

/** Stored prices as CSV, oldest first. Held spikes are left out. */
export async function* exportPrices(db: Db, series: SeriesRow[], kind: QuoteKind) {
  const isTrade = kind === 'trade';
  yield csvLines([isTrade ? [...HEADER, 'kind'] : HEADER]);

  const described = new Map(
    series.map(({ id, market, cropType, name }, rank) => {
      const cells = [market, cropType, market === 'physical' ? writeText(name) : name];
      return [id, { rank, cells }];
    }),
  );
  const ids = [...described.keys()];
  const [span] = await db
    .select({ first: min(dailyPrices.day), last: max(dailyPrices.time) })
    .from(dailyPrices)
    .where(inArray(dailyPrices.seriesId, ids));
  if (!span?.first || !span.last) return;

  const step = DAYS_AT_ONCE[kind] * DAY_MS;
  const end = span.last.getTime() + DAY_MS;
  for (let from = Date.parse(span.first) - DAY_MS; from <= end; from += step) {
    const during = and(gte(quotes.time, new Date(from)), lt(quotes.time, new Date(from + step)));
    const rows = await db
      .select({ id: quotes.seriesId, day: quotes.day, time: quotes.time, cents: quotes.priceCents })
      .from(quotes)
      .where(and(inArray(quotes.seriesId, ids), during, eq(quotes.kind, kind), notHeld));
    const lines = rows
      .map(({ id, day, time, cents }) => ({
        date: isTrade ? time.toISOString() : day,
        price: toEuros(cents).toFixed(2),
        ...(described.get(id) ?? { rank: 0, cells: [] }),
      }))
      .sort((a, b) => Date.parse(a.date) - Date.parse(b.date) || a.rank - b.rank)
      .map(({ date, cells, price }) => [date, ...cells, price, ...(isTrade ? [kind] : [])]);
    yield csvLines(lines);
  }
}
