import { parisDay } from '@cropprice/core/dates';
import { earliestCashDateToWait } from '@cropprice/core/strategy/wait-signal';
import { type SQL, sql } from 'drizzle-orm';
import { fireAlerts, keepingAlerts } from '../alerts/fire';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { type CropMarket, strategiesWithMarket } from './market-prices';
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
          'tonnes', least(to_sell.kg, ${unsoldKg}) * 0.001) as news
      from strategies join crops on crops.id = strategies.crop_id ${alertsOfCrop},
      lateral (
        select array_agg(position order by position) as orders, sum(volume_kg - covered_kg) as kg,
          max((triggered_by ->> 'priceEurT')::numeric) as price, bool_and(announced) as announced
        from tranches where strategy_id = strategies.id and status = 'triggered'
      ) to_sell
      where ${scope} and ${isArmed} and not to_sell.announced and ${unsoldKg} > 0
      ${keepingAlerts}`,
    fresh: oneForEachCropType,
    // A tranche locked elsewhere is about to be sold or replanned: waiting for it could deadlock.
    afterwards: sql`
      update tranches set announced = true where id = any(array(
        select tranches.id from tranches join fresh using (strategy_id)
        where status = 'triggered' for no key update of tranches skip locked))`,
  }));
}

/** The wait signal, as a condition on `strategiesWithMarket`. */
const shouldWait = (now: Date): SQL => sql`(
  strategies.target_cents >= market.wait_from_cents
  and (crops.cash_need_date is null
    or crops.cash_need_date >= ${earliestCashDateToWait(parisDay(now))})
  and not exists (
    select from tranches where strategy_id = strategies.id and status = 'triggered')
  and ${unsoldKg} > 0)`;

export async function fireWaitAlerts(tx: Db, context: Context, markets: CropMarket[]) {
  await fireAlerts(tx, context, 'wait', (isArmed) => ({
    due: sql`
      select alerts.id, alerts.user_id, null::uuid as buyer_id, crops.crop_type, crops.campaign,
        jsonb_build_object(
          'type', alerts.type, 'cropType', crops.crop_type, 'cropId', crops.id,
          'targetPriceEurT', strategies.target_cents * 0.01,
          'market', market.price -> 'source', 'series', market.price -> 'name',
          'priceEurT', market.price -> 'priceEurT') as news
      from ${strategiesWithMarket(markets)} ${alertsOfCrop}
      where ${isArmed} and ${shouldWait(context.clock())} ${keepingAlerts}`,
    fresh: oneForEachCropType,
  }));
}
