// Which series a crop has, and where each one stands.
import { type Cents, toEuros } from '@cropprice/core/amounts';
import type { CropType } from '@cropprice/core/crop-types';
import { type Day, parisDay } from '@cropprice/core/dates';
import { canonicalPlace, placeKey } from '@cropprice/core/market/places';
import type { LatestPrice } from '@cropprice/core/market/schemas';
import { FRONT, type Market } from '@cropprice/core/market/series';
import { and, desc, eq, lt, sql } from 'drizzle-orm';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { remember } from './cache';
import { dailyPrices, priceSeries } from './tables';

export interface StoredSeries {
  id: number;
  market: Market;
  name: string;
  firstDay: Day;
  latest: LatestPrice;
}

function selectSeries(db: Db, cropType: CropType) {
  const ofSeries = eq(dailyPrices.seriesId, priceSeries.id);
  const latestDay = sql`(${db
    .select({ day: sql`max(${dailyPrices.day})` })
    .from(dailyPrices)
    .where(ofSeries)})`;
  const first = db
    .select({ day: dailyPrices.day })
    .from(dailyPrices)
    .where(ofSeries)
    .orderBy(dailyPrices.day)
    .limit(1)
    .as('first');
  const previous = db
    .select({ day: dailyPrices.day, cents: dailyPrices.priceCents })
    .from(dailyPrices)
    .where(and(ofSeries, eq(dailyPrices.kind, 'settlement'), lt(dailyPrices.day, latestDay)))
    .orderBy(desc(dailyPrices.day))
    .limit(1)
    .as('previous');
  return db
    .select()
    .from(priceSeries)
    .crossJoinLateral(first)
    .leftJoinLateral(previous, sql`true`)
    .where(eq(priceSeries.cropType, cropType))
    .orderBy(sql`${priceSeries.name} collate "C"`);
}

const change = (latest: Cents, previous: { day: Day; cents: Cents } | null) => ({
  changeEurT: previous && toEuros(latest - previous.cents),
  changeSince: previous && previous.day,
});

async function readCatalog(db: Db, cropType: CropType): Promise<StoredSeries[]> {
  const rows = await selectSeries(db, cropType);
  return rows.flatMap(({ price_series: series, first, previous }) => {
    const { id, market, name, grade, latestCents, latestTime, latestKind } = series;
    if (latestCents === null || !latestTime || !latestKind) return [];
    const latest = {
      series: name,
      priceEurT: toEuros(latestCents),
      ...change(latestCents, previous),
      time: latestTime.toISOString(),
      day: parisDay(latestTime),
      kind: latestKind,
      grade,
    };
    return { id, market, name, firstDay: first.day, latest };
  });
}

/** By name, so contracts come nearest first. A transaction reads afresh, to see its own changes. */
export const catalogOf = (db: Db, context: Context, cropType: CropType) =>
  db === context.db
    ? remember(context, cropType, 'catalog', () => readCatalog(db, cropType))
    : readCatalog(db, cropType);

export const contractsIn = (catalog: StoredSeries[]): StoredSeries[] =>
  catalog.filter(({ market, name }) => market === 'futures' && name !== FRONT);

export function findSeries(catalog: StoredSeries[], market: Market, name: string) {
  const key = placeKey(canonicalPlace(name));
  return catalog.find((series) => series.market === market && placeKey(series.name) === key);
}
