// Negotiated quotes: prices that a farmer was given by phone, kept as private bids.
import * as z from 'zod';
import { toCents, toEuros, toKilograms, toTonnes } from '../amounts';
import { harvestMonth } from '../campaign';
import { addDays, type Day, type Month, parisDay, parisMonth } from '../dates';
import type { Crop } from '../farm/schemas';
import {
  campaignField,
  cropTypeField,
  dayField,
  gradeField,
  idField,
  instantField,
  MAX_NAME_LENGTH,
  monthField,
  nameField,
  priceField,
  textField,
  tonnesField,
} from '../fields';
import { problem } from '../problems/index';
import { syncedEdit } from '../sync/record';
import { bidStatusAt, expiryField, expiryInstant, isPastMonth } from './expiry';
import { type BidFault, bidFaults } from './input';
import { netPriceEurT } from './pricing';
import type { ListedBid } from './schemas';

export const QUOTE_VALIDITY_DAYS = 7;

/**
 * The record that the phone keeps and syncs. No rule here depends on the date, since a quote may
 * reach the server long after it was written.
 */
export const quoteRecord = syncedEdit.extend({
  buyerName: nameField,
  /** Set when the name was picked from the directory. The buyer is never told. */
  buyerId: idField.nullable(),
  cropType: cropTypeField,
  campaign: campaignField,
  grade: gradeField,
  priceEurT: priceField,
  transportDeductionEurT: priceField,
  date: dayField,
  tonnes: tonnesField,
  deliveryMonth: monthField,
  site: textField(MAX_NAME_LENGTH),
  expiresAt: instantField,
  /** Closed once sold. Expiry is judged on reading. */
  status: z.enum(['open', 'closed']),
  createdAt: instantField,
});
export const quoteEdit = quoteRecord.refine(
  (quote) => quote.transportDeductionEurT <= quote.priceEurT,
  {
    path: ['transportDeductionEurT'],
    ...problem('deduction_above_price'),
  },
);
export type NegotiatedQuote = z.output<typeof quoteRecord>;

/** What the farmer types. */
export const quoteFields = z.object({
  buyerName: nameField,
  buyerId: idField.nullish(),
  priceEurT: priceField,
  transportDeductionEurT: priceField.nullish(),
  date: dayField,
  tonnes: tonnesField,
  deliveryMonth: monthField.optional(),
  site: textField(MAX_NAME_LENGTH).optional(),
  expiresAt: expiryField.optional(),
});
export type QuoteFields = z.output<typeof quoteFields>;
export const quoteInput = quoteFields.extend({ id: idField.optional(), cropId: idField });
export type QuoteInput = z.input<typeof quoteInput>;

export type CropKind = Pick<Crop, 'cropType' | 'campaign' | 'grade'>;

/** This month, or the harvest month if that is later. */
export function defaultDeliveryMonth({ cropType, campaign }: CropKind, now: Date): Month {
  const harvest = harvestMonth(cropType, campaign);
  return isPastMonth(harvest, now) ? parisMonth(now) : harvest;
}

export const defaultLastValidDay = (now: Date): Day => addDays(parisDay(now), QUOTE_VALIDITY_DAYS);

/** A new quote for this crop, with the defaults filled in. Check it with `quoteFaults`. */
export function newQuote(
  id: string,
  crop: CropKind,
  fields: QuoteFields,
  now: Date,
): NegotiatedQuote {
  return {
    id,
    buyerName: fields.buyerName,
    buyerId: fields.buyerId ?? null,
    cropType: crop.cropType,
    campaign: crop.campaign,
    grade: crop.grade,
    priceEurT: toEuros(toCents(fields.priceEurT)),
    transportDeductionEurT: toEuros(toCents(fields.transportDeductionEurT ?? 0)),
    date: fields.date,
    tonnes: toTonnes(toKilograms(fields.tonnes)),
    deliveryMonth: fields.deliveryMonth ?? defaultDeliveryMonth(crop, now),
    site: fields.site ?? '',
    expiresAt: expiryInstant(fields.expiresAt ?? defaultLastValidDay(now)).toISOString(),
    status: 'open',
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
    deleted: false,
  };
}

export const editedQuote = (
  quote: NegotiatedQuote,
  fields: QuoteFields,
  now: Date,
): NegotiatedQuote => ({
  ...newQuote(quote.id, quote, fields, now),
  status: quote.status,
  createdAt: quote.createdAt,
});

/** The same price, given again today: open for another week, in a month that has not passed. */
export function renewedQuote(quote: NegotiatedQuote, now: Date): NegotiatedQuote {
  const deliveryMonth = isPastMonth(quote.deliveryMonth, now) ? undefined : quote.deliveryMonth;
  const fields = { ...quote, date: parisDay(now), deliveryMonth, expiresAt: undefined };
  return { ...editedQuote(quote, fields, now), status: 'open' };
}

/** The rules that hold when a quote is typed: a bid's own, and no date in the future. */
export function quoteFaults(quote: NegotiatedQuote, now: Date): BidFault<string>[] {
  const asBid = {
    ...quote,
    priceCents: toCents(quote.priceEurT),
    deductionCents: toCents(quote.transportDeductionEurT),
    expiresAt: new Date(quote.expiresAt),
  };
  const faults: BidFault<string>[] = bidFaults(asBid, now);
  if (quote.date > parisDay(now)) faults.push({ path: 'date', message: 'quote_date_future' });
  return faults;
}

export const quoteAsBid = (quote: NegotiatedQuote, farmerId: string, now: Date): ListedBid => ({
  id: quote.id,
  buyerId: quote.buyerId,
  ownerFarmerId: farmerId,
  cropType: quote.cropType,
  campaign: quote.campaign,
  grade: quote.grade,
  deliveryMonth: quote.deliveryMonth,
  site: quote.site,
  terms: 'depart',
  priceEurT: quote.priceEurT,
  transportDeductionEurT: quote.transportDeductionEurT,
  netPriceEurT: netPriceEurT(quote.priceEurT, quote.transportDeductionEurT),
  basePriceEurT: null,
  incrementEurT: null,
  previousPriceEurT: null,
  pricedAt: quote.updatedAt,
  createdAt: quote.createdAt,
  expiresAt: quote.expiresAt,
  status: bidStatusAt(quote, now),
  buyerName: quote.buyerName,
  buyerRegion: null,
  buyerVerified: false,
  followed: false,
  ownTransport: false,
  publishedDeductionEurT: quote.transportDeductionEurT,
  checkPrice: false,
  date: quote.date,
  tonnes: quote.tonnes,
});
