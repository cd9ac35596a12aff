// What the server holds, kept for reading offline. Any of it can be fetched again, so it gives way
// to the queue, and a failed write only means that the next start pulls more.
import type { CollectionName } from '@cropprice/core/sync/collections';
import type { PulledRecord } from '@cropprice/core/sync/protocol';
import {
  bytesOf,
  CURSOR_KEY,
  isKeyOf,
  keyOf,
  type KeyValueStorage,
  readArea,
  readValue,
  type RecordRef,
  refOf,
  succeeds,
} from './storage-format';

interface Copy {
  collection: CollectionName;
  record: PulledRecord;
}

interface StoredCursor {
  cursor: string;
  /** How many records it stands for. With fewer on the device, it is not trusted. */
  copies: number;
}

/** Of a deleted record, only what keeps an older copy from coming back. */
const withoutContent = ({ id, updatedAt, deleted, revision }: PulledRecord) => ({
  id,
  updatedAt,
  deleted,
  revision,
});

export class ServerCopies {
  cursor: string | undefined;
  private readonly copies = new Map<RecordRef, Copy>();
  /** The stored version of each, which is an older one or none when room ran out. */
  private readonly stored = new Map<RecordRef, { key: string; bytes: number }>();
  private storedBytes = 0;
  /** Once a copy is missing from storage, the stored cursor must not move past it. */
  private allStored = true;

  constructor(private readonly storage: KeyValueStorage) {}

  get(ref: RecordRef): PulledRecord | undefined {
    return this.copies.get(ref)?.record;
  }

  /** Reads what this instance has not seen yet, and gives it with every key of the account. */
  async load(): Promise<{ keys: string[]; found: Copy[] }> {
    // The cursor first: it is written last, so all that it covers is then among the keys.
    const saved = await readValue<StoredCursor>(this.storage, CURSOR_KEY);
    const keys = [...(await this.storage.getAllKeys())];
    const known = new Set([...this.stored.values()].map(({ key }) => key));
    const unread = keys.filter((key) => !known.has(key));

    const found: Copy[] = [];
    const outdated: string[] = [];
    for (const entry of await readArea<PulledRecord>(this.storage, 'copy', unread)) {
      const { key, collection, value: record } = entry;
      if (this.hold({ collection, record })) {
        found.push({ collection, record });
        outdated.push(...this.noteStored(refOf(collection, record.id), entry));
      } else if (this.allStored) outdated.push(key);
    }
    if (outdated.length > 0) await succeeds(this.storage.multiRemove(outdated));
    if (saved && this.copies.size >= saved.copies) this.cursor ??= saved.cursor;
    return { keys, found };
  }

  /** Takes in a reply, storing as much of it as keeps the copies within `maxBytes`. */
  async keep(pulled: Copy[], cursor: string, maxBytes: number): Promise<void> {
    let bytesAfter = this.storedBytes;
    const writes = [];
    for (const { collection, record: whole } of pulled) {
      const record = whole.deleted ? withoutContent(whole) : whole;
      if (!this.hold({ collection, record })) continue;
      const ref = refOf(collection, record.id);
      const [key, text] = [keyOf('copy', ref, record.revision), JSON.stringify(record)];
      const bytes = bytesOf(key, text);
      const growth = bytes - (this.stored.get(ref)?.bytes ?? 0);
      if (growth > 0 && bytesAfter + growth > maxBytes) this.allStored = false;
      else {
        bytesAfter += growth;
        writes.push({ ref, key, text, bytes });
      }
    }

    if (writes.length > 0) {
      if (await succeeds(this.storage.multiSet(writes.map(({ key, text }) => [key, text])))) {
        const outdated = writes.flatMap((write) => this.noteStored(write.ref, write));
        if (outdated.length > 0) await succeeds(this.storage.multiRemove(outdated));
      } else this.allStored = false;
    }
    if (this.allStored && cursor !== this.cursor) {
      const saved: StoredCursor = { cursor, copies: this.copies.size };
      await succeeds(this.storage.multiSet([[CURSOR_KEY, JSON.stringify(saved)]]));
    }
    this.cursor = cursor;
  }

  /** Frees about this much storage, from the largest copies, which stay in memory. */
  async evict(bytes: number): Promise<void> {
    const largestFirst = [...this.stored].sort(([, a], [, b]) => b.bytes - a.bytes);
    const keys = [CURSOR_KEY];
    const target = this.storedBytes - bytes;
    for (const [ref, entry] of largestFirst) {
      if (this.storedBytes <= target) break;
      keys.push(entry.key);
      this.stored.delete(ref);
      this.storedBytes -= entry.bytes;
    }
    this.allStored = false;
    await this.storage.multiRemove(keys);
  }

  /** Forgets every copy and the cursor, and gives what was held. */
  async clear(): Promise<Copy[]> {
    const keys = (await this.storage.getAllKeys()).filter((key) => isKeyOf('copy', key));
    await this.storage.multiRemove([...keys, CURSOR_KEY]);
    const dropped = [...this.copies.values()];
    this.copies.clear();
    this.stored.clear();
    this.storedBytes = 0;
    this.allStored = true;
    this.cursor = undefined;
    return dropped;
  }

  /** False when the copy is no later than the one held. */
  private hold(copy: Copy): boolean {
    const ref = refOf(copy.collection, copy.record.id);
    if (copy.record.revision <= (this.get(ref)?.revision ?? 0)) return false;
    this.copies.set(ref, copy);
    return true;
  }

  /** Gives the key of the version that this one replaces, if any. */
  private noteStored(ref: RecordRef, { key, bytes }: { key: string; bytes: number }): string[] {
    const replaced = this.stored.get(ref);
    this.stored.set(ref, { key, bytes });
    this.storedBytes += bytes - (replaced?.bytes ?? 0);
    return replaced ? [replaced.key] : [];
  }
}
