import { randomUUID } from 'node:crypto';
import { type Kilograms, toCents, toEuros, toKilograms, toTonnes } from '@cropprice/core/amounts';
import { isOpenAt } from '@cropprice/core/bids/expiry';
import {
  availableKilograms,
  cropMeetsBid,
  offerExpiry,
  periodFault,
  wholeMonth,
} from '@cropprice/core/offers/rules';
import { MAX_PENDING_OFFERS, type OfferInput } from '@cropprice/core/offers/schemas';
import { and, eq } from 'drizzle-orm';
import { buyers } from '../accounts/tables';
import { quoteCollection } from '../bids/quotes';
import { type BidRow, bids } from '../bids/tables';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { ownedCrops } from '../farm/crops';
import type { CropRow } from '../farm/tables';
import { invalidField, notFound, Refusal } from '../http/refusal';
import { soldKilograms } from '../sales/sold';
import { tellParties } from './news';
import { pendingAt, sentOffers } from './offers';
import { offers } from './tables';

/** Held until the commit, so a buyer who reprices or closes it meanwhile finds the offer. */
async function holdBid(tx: Db, farmerId: string, bidId: string) {
  const [found] = await tx
    .select({ bid: bids, buyerName: buyers.name })
    .from(bids)
    .innerJoin(buyers, eq(buyers.id, bids.buyerId))
    .where(eq(bids.id, bidId))
    .for('share', { of: bids });
  if (found) return found;
  const [ownQuote] = await quoteCollection.read(tx, farmerId, [bidId]);
  throw ownQuote ? new Refusal(409, 'offer_on_quote') : notFound();
}

function checkBid(bid: BidRow, crop: CropRow, seen: OfferInput, now: Date): void {
  if (!isOpenAt(bid, now)) throw new Refusal(409, 'bid_not_open');
  if (!cropMeetsBid(crop, bid)) throw new Refusal(409, 'bid_not_for_crop');
  const deductionMoved =
    seen.transportDeductionEurT !== undefined &&
    toCents(seen.transportDeductionEurT ?? 0) !== (bid.deductionCents ?? 0);
  if (deductionMoved || toCents(seen.priceEurT) !== bid.priceCents) {
    throw new Refusal(409, 'bid_price_moved', { priceEurT: toEuros(bid.priceCents) });
  }
}

async function checkVolume(tx: Db, crop: CropRow, offered: Kilograms, now: Date): Promise<void> {
  const others = await tx
    .select({ kilograms: offers.kilograms })
    .from(offers)
    .where(and(eq(offers.cropId, crop.id), pendingAt(now)));
  const pending = others.reduce((sum, { kilograms }) => sum + kilograms, 0);
  const available = availableKilograms(crop.expectedKg, await soldKilograms(tx, crop), pending);
  if (offered > available) {
    const values = { availableTonnes: toTonnes(available), pendingTonnes: toTonnes(pending) };
    throw new Refusal(409, 'exceeds_unsold_volume', values);
  }
  if (others.length >= MAX_PENDING_OFFERS) {
    throw new Refusal(409, 'too_many_pending_offers', { limit: MAX_PENDING_OFFERS });
  }
}

/** Gives the offer's id. Offers and acceptances of one crop take turns on the crop's row. */
export async function sendOffer(
  tx: Db,
  context: Context,
  farmerId: string,
  input: OfferInput,
): Promise<string> {
  const { id = randomUUID() } = input;
  const crop = await ownedCrops.lock(tx, input.cropId, farmerId);
  if (await sentOffers.find(tx, id, farmerId)) return id;

  const { bid, buyerName } = await holdBid(tx, farmerId, input.bidId);
  const now = context.clock();
  checkBid(bid, crop, input, now);
  const period = input.deliveryPeriod ?? wholeMonth(bid.deliveryMonth);
  const fault = periodFault(period, bid.deliveryMonth, now);
  if (fault) throw invalidField(`deliveryPeriod.${fault.path}`, fault.message);
  const kilograms = toKilograms(input.tonnes);
  await checkVolume(tx, crop, kilograms, now);

  const sent = await tx
    .insert(offers)
    .values({
      id,
      bidId: bid.id,
      buyerId: bid.buyerId,
      buyerName,
      farmerId,
      cropId: crop.id,
      cropType: crop.cropType,
      campaign: crop.campaign,
      grade: crop.grade,
      kilograms,
      priceCents: bid.priceCents,
      deductionCents: bid.deductionCents,
      deliveryStart: period.start,
      deliveryEnd: period.end,
      site: bid.site,
      terms: bid.terms,
      message: input.message ?? '',
      status: 'pending',
      createdAt: now,
      expiresAt: offerExpiry(now, bid.expiresAt, bid.deliveryMonth),
    })
    .onConflictDoNothing()
    .returning();
  if (sent.length === 0) return (await sentOffers.replayed(tx, id, farmerId)).id;
  await tellParties(tx, context, sent);
  return id;
}
