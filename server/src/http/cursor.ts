import type { Page } from '@cropprice/core/fields';
import type * as z from 'zod';
import { Refusal } from './refusal';

export const encodeCursor = (position: unknown): string =>
  Buffer.from(JSON.stringify(position)).toString('base64url');

export function decodeCursor<Position>(
  cursor: string | undefined,
  schema: z.ZodType<Position>,
): Position | undefined {
  if (!cursor) return undefined;
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new Refusal(400, 'invalid_cursor');
  }
}

/** Cuts rows that were read with a limit of `size + 1`; the extra one says that more follow. */
export function toPage<Row>(
  rows: Row[],
  size: number,
  positionOf: (row: Row) => unknown,
): Page<Row> {
  const items = rows.slice(0, size);
  const last = rows.length > size ? items.at(-1) : undefined;
  return { items, nextCursor: last ? encodeCursor(positionOf(last)) : null };
}
