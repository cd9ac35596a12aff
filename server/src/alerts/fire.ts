import { type AlertType, COOLDOWN_MS } from '@cropprice/core/alerts/schemas';
import { type SQL, sql } from 'drizzle-orm';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { notifyFrom } from '../notifications/notify';

interface Rule {
  /**
   * Selects `id`, `user_id`, `news` and `buyer_id` for each alert that fires. It must lock those
   * rows of `alerts`: a process that had to wait then tests `isArmed` again, so none fires twice.
   */
  due: SQL;
  /** Picks what to tell from `due`, where several alerts of one user would say the same. */
  fresh?: SQL;
  /** A write that goes with the telling, and may read `fresh`. */
  afterwards?: SQL;
}

/** Ends a `due` query. Locks taken in one order cannot deadlock. */
export const lockingAlerts = sql`order by alerts.id for no key update of alerts`;

/** Starts the cooldown of a rule's alerts and notifies their owners, in one statement. */
export async function fireAlerts(
  tx: Db,
  context: Context,
  type: AlertType,
  ruleFor: (isArmed: SQL) => Rule,
): Promise<void> {
  const now = context.clock();
  const cooledSince = new Date(now.getTime() - COOLDOWN_MS).toISOString();
  const {
    due,
    fresh = sql`select * from due`,
    afterwards,
  } = ruleFor(
    sql`(alerts.type = ${type} and alerts.enabled
      and (alerts.last_fired_at is null or alerts.last_fired_at <= ${cooledSince}))`,
  );
  await notifyFrom(
    tx,
    context,
    sql`due as (${due}),
      stamped as (
        update alerts set last_fired_at = ${now.toISOString()}
        where id = any(array(select id from due))
      ),
      fresh as (${fresh})
      ${afterwards && sql`, afterwards as (${afterwards})`}`,
  );
}
