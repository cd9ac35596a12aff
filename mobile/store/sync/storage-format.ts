// One key per version of a record. Nothing is read, changed and written back, so a write costs the
// same however much is stored, and two browser tabs cannot erase each other's work.
import { type CollectionName, collectionNames } from '@cropprice/core/sync/collections';

/** One account's part of AsyncStorage. A failure must reject, never pass for an empty result. */
export interface KeyValueStorage {
  getAllKeys: () => Promise<readonly string[]>;
  multiGet: (keys: string[]) => Promise<readonly (readonly [string, string | null])[]>;
  multiSet: (pairs: [string, string][]) => Promise<void>;
  multiRemove: (keys: string[]) => Promise<void>;
}

const FORMAT = 'sync/1';
export const CURSOR_KEY = `${FORMAT}/cursor`;
export const CLOCK_KEY = `${FORMAT}/clock`;

type Area = 'queue' | 'copy';

/** Names a record across collections. */
export type RecordRef = `${CollectionName}/${string}`;
export const refOf = (collection: CollectionName, id: string): RecordRef => `${collection}/${id}`;

export const keyOf = (area: Area, ref: RecordRef, version: string | number) =>
  `${FORMAT}/${area}/${ref}/${version}`;

const collectionOf = (area: Area, key: string) =>
  collectionNames.find((name) => key.startsWith(`${FORMAT}/${area}/${name}/`));

export const isKeyOf = (area: Area, key: string) => collectionOf(area, key) !== undefined;

/** The account's prefix, and SQLite's own bytes for the row and its index. */
const ROW_OVERHEAD_BYTES = 120;
const utf8 = new TextEncoder();

/** About what a pair takes on Android, which stores the key twice. */
export const bytesOf = (key: string, text: string) =>
  utf8.encode(text).length + 2 * key.length + ROW_OVERHEAD_BYTES;

/** Nothing for a damaged value, which is left where it is and hides no other. */
function parseStored<Value>(text: string | null | undefined): Value | undefined {
  try {
    return text ? (JSON.parse(text) as Value) : undefined;
  } catch {
    return undefined;
  }
}

export async function readValue<Value>(storage: KeyValueStorage, key: string) {
  return parseStored<Value>((await storage.multiGet([key]))[0]?.[1]);
}

/** The values of an area among these keys. */
export async function readArea<Value>(storage: KeyValueStorage, area: Area, keys: string[]) {
  const wanted = keys.filter((key) => isKeyOf(area, key));
  const pairs = wanted.length > 0 ? await storage.multiGet(wanted) : [];
  return pairs.flatMap(([key, text]) => {
    const [collection, value] = [collectionOf(area, key), parseStored<Value>(text)];
    return collection && text && value ? { key, collection, value, bytes: bytesOf(key, text) } : [];
  });
}

/** False when the storage is full or failing, for writes that the device can do without. */
export const succeeds = (write: Promise<void>): Promise<boolean> =>
  write.then(
    () => true,
    () => false,
  );
