import { DAY_MS } from '@cropprice/core/dates';
import { NOTIFICATION_KEPT_DAYS } from '@cropprice/core/notifications/schemas';
import { eq, lt } from 'drizzle-orm';
import type { Context } from '../context';
import type { Feature } from '../feature';
import { deviceRoutes } from './device-routes';
import { drainOutbox, drainWhenWoken } from './outbox';
import { notificationRoutes } from './routes';
import { notifications, outbox } from './tables';

/** Catches what a crash, or a wake-up that was lost, left in the outbox. */
const OUTBOX_SWEEP_MS = 15_000;

async function deleteOldNotifications({ db, clock }: Context): Promise<void> {
  const oldest = new Date(clock().getTime() - NOTIFICATION_KEPT_DAYS * DAY_MS);
  await db.delete(notifications).where(lt(notifications.createdAt, oldest));
}

export const notificationsFeature: Feature = {
  async routes(api, context) {
    notificationRoutes(api, context);
    deviceRoutes(api, context);
    api.addHook('onClose', await drainWhenWoken(context));
  },
  on: {
    async accountPurging(tx, { userId }) {
      await tx.delete(outbox).where(eq(outbox.userId, userId));
    },
  },
  jobs: [
    { name: 'drain the outbox', everyMs: OUTBOX_SWEEP_MS, run: drainOutbox },
    { name: 'delete old notifications', everyMs: DAY_MS, run: deleteOldNotifications },
  ],
};
