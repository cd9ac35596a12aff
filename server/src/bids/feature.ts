import { DAY_MS, HOUR_MS } from '@cropprice/core/dates';
import { and, eq, inArray, not } from 'drizzle-orm';
import { announceBuyerChange } from '../accounts/profiles';
import { buyers } from '../accounts/tables';
import type { Context } from '../context';
import type { Feature } from '../feature';
import { bidRoutes } from './bid-routes';
import { openAt } from './bids';
import { buyerRoutes } from './buyer-routes';
import { openBidsCache } from './cache';
import { seedBids } from './demo';
import { bids } from './tables';
import { writeBids } from './write';

/** Reads already pass over lapsed bids. Marking them takes them out of the ranking indexes. */
async function markLapsedBids({ db, clock }: Context): Promise<void> {
  const lapsed = db
    .select({ id: bids.id })
    .from(bids)
    .where(and(eq(bids.status, 'open'), not(openAt(clock()))))
    .for('no key update', { skipLocked: true });
  await db.update(bids).set({ status: 'expired' }).where(inArray(bids.id, lapsed));
}

export const bidsFeature: Feature = {
  async routes(api, context) {
    await openBidsCache(context);
    bidRoutes(api, context);
    buyerRoutes(api, context);
  },
  on: {
    async deletionRequested(tx, { userId }, context) {
      const [buyer] = await tx.select().from(buyers).where(eq(buyers.profileId, userId));
      if (!buyer) return;
      await writeBids(tx, context, buyer.id, { close: 'all' });
      await announceBuyerChange(tx, context);
    },
  },
  jobs: [
    { name: 'mark lapsed bids', everyMs: HOUR_MS / 4, run: markLapsedBids },
    {
      name: 'reprice the demo bids',
      everyMs: DAY_MS,
      run: seedBids,
      waitsFirst: true,
      demoOnly: true,
    },
  ],
  seedDemo: seedBids,
};
