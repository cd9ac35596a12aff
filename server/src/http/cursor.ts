import type { Page } from '@cropprice/core/fields';
import type * as z from 'zod';
import { fromOpaque, toOpaque } from './opaque';
import { Refusal } from './refusal';

export const encodeCursor = toOpaque;

export function decodeCursor<Position>(
  cursor: string | undefined,
  schema: z.ZodType<Position>,
): Position | undefined {
  if (!cursor) return undefined;
  const position = fromOpaque(cursor, schema);
  if (position === undefined) throw new Refusal(400, 'invalid_cursor');
  return position;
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
