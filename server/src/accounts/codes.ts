import { randomInt } from 'node:crypto';
import { CODE_LENGTH, CODE_LIFE_MINUTES } from '@cropprice/core/accounts/schemas';
import { HOUR_MS, MINUTE_MS } from '@cropprice/core/dates';
import { and, eq, gt, sql } from 'drizzle-orm';
import { hashSecret } from '../access/secrets';
import type { Context } from '../context';
import { onlyRow, takeTurn } from '../db/database';
import { Refusal } from '../http/refusal';
import { signInCodes } from './tables';

const TRIES_PER_CODE = 5;
const UNUSED_CODES_PER_HOUR = 6;

const hashCode = (email: string, code: string) => hashSecret(`${email} ${code}`);

const sentTo = (email: string, now: Date, withinMs: number) =>
  and(eq(signInCodes.email, email), gt(signInCodes.createdAt, new Date(now.getTime() - withinMs)));

/** Earlier codes stay valid: on a slow network, the first mail often arrives after a resend. */
export async function sendCode(
  { db, clock }: Context,
  email: string,
  deliver: (code: string) => Promise<void>,
): Promise<void> {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const { id } = await db.transaction(async (tx) => {
    await takeTurn(tx, `sign-in ${email}`);
    const recent = await tx.$count(signInCodes, sentTo(email, clock(), HOUR_MS));
    if (recent >= UNUSED_CODES_PER_HOUR) throw new Refusal(429, 'too_many_codes');
    const row = {
      email,
      hash: hashCode(email, code),
      triesLeft: TRIES_PER_CODE,
      createdAt: clock(),
    };
    return onlyRow(await tx.insert(signInCodes).values(row).returning());
  });
  try {
    await deliver(code);
  } catch (error) {
    // A mail server that is down must not use up the hour's codes.
    await db.delete(signInCodes).where(eq(signInCodes.id, id));
    throw error;
  }
}

/** Refuses unless the code is right. A try counts against every code that is still valid. */
export async function redeemCode({ db, clock }: Context, email: string, code: string) {
  const problem = await db.transaction(async (tx) => {
    await takeTurn(tx, `sign-in ${email}`);
    const valid = await tx
      .update(signInCodes)
      .set({ triesLeft: sql`${signInCodes.triesLeft} - 1` })
      .where(
        and(sentTo(email, clock(), CODE_LIFE_MINUTES * MINUTE_MS), gt(signInCodes.triesLeft, 0)),
      )
      .returning();
    if (valid.length === 0) return 'code_expired';
    if (!valid.some(({ hash }) => hash === hashCode(email, code))) return 'wrong_code';
    await tx.delete(signInCodes).where(eq(signInCodes.email, email));
  });
  if (problem) throw new Refusal(401, problem);
}
