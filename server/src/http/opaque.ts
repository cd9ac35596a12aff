// A value that a client carries and hands back unread, such as a cursor. It is not signed.
import type * as z from 'zod';

export const toOpaque = (value: unknown): string =>
  Buffer.from(JSON.stringify(value)).toString('base64url');

/** Nothing when the text is damaged, or holds something else. */
export function fromOpaque<Value>(text: string, schema: z.ZodType<Value>): Value | undefined {
  try {
    return schema.parse(JSON.parse(Buffer.from(text, 'base64url').toString()));
  } catch {
    return undefined;
  }
}
