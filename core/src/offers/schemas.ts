import * as z from 'zod';
import { termsField } from '../bids/schemas';
import {
  cropTypeField,
  dayField,
  gradeField,
  idField,
  pageQuery,
  priceField,
  requiredOr,
  requiredTextField,
  textField,
  tonnesField,
} from '../fields';

export const MAX_OFFER_TEXT_LENGTH = 1000;
/** For one crop. */
export const MAX_PENDING_OFFERS = 100;

const offerStatuses = ['pending', 'accepted', 'rejected', 'expired', 'withdrawn'] as const;
export type OfferStatus = (typeof offerStatuses)[number];
const statusField = z.enum(offerStatuses, requiredOr('invalid'));

/** Both days are included. */
export const deliveryPeriodField = z.object({ start: dayField, end: dayField });
export type DeliveryPeriod = z.infer<typeof deliveryPeriodField>;

/** An id is null once the bid, buyer, farmer or crop that it named has been deleted. */
export const offerSchema = z.object({
  id: z.string(),
  bidId: z.string().nullable(),
  buyerId: z.string().nullable(),
  buyerName: z.string(),
  farmerId: z.string().nullable(),
  farmerName: z.string().nullable(),
  farmerRegion: z.string().nullable(),
  cropId: z.string().nullable(),
  cropType: cropTypeField,
  campaign: z.string(),
  grade: gradeField,
  tonnes: z.number(),
  /** The bid's price when the offer was sent, before the deduction. */
  priceEurT: z.number(),
  /** The buyer's published figure, never the farmer's private cost. */
  transportDeductionEurT: z.number().nullable(),
  deliveryMonth: z.string(),
  deliveryPeriod: z.object({ start: z.string(), end: z.string() }),
  site: z.string(),
  terms: termsField,
  message: z.string(),
  status: statusField,
  reason: z.string().nullable(),
  createdAt: z.string(),
  expiresAt: z.string(),
  decidedAt: z.string().nullable(),
});
export type Offer = z.infer<typeof offerSchema>;

export const messageField = textField(MAX_OFFER_TEXT_LENGTH);

export const offerInput = z.object({
  id: idField.optional(),
  bidId: idField,
  cropId: idField,
  tonnes: tonnesField,
  /** The price that the farmer saw. The offer is refused if the bid no longer has it. */
  priceEurT: priceField,
  /** Likewise the published deduction, when given. */
  transportDeductionEurT: priceField.nullish(),
  message: messageField.nullish(),
  /** By default, the whole of the bid's delivery month. */
  deliveryPeriod: deliveryPeriodField.nullish(),
});
export type OfferInput = z.infer<typeof offerInput>;

export const rejectionInput = z.object({ reason: requiredTextField(MAX_OFFER_TEXT_LENGTH) });
export const optionalReasonInput = z.object({ reason: messageField.nullish() }).nullish();

export const offersQuery = pageQuery.extend({
  cropId: idField.optional(),
  status: statusField.optional(),
});
export type OffersQuery = z.infer<typeof offersQuery>;
