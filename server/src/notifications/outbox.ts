import { sql } from 'drizzle-orm';
import type { Context } from '../context';
import { type Db, notify } from '../db/database';
import { liveStreamSender, type PushSender } from './push-channel';
import { outbox } from './tables';

const CHANNEL = 'outbox';
const PUSHES_PER_BATCH = 1000;

/** Has the outbox drained as soon as the transaction commits. */
export const wakeOutbox = (tx: Db): Promise<void> => notify(tx, CHANNEL, '');

async function sendBatch(tx: Db, sender: PushSender): Promise<number> {
  const unclaimed = tx
    .select({ id: outbox.notificationId })
    .from(outbox)
    .orderBy(outbox.notificationId)
    .limit(PUSHES_PER_BATCH)
    .for('update', { skipLocked: true });
  const pushes = await tx
    .delete(outbox)
    .where(sql`${outbox.notificationId} = any(array${unclaimed})`)
    .returning();
  await sender.send(tx, pushes);
  return pushes.length;
}

/** Any number of processes may drain at once: each push is claimed by one of them. */
export async function drainOutbox(context: Context, sender = liveStreamSender(context)) {
  let sent;
  do sent = await context.db.transaction((tx) => sendBatch(tx, sender));
  while (sent >= PUSHES_PER_BATCH);
}

/** Drains at each wake-up. The returned function stops that, and waits for a drain under way. */
export async function drainWhenWoken(context: Context): Promise<() => Promise<void>> {
  let lastDrain = Promise.resolve();
  let waiting = false;
  let stopped = false;

  await context.database.listen(CHANNEL, () => {
    if (waiting || stopped) return;
    waiting = true;
    lastDrain = lastDrain
      .then(() => {
        waiting = false;
        return drainOutbox(context);
      })
      .catch((error: unknown) => {
        context.log.error({ err: error }, 'Pushes could not be sent, and stay in the outbox');
      });
  });
  return () => {
    stopped = true;
    return lastDrain;
  };
}
