import { and, eq, inArray, isNull, ne, or, type SQL } from 'drizzle-orm';
import { buyers } from '../accounts/tables';
import type { Db } from '../db/database';
import { crops } from '../farm/tables';
import type { Listeners } from '../feature';
import { Refusal } from '../http/refusal';
import { retimeOffers } from './expiry';
import { tellParties } from './news';
import { pendingAt } from './offers';
import { offers } from './tables';

async function refuseIfPending(tx: Db, cropId: string, now: Date, only?: SQL): Promise<void> {
  const pending = await tx
    .select({ id: offers.id })
    .from(offers)
    .innerJoin(crops, eq(crops.id, offers.cropId))
    .where(and(eq(crops.id, cropId), pendingAt(now), only));
  if (pending.length > 0) throw new Refusal(409, 'crop_has_pending_offer');
}

const isForOtherGrain = or(
  ne(offers.cropType, crops.cropType),
  ne(offers.campaign, crops.campaign),
  ne(offers.grade, crops.grade),
);

export const offerListeners: Listeners = {
  bidsRetimed: (tx, { bidIds }, context) => retimeOffers(tx, context, bidIds),

  cropDeleting: (tx, { cropId }, { clock }) => refuseIfPending(tx, cropId, clock()),
  // Otherwise an accepted offer of wheat could become a sale of barley.
  cropChanged: (tx, { cropId }, { clock }) => refuseIfPending(tx, cropId, clock(), isForOtherGrain),

  // A buyer's pending offers end as its bids close.
  async deletionRequested(tx, { userId }, context) {
    const now = context.clock();
    const withdrawn = await tx
      .update(offers)
      .set({ status: 'withdrawn', decidedAt: now })
      .where(and(eq(offers.farmerId, userId), pendingAt(now)))
      .returning();
    await tellParties(tx, context, withdrawn);
  },

  // The ids go with the profile. What is left must hold no word by or about the person.
  async accountPurging(tx, { userId }) {
    const sent = eq(offers.farmerId, userId);
    const keptForNobody = or(ne(offers.status, 'accepted'), isNull(offers.buyerId));
    await tx.delete(offers).where(and(sent, keptForNobody));
    await tx.update(offers).set({ message: '', reason: null }).where(sent);

    const desk = tx.select({ id: buyers.id }).from(buyers).where(eq(buyers.profileId, userId));
    const received = inArray(offers.buyerId, desk);
    await tx.delete(offers).where(and(received, isNull(offers.farmerId)));
    await tx.update(offers).set({ reason: null }).where(received);
  },
};
