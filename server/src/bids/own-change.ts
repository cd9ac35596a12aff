import type { Context } from '../context';
import type { Db } from '../db/database';

/** A farmer's private data changed their list. Only their own devices hear of it. */
export async function announceOwnChange(tx: Db, context: Context, farmerId: string): Promise<void> {
  await context.announce(tx, 'farmerBidsChanged', { farmerId });
  await context.live.send(tx, { userIds: [farmerId] }, { topic: 'bids' });
}
