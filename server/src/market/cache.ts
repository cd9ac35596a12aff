// What was read of a crop's prices is kept in memory until they change, in whichever process.
import { randomUUID } from 'node:crypto';
import type { CropType } from '@cropprice/core/crop-types';
import { MINUTE_MS } from '@cropprice/core/dates';
import { LRUCache } from 'lru-cache';
import type { Context } from '../context';
import { type Db, notify } from '../db/database';

const CHANNEL = 'market_changed';
const MAX_ENTRIES_PER_CROP = 500;
/** Bounds how old a reply can get while the LISTEN connection is down. */
const KEEP_MS = MINUTE_MS;

interface Change {
  id: string;
  cropTypes: CropType[];
}

interface MarketCache {
  shelves: Map<CropType, LRUCache<string, Promise<unknown>>>;
  /** Changes made here and not yet heard back. One that was rolled back lapses by itself. */
  unheard: LRUCache<string, CropType[]>;
}

const caches = new WeakMap<Context, MarketCache>();

export async function openMarketCache(context: Context): Promise<void> {
  const cache: MarketCache = {
    shelves: new Map(),
    unheard: new LRUCache({ ttl: KEEP_MS, ttlAutopurge: true }),
  };
  await context.database.listen(CHANNEL, (payload) => {
    const { id, cropTypes } = JSON.parse(payload) as Change;
    for (const cropType of cropTypes) cache.shelves.delete(cropType);
    cache.unheard.delete(id);
  });
  context.database.onResumed(() => cache.shelves.clear());
  caches.set(context, cache);
}

/** Call last in any transaction that changes prices. It also tells the open apps. */
export async function marketChanged(tx: Db, context: Context, changed: CropType[]): Promise<void> {
  const change: Change = { id: randomUUID(), cropTypes: [...new Set(changed)] };
  const { id, cropTypes } = change;
  if (cropTypes.length === 0) return;
  caches.get(context)?.unheard.set(id, cropTypes);
  await notify(tx, CHANNEL, JSON.stringify(change));
  await context.live.send(tx, { role: 'farmer' }, { topic: 'market', cropTypes });
}

// A notification arrives a moment after its commit, and the writer may read again before then.
function isChanging({ unheard }: MarketCache, cropType: CropType): boolean {
  return unheard.size > 0 && unheard.find((crops) => crops.includes(cropType)) !== undefined;
}

/** `key` must name everything that `read` depends on, other than the crop's prices. */
export function remember<Value>(
  context: Context,
  cropType: CropType,
  key: string,
  read: () => Promise<Value>,
): Promise<Value> {
  const cache = caches.get(context);
  if (!cache || isChanging(cache, cropType)) return read();

  const shelf =
    cache.shelves.get(cropType) ?? new LRUCache({ max: MAX_ENTRIES_PER_CROP, ttl: KEEP_MS });
  cache.shelves.set(cropType, shelf);
  const known = shelf.get(key) as Promise<Value> | undefined;
  if (known) return known;

  // The promise is shelved at once: simultaneous requests share it, and a change during the
  // read throws it away with its shelf.
  const reading = read();
  shelf.set(key, reading);
  reading.catch(() => shelf.delete(key));
  return reading;
}
