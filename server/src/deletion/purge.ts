import { DELETION_DELAY_MS } from '@cropprice/core/accounts/deletion';
import { and, eq, lte } from 'drizzle-orm';
import { hashSecret } from '../access/secrets';
import { profiles, signInCodes, socialTickets } from '../accounts/tables';
import type { Context } from '../context';
import { purgedAccounts } from './tables';

/** Each account goes in a transaction of its own, so that one failure holds up no other. */
export async function purgeDueAccounts(context: Context): Promise<void> {
  const { db, clock, log } = context;
  const isDue = lte(profiles.deletionRequestedAt, new Date(clock().getTime() - DELETION_DELAY_MS));

  const purge = (userId: string) =>
    db.transaction(async (tx) => {
      // Checked again under a lock: the user may be cancelling, or another process purging.
      const [account] = await tx
        .select()
        .from(profiles)
        .where(and(eq(profiles.id, userId), isDue))
        .for('update');
      if (!account) return;
      await context.announce(tx, 'accountPurging', { userId });
      await tx.delete(profiles).where(eq(profiles.id, userId));
      for (const table of [signInCodes, socialTickets])
        await tx.delete(table).where(eq(table.email, account.email));
      await tx
        .insert(purgedAccounts)
        .values({ idHash: hashSecret(userId) })
        .onConflictDoNothing();
      await context.callers.forget(tx, userId);
    });

  for (const { id } of await db.select({ id: profiles.id }).from(profiles).where(isDue)) {
    await purge(id).catch((error: unknown) =>
      log.error({ err: error }, 'An account could not be purged'),
    );
  }
}
