import { eq } from 'drizzle-orm';
import { type Db, onlyRow } from '../db/database';
import { type Feed, syncFeeds } from './tables';

/** Makes this farmer's other writers wait until the transaction ends. */
export async function lockFeed(tx: Db, farmerId: string): Promise<Feed> {
  return onlyRow(
    await tx
      .insert(syncFeeds)
      .values({ farmerId })
      .onConflictDoUpdate({ target: syncFeeds.farmerId, set: { farmerId } })
      .returning(),
  );
}

export async function readFeed(db: Db, farmerId: string): Promise<Feed> {
  const [feed] = await db.select().from(syncFeeds).where(eq(syncFeeds.farmerId, farmerId));
  return feed ?? lockFeed(db, farmerId);
}
