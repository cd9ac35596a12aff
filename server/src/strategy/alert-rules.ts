import { parisDay } from '@cropprice/core/dates';
import {
  earliestCashDateToWait,
  lowestTargetToWaitFor,
} from '@cropprice/core/strategy/wait-signal';
import { type SQL, sql } from 'drizzle-orm';
import { fireAlerts, keepingAlerts } from '../alerts/fire';
import { valueByMarket } from '../bids/by-market';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { type PricedMarket, sourcedPriceIn, strategiesIn } from './market-prices';
import { unsoldKg } from './progress';

const alertsOfCrop = sql`
  join alerts on alerts.user_id = crops.farmer_id and alerts.crop_type = crops.crop_type`;

/** A farmer can have two campaigns of one crop, and an alert tells of one at a time. */
const oneForEachCropType = sql`
  select distinct on (user_id, crop_type) * from fired order by user_id, crop_type, campaign`;

/** Tells of triggers that no alert has told of yet, among the `crops` that `scope` selects. */
export async function fireTrancheAlerts(tx: Db, context: Context, scope: SQL): Promise<void> {
  await fireAlerts(tx, context, 'trancheTriggered', (isArmed) => ({
    due: sql`
      select alerts.id, alerts.user_id, null::uuid as buyer_id, crops.crop_type, crops.campaign,
        strategies.id as strategy_id, jsonb_build_object(
          'type', alerts.type, 'cropType', crops.crop_type, 'cropId', crops.id,
          'orders', to_sell.orders, 'priceEurT', to_sell.price,
          'tonnes', to_sell.kg * 0.001) as news
      from strategies join crops on crops.id = strategies.crop_id ${alertsOfCrop},
      lateral (
        select array_agg(position order by position) as orders,
          least(sum(volume_kg - covered_kg), ${unsoldKg}) as kg,
          max((triggered_by ->> 'priceEurT')::numeric) as price
        from tranches where strategy_id = strategies.id and status = 'triggered'
      ) to_sell
      where ${scope} and ${isArmed} and to_sell.kg > 0 and strategies.id in (
        select strategy_id from tranches where status = 'triggered' and not announced)
      ${keepingAlerts}`,
    fresh: oneForEachCropType,
    // A tranche locked elsewhere is about to be sold or replanned: waiting for it could deadlock.
    afterwards: sql`
      update tranches set announced = true where id = any(array(
        select tranches.id from tranches join fresh using (strategy_id)
        where status = 'triggered' for no key update of tranches skip locked))`,
  }));
}

/** The wait signal, as a condition on `strategiesIn`. The costly part is asked last. */
const shouldWait = (markets: PricedMarket[], now: Date): SQL => sql`case
  when strategies.target_cents >=
      ${valueByMarket(markets, ({ price }) => lowestTargetToWaitFor(price.cents))}::int
    and (crops.cash_need_date is null
      or crops.cash_need_date >= ${earliestCashDateToWait(parisDay(now))})
  then ${unsoldKg} > 0 and not exists (
    select from tranches where strategy_id = strategies.id and status = 'triggered' offset 0) end`;

export async function fireWaitAlerts(tx: Db, context: Context, markets: PricedMarket[]) {
  await fireAlerts(tx, context, 'wait', (isArmed) => ({
    due: sql`
      select alerts.id, alerts.user_id, null::uuid as buyer_id, crops.crop_type, crops.campaign,
        jsonb_build_object(
          'type', alerts.type, 'cropType', crops.crop_type, 'cropId', crops.id,
          'targetPriceEurT', strategies.target_cents * 0.01,
          'market', market.price -> 'source', 'series', market.price -> 'name',
          'priceEurT', market.price -> 'priceEurT') as news
      from ${strategiesIn(markets)} ${alertsOfCrop},
        lateral (select ${sourcedPriceIn(markets)} as price) market
      where ${isArmed} and ${shouldWait(markets, context.clock())} ${keepingAlerts}`,
    fresh: oneForEachCropType,
  }));
}
