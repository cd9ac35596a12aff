import {
  type CollectionName,
  collectionNames,
  perCollection,
} from '@cropprice/core/sync/collections';
import type { RefusedEdit, SyncRequest } from '@cropprice/core/sync/protocol';
import type { SyncedRecord } from '@cropprice/core/sync/record';
import * as z from 'zod';
import type { Context } from '../context';
import { invalidFields, type Refusal } from '../http/refusal';
import { collections } from './collections';
import { mergeEdits } from './merge';

const withId = z.object({ id: z.string().max(100) });

/** Merges a request's edits in one transaction. Gives the refused ones, and the ids of the rest. */
export async function push(context: Context, farmerId: string, request: SyncRequest) {
  const refused: RefusedEdit[] = [];
  const refuse = (collection: CollectionName, id: string | null, refusal: Refusal) => {
    const { code, message, values, fields } = refusal;
    refused.push({ collection, id, code, message, values, fields });
  };

  const valid = perCollection((name) =>
    (request[name] ?? []).flatMap((item): SyncedRecord[] => {
      const { data, error } = collections[name].editSchema.safeParse(item);
      if (data) return [data];
      const faults = error.issues.map(({ path, message }) => ({ path: path.join('.'), message }));
      refuse(name, withId.safeParse(item).data?.id ?? null, invalidFields(faults));
      return [];
    }),
  );

  const names = collectionNames.filter((name) => valid[name].length > 0);
  if (names.length > 0) {
    await context.db.transaction(async (tx) => {
      for (const name of names) {
        const refusals = await mergeEdits(tx, context, farmerId, collections[name], valid[name]);
        for (const [id, refusal] of refusals) refuse(name, id, refusal);
      }
    });
  }
  return { refused, sentIds: perCollection((name) => valid[name].map(({ id }) => id)) };
}
