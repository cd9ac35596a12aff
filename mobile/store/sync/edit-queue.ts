// The edits that the server has not stored: the only data that exists nowhere else.
import type { CollectionName } from '@cropprice/core/sync/collections';
import type { RefusalReason } from '@cropprice/core/sync/protocol';
import type { SyncedRecord } from '@cropprice/core/sync/record';
import {
  bytesOf,
  keyOf,
  type KeyValueStorage,
  readArea,
  type RecordRef,
  refOf,
  succeeds,
} from './storage-format';

interface StoredEdit {
  record: SyncedRecord;
  refusal?: RefusalReason;
}

export interface QueuedEdit extends StoredEdit {
  collection: CollectionName;
  key: string;
  bytes: number;
}

const BATCH_EDITS = 200;
const BATCH_BYTES = 256 * 1024;

const refOfEdit = ({ collection, record }: QueuedEdit) => refOf(collection, record.id);
const textOf = ({ record, refusal }: StoredEdit) => JSON.stringify({ record, refusal });

export function toQueuedEdit(
  collection: CollectionName,
  record: SyncedRecord,
  editId: string,
): QueuedEdit {
  const key = keyOf('queue', refOf(collection, record.id), editId);
  return { collection, record, key, bytes: bytesOf(key, textOf({ record })) };
}

export class EditQueue {
  /** The latest edit of each record. */
  private edits = new Map<RecordRef, QueuedEdit>();
  /** Keys of replaced and settled edits, until their removal succeeds. */
  private readonly spent = new Set<string>();

  constructor(private readonly storage: KeyValueStorage) {}

  get(ref: RecordRef): QueuedEdit | undefined {
    return this.edits.get(ref);
  }

  all(): QueuedEdit[] {
    return [...this.edits.values()];
  }

  get size(): number {
    return this.edits.size;
  }

  get bytes(): number {
    return this.all().reduce((total, { bytes }) => total + bytes, 0);
  }

  /** Takes the queue as it is stored, whichever tab wrote it. Gives the edits that came or went. */
  async load(keys: string[]): Promise<QueuedEdit[]> {
    const listed = new Set(keys);
    const held = this.all();
    const heldKeys = new Set(held.map(({ key }) => key));
    const unread = keys.filter((key) => !heldKeys.has(key) && !this.spent.has(key));
    const found = (await readArea<StoredEdit>(this.storage, 'queue', unread)).map(
      ({ value, ...place }) => ({ ...place, ...value }),
    );
    const orderOf = ({ record, key }: QueuedEdit) => `${record.updatedAt} ${key}`;
    const present = [...held.filter(({ key }) => listed.has(key)), ...found];
    this.edits = new Map();
    await this.hold(present.sort((a, b) => (orderOf(a) < orderOf(b) ? -1 : 1)));
    return [...held.filter(({ key }) => !listed.has(key)), ...found];
  }

  /** Rejects, and holds nothing, unless the edits are stored. */
  async add(edits: QueuedEdit[]): Promise<void> {
    try {
      await this.storage.multiSet(edits.map((edit) => [edit.key, textOf(edit)]));
    } catch (error) {
      // Only Android writes all or nothing.
      await succeeds(this.storage.multiRemove(edits.map(({ key }) => key)));
      throw error;
    }
    await this.hold(edits);
  }

  nextBatch(): QueuedEdit[] {
    const batch: QueuedEdit[] = [];
    let bytes = 0;
    for (const edit of this.edits.values()) {
      if (batch.length === BATCH_EDITS || bytes >= BATCH_BYTES) break;
      if (edit.refusal) continue;
      batch.push(edit);
      bytes += edit.bytes;
    }
    return batch;
  }

  /** A later edit of the same record, made while these were on their way, stays queued. */
  async remove(edits: QueuedEdit[]): Promise<void> {
    for (const edit of edits) {
      if (this.isLatest(edit)) this.edits.delete(refOfEdit(edit));
      this.spent.add(edit.key);
    }
    await this.eraseSpent();
  }

  async refuse(edit: QueuedEdit, refusal: RefusalReason): Promise<void> {
    if (!this.isLatest(edit)) return;
    const refused = { ...edit, refusal };
    this.edits.set(refOfEdit(edit), refused);
    // Unwritten, the edit is sent once more after a restart, and gets its reason again.
    await succeeds(this.storage.multiSet([[edit.key, textOf(refused)]]));
  }

  private isLatest(edit: QueuedEdit): boolean {
    return this.edits.get(refOfEdit(edit))?.key === edit.key;
  }

  private async hold(edits: QueuedEdit[]): Promise<void> {
    for (const edit of edits) {
      const replaced = this.edits.get(refOfEdit(edit));
      if (replaced) this.spent.add(replaced.key);
      this.edits.set(refOfEdit(edit), edit);
    }
    await this.eraseSpent();
  }

  private async eraseSpent(): Promise<void> {
    if (this.spent.size === 0) return;
    if (await succeeds(this.storage.multiRemove([...this.spent]))) this.spent.clear();
  }
}
