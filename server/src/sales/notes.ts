import { type Note, noteEdit } from '@cropprice/core/sales/schemas';
import type { EditOf } from '@cropprice/core/sync/collections';
import { and, eq, inArray } from 'drizzle-orm';
import type { Collection } from '../sync/collection';
import { incomingValues } from '../sync/upsert';
import { screenByCrop } from './known-crops';
import { type NoteRow, notes } from './tables';

export const toNote = ({ farmerId, updatedAt, ...note }: NoteRow): Note => ({
  ...note,
  updatedAt: updatedAt.toISOString(),
});

export const noteCollection: Collection<EditOf<'notes'>, Note> = {
  name: 'notes',
  editSchema: noteEdit,
  async read(db, farmerId, ids) {
    const own = and(eq(notes.farmerId, farmerId), inArray(notes.id, ids));
    return (await db.select().from(notes).where(own)).map(toNote);
  },
  async store(tx, _context, farmerId, edits) {
    const { accepted, refusals } = await screenByCrop(tx, farmerId, edits);
    if (accepted.length === 0) return refusals;
    await tx
      .insert(notes)
      .values(accepted.map((note) => ({ ...note, farmerId, updatedAt: new Date(note.updatedAt) })))
      .onConflictDoUpdate({
        target: [notes.farmerId, notes.id],
        set: incomingValues('cropId', 'saleId', 'text', 'updatedAt', 'deleted'),
      });
    return refusals;
  },
};
