import { type AlertType, COOLDOWN_MS } from '@cropprice/core/alerts/schemas';
import { type SQL, sql } from 'drizzle-orm';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { notifyFrom } from '../notifications/notify';

interface Rule {
  /** Selects `id`, `user_id`, `news` and `buyer_id`, for each of the `alerts` that is due, maybe twice. */
  due: SQL;
  /** Picks what to tell from `fired`, where several alerts of one user would say the same. */
  fresh?: SQL;
  /** A write that goes with the telling, and may read `fresh`. */
  afterwards?: SQL;
}

/**
 * Ends the select on `alerts`. Without it, one deleted meanwhile would fail the transaction. One
 * that is being deleted is passed over, since waiting for it could deadlock.
 */
export const keepingAlerts = sql`for key share of alerts skip locked`;

/**
 * Starts the cooldown of a rule's alerts and notifies their owners, in one statement. The upsert
 * is the claim: of two processes that find an alert due, only one gets its row back.
 */
export async function fireAlerts(
  tx: Db,
  context: Context,
  type: AlertType,
  ruleFor: (isArmed: SQL) => Rule,
): Promise<void> {
  const now = context.clock();
  const isCooling = sql`firings.fired_at > ${new Date(now.getTime() - COOLDOWN_MS).toISOString()}`;
  const rule = ruleFor(sql`(alerts.type = ${type} and alerts.enabled
    and not exists (select from firings where alert_id = alerts.id and ${isCooling} offset 0))`);
  // A full join is never a nested loop, which a low estimate would make quadratic.
  await notifyFrom(
    tx,
    context,
    sql`due as (${rule.due}),
      claimed as (
        insert into firings select distinct id, ${now.toISOString()}::timestamptz from due order by id
        on conflict (alert_id) do update set fired_at = excluded.fired_at where not ${isCooling}
        returning alert_id as id, true as won
      ),
      fired as (select * from (select * from due full join claimed using (id) offset 0) met where won),
      fresh as (${rule.fresh ?? sql`select * from fired`})
      ${rule.afterwards && sql`, afterwards as (${rule.afterwards})`}`,
  );
}
