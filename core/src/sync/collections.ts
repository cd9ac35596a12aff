import type * as z from 'zod';
import { quoteEdit, quoteRecord } from '../bids/quotes';
import { noteEdit, noteSchema, saleEdit, saleSchema } from '../sales/schemas';

/** What syncs, by its key in a request and a reply: `edit` goes up, `record` comes down. */
export const collectionSchemas = {
  sales: { edit: saleEdit, record: saleSchema },
  notes: { edit: noteEdit, record: noteSchema },
  negotiatedQuotes: { edit: quoteEdit, record: quoteRecord },
};

type Schemas = typeof collectionSchemas;
export type CollectionName = keyof Schemas;
export type EditOf<Name extends CollectionName> = z.output<Schemas[Name]['edit']>;
export type RecordOf<Name extends CollectionName> = z.output<Schemas[Name]['record']>;

export const collectionNames = Object.keys(collectionSchemas) as CollectionName[];

export const perCollection = <Value>(valueOf: (name: CollectionName) => Value) =>
  Object.fromEntries(collectionNames.map((name) => [name, valueOf(name)])) as Record<
    CollectionName,
    Value
  >;
