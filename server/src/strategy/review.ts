import { setImmediate } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { isAnyOf, momentOf, openAt } from '../bids/bids';
import { isOpenQuote } from '../bids/quotes';
import { negotiatedQuotes } from '../bids/tables';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { crops } from '../farm/tables';
import { fireTrancheAlerts } from './alert-rules';
import { marketsOf } from './market-prices';
import { cropsAwaitingAPrice, triggerOnBids, triggerOnMarket, withinReachOf } from './triggers';

const CROPS_PER_STEP = 500;

/** Catches what time alone changes: a window opens, a contract expires, a cooldown ends. */
export async function reviewAll(context: Context): Promise<void> {
  const { db } = context;
  // Each step commits by itself, so that it never holds one lock while waiting for another. The
  // pause lets requests in: the embedded database runs on the server's one thread.
  async function step(work: (tx: Db) => Promise<void>) {
    await setImmediate();
    await db.transaction(work);
  }

  const now = context.clock();
  const mayBeReached = sql`(${withinReachOf(openAt(now))} or crops.farmer_id in (
    select farmer_id from ${negotiatedQuotes} where ${isOpenQuote(momentOf(now))}))`;
  const waiting = await cropsAwaitingAPrice(db, context, mayBeReached);
  while (waiting.length > 0) {
    const scope = isAnyOf(crops.id, waiting.splice(-CROPS_PER_STEP));
    await step((tx) => triggerOnBids(tx, context, scope));
  }

  const all = sql`true`;
  await step(async (tx) => triggerOnMarket(tx, context, await marketsOf(tx, context, all), all));
  await step((tx) => fireTrancheAlerts(tx, context, all));
}
