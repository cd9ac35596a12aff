import { type Kilograms, toCents, toEuros, toKilograms, worth } from '../amounts';
import { netCents } from '../bids/pricing';
import type { CropKind } from '../bids/quotes';
import {
  endOfParisDay,
  firstDayOf,
  HOUR_MS,
  lastDayOf,
  type Month,
  monthOf,
  parisDay,
} from '../dates';
import type { ProblemCode } from '../problems/index';
import type { DeliveryPeriod, Offer, OfferStatus } from './schemas';

const OFFER_LIFE_MS = 48 * HOUR_MS;

/** When its bid lapses or 48 hours after it was sent, whichever comes first. */
export function offerExpiry(sentAt: Date, bidExpiresAt: Date, deliveryMonth: Month): Date {
  const monthEnd = endOfParisDay(lastDayOf(deliveryMonth));
  return new Date(Math.min(+sentAt + OFFER_LIFE_MS, +bidExpiresAt, +monthEnd));
}

export const offerStatusAt = (
  { status, expiresAt }: { status: OfferStatus; expiresAt: string | Date },
  now: Date,
): OfferStatus => (status === 'pending' && new Date(expiresAt) <= now ? 'expired' : status);

export const availableKilograms = (
  expected: Kilograms,
  sold: Kilograms,
  pending: Kilograms,
): Kilograms => Math.max(0, expected - sold - pending);

/** Stored grain can meet a later campaign's bid, and any grade can be sold as standard. */
export const cropMeetsBid = (crop: CropKind, bid: CropKind): boolean =>
  crop.cropType === bid.cropType &&
  crop.campaign <= bid.campaign &&
  (bid.grade === 'standard' || bid.grade === crop.grade);

export const wholeMonth = (month: Month): DeliveryPeriod => ({
  start: firstDayOf(month),
  end: lastDayOf(month),
});

export function periodFault(
  { start, end }: DeliveryPeriod,
  deliveryMonth: Month,
  now: Date,
): { path: keyof DeliveryPeriod; message: ProblemCode } | undefined {
  if (monthOf(start) !== deliveryMonth) return { path: 'start', message: 'period_outside_month' };
  if (monthOf(end) !== deliveryMonth) return { path: 'end', message: 'period_outside_month' };
  if (end < start) return { path: 'end', message: 'period_reversed' };
  return end < parisDay(now) ? { path: 'end', message: 'period_past' } : undefined;
}

/** In euros, before and after the published deduction. */
export function offerTotals(offer: Pick<Offer, 'tonnes' | 'priceEurT' | 'transportDeductionEurT'>) {
  const kilograms = toKilograms(offer.tonnes);
  const price = toCents(offer.priceEurT);
  const net = netCents(price, toCents(offer.transportDeductionEurT ?? 0));
  return { totalEur: toEuros(worth(kilograms, price)), netEur: toEuros(worth(kilograms, net)) };
}
