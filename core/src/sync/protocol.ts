// POST /sync: a device sends its edits and its cursor, and gets what changed since.
import * as z from 'zod';
import { pageQuery } from '../fields';
import { type ErrorBody, problem } from '../problems/index';
import { type CollectionName, collectionSchemas, perCollection } from './collections';
import type { SyncedRecord } from './record';

export const MAX_EDITS_PER_COLLECTION = 1000;
export const MAX_SYNC_BYTES = 8 * 2 ** 20;
export const MAX_PULLED_RECORDS = 1000;
/** For one account, deleted records included. */
export const MAX_SYNCED_RECORDS = 100_000;

export const syncRequest = z.object({
  // Edits are checked one by one later, so that a faulty one blocks no other.
  ...perCollection((name) =>
    z
      .array(z.unknown())
      .max(MAX_EDITS_PER_COLLECTION, problem('sync_batch_too_large'))
      .optional()
      .describe(`Whole records: ${Object.keys(collectionSchemas[name].edit.shape).join(', ')}`),
  ),
  cursor: pageQuery.shape.cursor.nullable(),
  limit: z.int().min(1).max(MAX_PULLED_RECORDS).optional(),
});
export type SyncRequest = z.infer<typeof syncRequest>;

/** Why one edit was not stored, in the form of any other error. */
export type RefusalReason = ErrorBody['error'];
export type RefusedEdit = RefusalReason & { collection: CollectionName; id: string | null };

/** Of two copies of a record, the one with the higher revision is the server's later one. */
export type PulledRecord = SyncedRecord & { revision: number };

export type SyncReply = Record<CollectionName, PulledRecord[]> & {
  refused: RefusedEdit[];
  cursor: string;
  /** More changes wait behind this cursor. */
  more: boolean;
  serverTime: string;
};

export const syncReply = z.object({
  ...perCollection((name): z.ZodType<PulledRecord[]> => {
    const record: z.ZodObject = collectionSchemas[name].record;
    return z.array(record.extend({ revision: z.number() })) as z.ZodType as z.ZodType<
      PulledRecord[]
    >;
  }),
  refused: z.array(
    z.looseObject({
      collection: z.string(),
      id: z.string().nullable(),
      code: z.string(),
      message: z.string(),
    }),
  ),
  cursor: z.string(),
  more: z.boolean(),
  serverTime: z.string(),
});
