// The app's real sync engine and store, on a storage and a connection that a test controls.
import { randomUUID } from 'node:crypto';
import { configureStore } from '@reduxjs/toolkit';
import { SyncEngine } from '../../mobile/store/sync/engine';
import { selectRecords } from '../../mobile/store/sync/selectors';
import { syncSlice } from '../../mobile/store/sync/slice';

const MEGABYTE = 2 ** 20;
/** The rest of Android's 6 MB belongs to the app's caches. */
const ROOM_BYTES = 4 * MEGABYTE;
const ROW_BYTES = 2 * MEGABYTE;

/** AsyncStorage with Android's limits. Set `failing` to the names of the calls that should fail. */
export function androidStorage(roomBytes = ROOM_BYTES) {
  const values = new Map<string, string>();
  let used = 0;
  // SQLite keeps a key twice, with the account's prefix.
  const sizeOf = (key, value) =>
    value === undefined ? 0 : Buffer.byteLength(value) + 2 * (key.length + 50);
  const check = (call: string) => {
    if (storage.failing.includes(call)) throw new Error('disk I/O error');
  };
  const storage = {
    values,
    failing: [] as string[],
    async getAllKeys() {
      check('getAllKeys');
      return [...values.keys()];
    },
    async multiGet(keys: string[]) {
      check('multiGet');
      if (keys.some((key) => sizeOf(key, values.get(key)) > ROW_BYTES)) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      return keys.map((key) => [key, values.get(key) ?? null] as const);
    },
    async multiSet(pairs: [string, string][]) {
      check('multiSet');
      const growth = pairs.reduce(
        (sum, [key, value]) => sum + sizeOf(key, value) - sizeOf(key, values.get(key)),
        0,
      );
      if (used + growth > roomBytes) throw new Error('database or disk is full');
      used += growth;
      for (const [key, value] of pairs) values.set(key, value);
    },
    async multiRemove(keys: string[]) {
      check('multiRemove');
      for (const key of keys) {
        used -= sizeOf(key, values.get(key));
        values.delete(key);
      }
    },
  };
  return storage;
}

export type Connection = 'up' | 'down' | 'loses replies';

export async function simulatedDevice(
  account,
  { now, skewMs = 0, storage = androidStorage(), connection = 'up' as Connection },
) {
  const store = configureStore({
    reducer: syncSlice.reducer,
    middleware: (defaults) => defaults({ immutableCheck: false, serializableCheck: false }),
  });

  async function transport(request) {
    if (device.connection === 'down') throw new Error('Network Error');
    device.delivered.push(request);
    const { status, body } = await account.attempt('POST', '/sync', request);
    if (status !== 200) throw Object.assign(new Error(body.error.message), body.error);
    const reply = await device.onReply(body);
    if (device.connection === 'loses replies') throw new Error('timeout');
    return reply;
  }

  const device = {
    storage,
    skewMs,
    connection,
    engine: undefined as SyncEngine,
    /** The requests that reached the server. */
    delivered: [],
    /** The retry that waits, if any. Nothing runs it but the test. */
    retry: undefined,
    /** Runs while a reply is on its way, and gives what the device receives. */
    onReply: async (reply) => reply,
    state: store.getState,
    shown: (name = 'sales') =>
      selectRecords(store.getState(), name).toSorted((a, b) => a.id.localeCompare(b.id)),
    /** Syncs, or fails to. */
    settle: () => device.engine.flush().catch(() => undefined),
    async save(drafts) {
      await device.engine.save(drafts);
      await device.settle();
    },
    async restart() {
      device.engine?.close();
      device.engine = new SyncEngine({
        storage,
        transport,
        dispatch: store.dispatch,
        newId: randomUUID,
        clock: () => new Date(now().getTime() + device.skewMs),
        schedule(run, delayMs) {
          device.retry = { run, delayMs };
          return () => (device.retry = undefined);
        },
      });
      await device.engine.resume();
      await device.settle();
    },
  };
  await device.restart();
  return device;
}
