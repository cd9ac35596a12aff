import { parisDay } from '@cropprice/core/dates';
import { type SQL, sql } from 'drizzle-orm';
import { bestBidsQuery } from '../bids/best';
import { isAnyOf } from '../bids/bids';
import { valueByMarket } from '../bids/by-market';
import type { Context } from '../context';
import { type Db, queryRows } from '../db/database';
import { crops } from '../farm/tables';
import { fireTrancheAlerts } from './alert-rules';
import { marketsOf, type PricedMarket, sourcedPriceIn, strategiesIn } from './market-prices';

export const tellStrategyChanged = (tx: Db, { live }: Context, userIds: string[]) =>
  live.send(tx, { userIds }, { topic: 'strategy' });

const canTrigger = (now: Date) => sql`(tranches.status = 'open'
  and ${parisDay(now)} between strategies.window_start and strategies.window_end)`;

/** `offered` selects `crop_id`, `cents` and `price` (a SourcedPrice), at most once for each crop. */
async function triggerTranches(tx: Db, context: Context, offered: SQL): Promise<void> {
  const now = context.clock();
  const triggered = await queryRows<{ farmerId: string }>(
    tx,
    sql`
      with offered as materialized (${offered}),
      reached as (
        select tranches.id, offered.price, crops.farmer_id
        from offered
        join crops on crops.id = offered.crop_id
        join strategies on strategies.crop_id = offered.crop_id
        join tranches on tranches.strategy_id = strategies.id
        where ${canTrigger(now)} and tranches.trigger_cents <= offered.cents
        order by tranches.id for no key update of tranches
      )
      update tranches
      set status = 'triggered', triggered_at = ${now.toISOString()}, triggered_by = reached.price
      from reached where tranches.id = reached.id
      returning reached.farmer_id as "farmerId"`,
  );
  await tellStrategyChanged(
    tx,
    context,
    triggered.map(({ farmerId }) => farmerId),
  );
}

/**
 * The crops with an open tranche that the highest price among these bids would reach. No net is
 * above its price, so this spares working out the best bid of all the others.
 */
export const withinReachOf = (chosenBids: SQL): SQL => sql`crops.id in (
  select strategies.crop_id
  from (
    select crop_type, campaign, grade, max(price_cents) as cents from bids
    where ${chosenBids} group by crop_type, campaign, grade
  ) highest
  join crops using (crop_type, campaign, grade)
  join strategies on strategies.crop_id = crops.id
  join tranches on tranches.strategy_id = strategies.id
  where tranches.status = 'open' and tranches.trigger_cents <= highest.cents)`;

// In these, `scope` is a condition on the crops table.

export async function triggerOnMarket(
  tx: Db,
  context: Context,
  markets: PricedMarket[],
  scope: SQL,
) {
  if (markets.length === 0) return;
  const cents = sql`${valueByMarket(markets, ({ price }) => price.cents)}::int`;
  await triggerTranches(
    tx,
    context,
    sql`select strategies.crop_id, ${cents} as cents, ${sourcedPriceIn(markets)} as price
      from ${strategiesIn(markets)}
      where ${scope} and ${cents} >= (
        select min(trigger_cents) from tranches where strategy_id = strategies.id and status = 'open')`,
  );
}

export async function cropsAwaitingAPrice(db: Db, context: Context, scope: SQL): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    db,
    sql`select id from crops where ${scope} and exists (
      select from strategies join tranches on tranches.strategy_id = strategies.id
      where strategies.crop_id = crops.id and ${canTrigger(context.clock())})`,
  );
  return rows.map(({ id }) => id);
}

export async function triggerOnBids(tx: Db, context: Context, scope: SQL): Promise<void> {
  const ids = await cropsAwaitingAPrice(tx, context, scope);
  if (ids.length === 0) return;
  await triggerTranches(
    tx,
    context,
    sql`select crop_id, net_cents as cents, jsonb_build_object(
        'source', 'bid', 'name', buyer_name, 'priceEurT', net_cents * 0.01) as price
      from (${await bestBidsQuery(tx, context, isAnyOf(crops.id, ids))}) best`,
  );
}

/** Holds strategies against the prices as they stand. Bids go first: one can be sold to at once. */
export async function reviewStrategies(tx: Db, context: Context, scope: SQL): Promise<void> {
  await triggerOnBids(tx, context, scope);
  await triggerOnMarket(tx, context, await marketsOf(tx, context, scope), scope);
  await fireTrancheAlerts(tx, context, scope);
}
