import { addTotals, NOTHING_SOLD, type SoldTotals, totalsOf } from '@cropprice/core/sales/position';
import type { CollectionName } from '@cropprice/core/sync/collections';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { type Bucket, bucketOf, type LocalRecord, type SyncState } from './slice';

type Buckets = Record<string, Bucket>;

const listOf = weakMapMemoize((buckets: Buckets) =>
  Object.values(buckets).flatMap((bucket) => Object.values(bucket)),
);

/** In no order, without the deleted ones. The same array until the collection changes. */
export const selectRecords = <Name extends CollectionName>(
  sync: Pick<SyncState, 'records'>,
  name: Name,
) => listOf(sync.records[name]) as LocalRecord<Name>[];

export const selectRecord = <Name extends CollectionName>(
  sync: Pick<SyncState, 'records'>,
  name: Name,
  id: string,
) => sync.records[name][bucketOf(id)]?.[id] as LocalRecord<Name> | undefined;

// Remembered bucket by bucket, so that one new sale does not add them all up again.
const bucketTotals = weakMapMemoize((bucket: Bucket, cropId: string) =>
  totalsOf((Object.values(bucket) as LocalRecord<'sales'>[]).filter((s) => s.cropId === cropId)),
);
const cropTotals = weakMapMemoize((buckets: Buckets, cropId: string) =>
  Object.values(buckets)
    .map((bucket) => bucketTotals(bucket, cropId))
    .reduce(addTotals, NOTHING_SOLD),
);

/** The crop's sales as this device shows them, sent or not. */
export const selectSoldTotals = (sync: Pick<SyncState, 'records'>, cropId: string): SoldTotals =>
  cropTotals(sync.records.sales, cropId);
