import { MINUTE_MS } from '@cropprice/core/dates';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { isAnyOf } from '../bids/bids';
import { bids } from '../bids/tables';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { crops } from '../farm/tables';
import type { Feature, Listeners } from '../feature';
import { fireTrancheAlerts, fireWaitAlerts } from './alert-rules';
import { seedStrategies } from './demo';
import { marketsOf } from './market-prices';
import { lockTranches, recountTranches } from './progress';
import { reviewAll } from './review';
import { strategyRoutes } from './routes';
import { strategies } from './tables';
import {
  reviewStrategies,
  tellStrategyChanged,
  triggerOnBids,
  triggerOnMarket,
  withinReachOf,
} from './triggers';

const REVIEW_EVERY_MS = 5 * MINUTE_MS;

/** True when any of these crops has a strategy. */
async function recount(tx: Db, context: Context, farmerId: string, cropIds: string[]) {
  const planned = await tx
    .select({ crop: crops })
    .from(strategies)
    .innerJoin(crops, eq(crops.id, strategies.cropId))
    .where(and(eq(crops.farmerId, farmerId), isAnyOf(crops.id, cropIds)));
  if (planned.length === 0) return false;
  await lockTranches(tx, farmerId);
  for (const { crop } of planned) await recountTranches(tx, crop);
  await tellStrategyChanged(tx, context, [farmerId]);
  return true;
}

const on: Listeners = {
  async quotesArrived(tx, { quotes }, context) {
    const scope = inArray(crops.cropType, [...new Set(quotes.map(({ cropType }) => cropType))]);
    const moved = (await marketsOf(tx, context, scope)).filter(({ cropType, price }) =>
      quotes.some((quote) => quote.cropType === cropType && quote.series === price.series),
    );
    if (moved.length === 0) return;
    await triggerOnMarket(tx, context, moved, scope);
    await fireTrancheAlerts(tx, context, scope);
    await fireWaitAlerts(tx, context, moved);
  },
  async bidsPublished(tx, { bidIds }, context) {
    const chosen = isAnyOf(bids.id, bidIds);
    await triggerOnBids(tx, context, withinReachOf(chosen));
    const scope = sql`crops.crop_type in (select crop_type from ${bids} where ${chosen})`;
    await fireTrancheAlerts(tx, context, scope);
  },
  async farmerBidsChanged(tx, { farmerId }, context) {
    const scope = eq(crops.farmerId, farmerId);
    await triggerOnBids(tx, context, scope);
    await fireTrancheAlerts(tx, context, scope);
  },
  async salesChanged(tx, { farmerId, cropIds }, context) {
    await recount(tx, context, farmerId, cropIds);
  },
  async cropChanged(tx, { farmerId, cropId }, context) {
    if (await recount(tx, context, farmerId, [cropId])) {
      await reviewStrategies(tx, context, eq(crops.id, cropId));
    }
  },
  // Their tranches go with them.
  cropDeleting: (tx, { farmerId }) => lockTranches(tx, farmerId),
  accountPurging: (tx, { userId }) => lockTranches(tx, userId),
};

export const strategyFeature: Feature = {
  routes: strategyRoutes,
  on,
  jobs: [{ name: 'review strategies', everyMs: REVIEW_EVERY_MS, run: reviewAll }],
  seedDemo: seedStrategies,
};
