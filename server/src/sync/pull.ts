import {
  type CollectionName,
  collectionNames,
  perCollection,
} from '@cropprice/core/sync/collections';
import type { PulledRecord } from '@cropprice/core/sync/protocol';
import { and, eq, gt } from 'drizzle-orm';
import * as z from 'zod';
import type { Db } from '../db/database';
import { decodeCursor, encodeCursor } from '../http/cursor';
import { Refusal } from '../http/refusal';
import { collections } from './collections';
import { readFeed } from './feed';
import { type Feed, syncVersions } from './tables';
import { versionsOf } from './winners';

type FeedPosition = Pick<Feed, 'farmerId' | 'epoch' | 'revision'>;

const cursorSchema = z.tuple([z.string(), z.int().min(0)]);

/** Where a cursor stands in the farmer's feed; without one, at its start. */
export async function locate(db: Db, farmerId: string, cursor?: string): Promise<FeedPosition> {
  const feed = await readFeed(db, farmerId);
  const [epoch, revision] = decodeCursor(cursor, cursorSchema) ?? [feed.epoch, 0];
  if (epoch !== feed.epoch || revision > feed.revision) throw new Refusal(400, 'invalid_cursor');
  return { farmerId, epoch, revision };
}

/**
 * The next page of changes, plus the records of `sentIds` wherever they stand in the feed, so that
 * a device learns at once what became of each edit.
 */
export async function pull(
  db: Db,
  { farmerId, epoch, revision }: FeedPosition,
  limit: number,
  sentIds: Record<CollectionName, string[]>,
) {
  const changes = await db
    .select()
    .from(syncVersions)
    .where(and(eq(syncVersions.farmerId, farmerId), gt(syncVersions.revision, revision)))
    .orderBy(syncVersions.revision)
    .limit(limit + 1);
  const page = changes.slice(0, limit);

  const records = perCollection((): PulledRecord[] => []);
  for (const name of collectionNames) {
    const paged = page.filter(({ collection }) => collection === name);
    const revisions = new Map(paged.map((version) => [version.recordId, version.revision]));
    const offPage = sentIds[name].filter((id) => !revisions.has(id));
    for (const version of offPage.length > 0 ? await versionsOf(db, farmerId, name, offPage) : []) {
      revisions.set(version.recordId, version.revision);
    }
    if (revisions.size === 0) continue;
    // Read after its revision, a record is at worst newer than that says, and then comes again.
    const stored = await collections[name].read(db, farmerId, [...revisions.keys()]);
    records[name] = stored
      .map((record) => ({ ...record, revision: revisions.get(record.id) ?? 0 }))
      .sort((a, b) => a.revision - b.revision);
  }
  return {
    ...records,
    cursor: encodeCursor([epoch, page.at(-1)?.revision ?? revision]),
    more: changes.length > limit,
  };
}
