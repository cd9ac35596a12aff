// What the screens see of the device's records. Only the engine writes here.
import {
  type CollectionName,
  type EditOf,
  perCollection,
  type RecordOf,
} from '@cropprice/core/sync/collections';
import type { RefusalReason } from '@cropprice/core/sync/protocol';
import type { SyncedRecord } from '@cropprice/core/sync/record';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface SyncMarks {
  /** The server does not have this version. */
  unsent: boolean;
  /** Set when the server will not take it as it is. */
  refusal?: RefusalReason;
  /** Set once the server has some version of the record. */
  revision?: number;
}

/** The fields that only the server sets are missing until the record has been there. */
export type LocalRecord<Name extends CollectionName> = EditOf<Name> &
  Partial<RecordOf<Name>> &
  SyncMarks;

/** Records by id. They are spread over buckets so that a change copies one, not all of them. */
export type Bucket = Record<string, SyncedRecord & SyncMarks>;
export const bucketOf = (id: string) => id.slice(0, 2);

export interface RecordChange {
  collection: CollectionName;
  id: string;
  /** Nothing once the record is deleted. */
  record: Bucket[string] | undefined;
}

export interface SyncProgress {
  /** Reading the device's storage. */
  reading: 'pending' | 'done' | 'failed';
  /** Until the server has been heard, having no record does not mean that there is none. */
  pulled: boolean;
  /** The last try did not reach the server. */
  failing: boolean;
  /** Refused edits and deletions included. */
  unsentCount: number;
}

export interface SyncState extends SyncProgress {
  records: Record<CollectionName, Record<string, Bucket>>;
}

const initialState: SyncState = {
  reading: 'pending',
  pulled: false,
  failing: false,
  unsentCount: 0,
  records: perCollection(() => ({})),
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    recordsChanged(state, { payload }: PayloadAction<RecordChange[]>) {
      for (const { collection, id, record } of payload) {
        const bucket = (state.records[collection][bucketOf(id)] ??= {});
        if (record) bucket[id] = record;
        else delete bucket[id];
      }
    },
    progressed(state, { payload }: PayloadAction<Partial<SyncProgress>>) {
      Object.assign(state, payload);
    },
    closed: () => initialState,
  },
});
