// What every synced record has, whatever its collection.
import * as z from 'zod';
import { idField, instantField } from '../fields';

/** Extend it with a collection's own fields to describe what a device sends. */
export const syncedEdit = z.object({
  id: idField,
  updatedAt: instantField,
  deleted: z.boolean().default(false),
});

/** Extend it with a collection's own fields to describe what the server returns. */
export const syncedRecord = z.object({
  id: z.string(),
  updatedAt: z.string(),
  deleted: z.boolean(),
});
export type SyncedRecord = z.infer<typeof syncedRecord>;
