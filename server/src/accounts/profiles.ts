import type { Profile, profileInput } from '@cropprice/core/accounts/schemas';
import { eq, sql } from 'drizzle-orm';
import type * as z from 'zod';
import type { Context } from '../context';
import { type Db, onlyRow } from '../db/database';
import { Refusal } from '../http/refusal';
import { buyers, profiles } from './tables';

export async function readProfile(db: Db, userId: string): Promise<Profile> {
  const { profiles: row, buyers: buyer } = onlyRow(
    await db
      .select()
      .from(profiles)
      .leftJoin(buyers, eq(buyers.profileId, profiles.id))
      .where(eq(profiles.id, userId)),
  );
  return {
    ...row,
    createdAt: row.createdAt.toISOString(),
    deletionRequestedAt: row.deletionRequestedAt?.toISOString() ?? null,
    buyer,
  };
}

/** The account with this address, created without a role when it is new. */
export async function accountOf(db: Db, email: string, now: Date) {
  return onlyRow(
    await db
      .insert(profiles)
      .values({ email, createdAt: now })
      .onConflictDoUpdate({ target: profiles.email, set: { email } })
      .returning(),
  );
}

export async function updateProfile(
  tx: Db,
  context: Context,
  userId: string,
  changes: Partial<typeof profiles.$inferInsert>,
) {
  const row = onlyRow(
    await tx.update(profiles).set(changes).where(eq(profiles.id, userId)).returning(),
  );
  await context.callers.forget(tx, userId);
  await context.live.send(tx, { userIds: [userId] }, { topic: 'profile' });
  return row;
}

export async function saveProfile(
  tx: Db,
  context: Context,
  userId: string,
  { buyer, ...input }: z.output<typeof profileInput>,
): Promise<void> {
  const stored = onlyRow(
    await tx.select().from(profiles).where(eq(profiles.id, userId)).for('no key update'),
  );
  if (stored.deletionRequestedAt) throw new Refusal(403, 'deletion_pending');
  if (input.role === 'agent' && stored.role !== 'agent') {
    throw new Refusal(403, 'agent_by_operator');
  }
  if (stored.role && stored.role !== input.role) throw new Refusal(409, 'role_fixed');

  const { region } = await updateProfile(tx, context, userId, input);
  if (input.role !== 'buyer' || !buyer) return;
  await tx
    .insert(buyers)
    .values({ ...buyer, region, profileId: userId })
    .onConflictDoUpdate({
      target: buyers.profileId,
      // The operator verified a name: taking another one loses the mark.
      set: {
        ...buyer,
        region,
        verified: sql`${buyers.verified} and ${buyers.name} = ${buyer.name}`,
      },
    });
  await announceBuyerChange(tx, context);
}

/** Buyers' names and marks show in the directory and on every bid. */
export async function announceBuyerChange(tx: Db, { live }: Context): Promise<void> {
  await live.send(tx, { role: 'farmer' }, { topic: 'buyers' });
  await live.send(tx, { role: 'farmer' }, { topic: 'bids' });
}
