// Which of the edits that arrive replace what is stored.
import { hash } from 'node:crypto';
import type { SyncedRecord } from '@cropprice/core/sync/record';
import { beats, stampAfter, type Version } from '@cropprice/core/sync/versions';
import { and, eq, inArray } from 'drizzle-orm';
import type { Db } from '../db/database';
import { syncCappedEdits, syncVersions } from './tables';

export interface Winner<Edit> extends Version {
  /** With the stamp that it was given as its `updatedAt`. */
  edit: Edit;
  isNew: boolean;
  /** Set when the edit came stamped in the future; recognises it if it comes again. */
  cappedDigest?: string;
}

const digestOf = (value: unknown) => hash('sha256', JSON.stringify(value)).slice(0, 32);

/** The last version that the batch holds of each record. */
function latestOfEach<Edit extends SyncedRecord>(edits: Edit[]) {
  const latest = new Map<string, Version & { edit: Edit; digest: string }>();
  for (const edit of edits) {
    const { updatedAt, ...content } = edit;
    const [stamp, fingerprint] = [Date.parse(updatedAt), digestOf(content)];
    const digest = digestOf([stamp, fingerprint]);
    const arrival = { edit, stamp, deleted: edit.deleted, fingerprint, digest };
    if (beats(arrival, latest.get(edit.id))) latest.set(edit.id, arrival);
  }
  return [...latest.values()];
}

export const versionsOf = (db: Db, farmerId: string, collection: string, ids: string[]) =>
  db
    .select()
    .from(syncVersions)
    .where(
      and(
        eq(syncVersions.farmerId, farmerId),
        eq(syncVersions.collection, collection),
        inArray(syncVersions.recordId, ids),
      ),
    );

async function cappedBefore(tx: Db, farmerId: string, digests: string[]) {
  const rows = await tx
    .select({ digest: syncCappedEdits.digest })
    .from(syncCappedEdits)
    .where(and(eq(syncCappedEdits.farmerId, farmerId), inArray(syncCappedEdits.digest, digests)));
  return new Set(rows.map(({ digest }) => digest));
}

export async function findWinners<Edit extends SyncedRecord>(
  tx: Db,
  { farmerId, collection, now }: { farmerId: string; collection: string; now: number },
  edits: Edit[],
): Promise<Winner<Edit>[]> {
  const arrivals = latestOfEach(edits);
  const ids = arrivals.map(({ edit }) => edit.id);
  const stored = new Map(
    (await versionsOf(tx, farmerId, collection, ids)).map((row) => [
      row.recordId,
      { ...row, stamp: row.updatedAt.getTime() },
    ]),
  );
  const digests = arrivals.map(({ digest }) => digest);
  const replays = await cappedBefore(tx, farmerId, digests);

  return arrivals.flatMap(({ edit, digest, ...claimed }) => {
    // Under the stamp that it first received, it is either stored or already replaced.
    if (replays.has(digest)) return [];
    const current = stored.get(edit.id);
    const stamp = Math.min(claimed.stamp, stampAfter(now, current?.stamp));
    const version = { ...claimed, stamp };
    if (!beats(version, current)) return [];
    return {
      ...version,
      edit: { ...edit, updatedAt: new Date(stamp).toISOString() },
      isNew: !current,
      cappedDigest: stamp < claimed.stamp ? digest : undefined,
    };
  });
}
