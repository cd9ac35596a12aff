import { randomUUID } from 'node:crypto';
import {
  type Alert,
  type AlertChanges,
  alertFaults,
  type AlertFields,
  type AlertInput,
  MAX_ALERTS,
} from '@cropprice/core/alerts/schemas';
import { toCents } from '@cropprice/core/amounts';
import { parisDay } from '@cropprice/core/dates';
import { isExpired } from '@cropprice/core/market/contracts';
import { and, eq, type SQL } from 'drizzle-orm';
import { ownedThrough } from '../access/ownership';
import { buyers } from '../accounts/tables';
import { eurosOrNull } from '../bids/bids';
import { follows } from '../bids/tables';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { invalidField, invalidFields, Refusal } from '../http/refusal';
import { type AlertRow, alerts, firings } from './tables';

export const ownedAlerts = ownedThrough(alerts, alerts.userId);

export const tellAlertsChanged = (tx: Db, { live }: Context, userId: string) =>
  live.send(tx, { userIds: [userId] }, { topic: 'alerts' });

const fieldsOf = ({ type, cropType, maturity, buyerId, thresholdCents, enabled }: AlertRow) => ({
  type,
  cropType,
  maturity,
  buyerId,
  threshold: eurosOrNull(thresholdCents),
  enabled,
});

const columnsOf = ({ threshold, ...fields }: AlertFields) => ({
  ...fields,
  thresholdCents: typeof threshold === 'number' ? toCents(threshold) : null,
});

export async function readAlerts(db: Db, which: SQL): Promise<Alert[]> {
  const rows = await db
    .select({ row: alerts, buyerName: buyers.name, firedAt: firings.firedAt })
    .from(alerts)
    .leftJoin(buyers, eq(buyers.id, alerts.buyerId))
    .leftJoin(firings, eq(firings.alertId, alerts.id))
    .where(which)
    .orderBy(alerts.createdAt, alerts.id);
  return rows.map(({ row, buyerName, firedAt }) => ({
    ...fieldsOf(row),
    id: row.id,
    userId: row.userId,
    buyerName,
    lastFiredAt: firedAt?.toISOString() ?? null,
  }));
}

/** Refuses an alert that could never fire. One whose maturity has since expired can be switched. */
async function check(tx: Db, now: Date, userId: string, alert: AlertFields, before?: AlertRow) {
  const faults = alertFaults(alert);
  if (faults.length > 0) throw invalidFields(faults);

  const { cropType, maturity, buyerId } = alert;
  const isNewMaturity = cropType && maturity && maturity !== before?.maturity;
  if (isNewMaturity && isExpired(cropType, maturity, parisDay(now))) {
    throw invalidField('maturity', 'alert_maturity_past');
  }
  if (!buyerId) return;
  const followed = and(eq(follows.farmerId, userId), eq(follows.buyerId, buyerId));
  if ((await tx.$count(follows, followed)) === 0) {
    throw invalidField('buyerId', 'alert_buyer_not_followed');
  }
}

export async function addAlert(
  tx: Db,
  context: Context,
  userId: string,
  { id = randomUUID(), ...fields }: AlertInput,
): Promise<string> {
  const createdAt = context.clock();
  await check(tx, createdAt, userId, fields);
  const [added] = await tx
    .insert(alerts)
    .values({ ...columnsOf(fields), id, userId, createdAt })
    .onConflictDoNothing()
    .returning();
  if (!added) return (await ownedAlerts.replayed(tx, id, userId)).id;
  if ((await tx.$count(alerts, eq(alerts.userId, userId))) > MAX_ALERTS) {
    throw new Refusal(409, 'too_many_alerts', { limit: MAX_ALERTS });
  }
  await tellAlertsChanged(tx, context, userId);
  return id;
}

export async function changeAlert(tx: Db, context: Context, row: AlertRow, changes: AlertChanges) {
  const fields = { ...fieldsOf(row), ...changes };
  await check(tx, context.clock(), row.userId, fields, row);
  await tx.update(alerts).set(columnsOf(fields)).where(eq(alerts.id, row.id));
  await tellAlertsChanged(tx, context, row.userId);
}
