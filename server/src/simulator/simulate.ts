import { toCents } from '@cropprice/core/amounts';
import { parisDay } from '@cropprice/core/dates';
import { defaultPlaceOf } from '@cropprice/core/market/reference';
import type { Simulation, SimulationQuery } from '@cropprice/core/simulator/schemas';
import {
  isSettlement,
  outcomeOf,
  pastWindows,
  type SaleWindow,
  tally,
} from '@cropprice/core/simulator/simulation';
import type { Context } from '../context';
import { catalogOf, findSeries } from '../market/catalog';
import { continuousPoints, dailyPoints } from '../market/points';
import { pricesIn } from '../market/reference';

export async function simulate(
  context: Context,
  { cropType, targetPriceEurT, startMonth, endMonth }: SimulationQuery,
  department: string | null,
): Promise<Simulation> {
  const { db } = context;
  const now = context.clock();
  const catalog = await catalogOf(db, context, cropType);
  const prices = pricesIn(catalog, cropType, parisDay(now));
  const place = prices.hasFutures ? null : defaultPlaceOf(prices, department);

  function pointsIn({ campaign, ...span }: SaleWindow) {
    if (!place) return continuousPoints(db, catalog, { cropType, campaign }, span, isSettlement);
    const series = findSeries(catalog, 'physical', place);
    return dailyPoints(db, series ? [{ series, ...span }] : []);
  }

  const campaigns = await Promise.all(
    pastWindows(now, startMonth, endMonth).map(async (window) =>
      outcomeOf(window.campaign, await pointsIn(window), toCents(targetPriceEurT)),
    ),
  );
  return {
    ...tally(campaigns),
    market: place ? 'physical' : 'futures',
    series: place ?? 'nearest',
  };
}
