// A buyer's bid, from a form, a request or a sheet's row to the values that are stored.
import * as z from 'zod';
import { type Cents, roundHalfUp, toCents } from '../amounts';
import { type Campaign, campaignOfDelivery, campaignStart } from '../campaign';
import { type CropType, type Grade, gradesOf } from '../crop-types';
import { type Month, monthOf } from '../dates';
import {
  campaignField,
  cropTypeField,
  gradeField,
  idField,
  MAX_PRICE_EUR_T,
  monthField,
  nameField,
  numberField,
  priceField,
} from '../fields';
import { problem, type ProblemCode } from '../problems/index';
import { expiryField, expiryInstant, isPastMonth } from './expiry';
import { allInCents, DEFAULT_INCREMENT_EUR_T, incrementCount } from './pricing';
import { type Bid, type DeliveryTerms, termsField } from './schemas';

const MAX_INCREMENT_EUR_T = 10;

export const incrementField = numberField
  .min(0, problem('increment_range'))
  .max(MAX_INCREMENT_EUR_T, problem('increment_range'));

export const bidFields = z.object({
  cropType: cropTypeField,
  deliveryMonth: monthField,
  site: nameField,
  priceEurT: priceField,
  transportDeductionEurT: priceField.nullish(),
  expiresAt: expiryField,
  /** By default, the harvest that the delivery month draws on. */
  campaign: campaignField.optional(),
  grade: gradeField.optional(),
  terms: termsField.optional(),
  /** `priceEurT` leaves out the storage increments, which are then added. */
  baseJuillet: z.boolean().optional(),
  incrementEurT: incrementField.nullish(),
});
export type BidFields = z.output<typeof bidFields>;
export const bidInput = bidFields.extend({ id: idField.optional() });
export type BidInput = z.input<typeof bidInput>;
export const bidChanges = bidFields.partial();

/** All that a buyer says in a bid, as it is stored. */
export interface BidValues {
  cropType: CropType;
  campaign: Campaign;
  grade: Grade;
  deliveryMonth: Month;
  site: string;
  terms: DeliveryTerms;
  priceCents: Cents;
  deductionCents: Cents | null;
  basePriceCents: Cents | null;
  /** Thousandths of a euro per half-month. */
  incrementMills: number | null;
  expiresAt: Date;
}

export interface BidFault<Path extends string = keyof BidFields> {
  path: Path;
  message: ProblemCode;
}

/** Fills in the defaults and converts a base juillet price. Check the result with `bidFaults`. */
export function toBidValues(fields: BidFields): BidValues {
  const { cropType, deliveryMonth, site, transportDeductionEurT: deduction = null } = fields;
  const campaign = fields.campaign ?? campaignOfDelivery(cropType, deliveryMonth);
  const given = toCents(fields.priceEurT);
  const incrementMills = fields.baseJuillet
    ? roundHalfUp((fields.incrementEurT ?? DEFAULT_INCREMENT_EUR_T) * 1000)
    : null;
  return {
    cropType,
    campaign,
    grade: fields.grade ?? 'standard',
    deliveryMonth,
    site,
    terms: fields.terms ?? 'depart',
    priceCents: allInCents(given, incrementMills ?? 0, incrementCount(campaign, deliveryMonth)),
    deductionCents: deduction === null ? null : toCents(deduction),
    basePriceCents: incrementMills === null ? null : given,
    incrementMills,
    expiresAt: expiryInstant(fields.expiresAt),
  };
}

type Checked =
  | 'cropType'
  | 'grade'
  | 'campaign'
  | 'deliveryMonth'
  | 'priceCents'
  | 'deductionCents'
  | 'expiresAt';

/** The rules that span fields or depend on the date, each fault named by its input field. */
export function bidFaults(bid: Pick<BidValues, Checked>, now: Date): BidFault[] {
  const rules: [broken: boolean, path: keyof BidFields, message: ProblemCode][] = [
    [!gradesOf(bid.cropType).includes(bid.grade), 'grade', 'grade_mismatch'],
    [bid.priceCents > toCents(MAX_PRICE_EUR_T), 'priceEurT', 'price_range'],
    [(bid.deductionCents ?? 0) > bid.priceCents, 'transportDeductionEurT', 'deduction_above_price'],
    [isPastMonth(bid.deliveryMonth, now), 'deliveryMonth', 'delivery_month_past'],
    [
      bid.deliveryMonth < monthOf(campaignStart(bid.campaign)),
      'deliveryMonth',
      'delivery_before_campaign',
    ],
    [bid.expiresAt <= now, 'expiresAt', 'expiry_past'],
  ];
  return rules.filter(([broken]) => broken).map(([, path, message]) => ({ path, message }));
}

/**
 * The fields that give this bid again, for an edit to start from. A default campaign is left out,
 * so that it follows a change of month.
 */
export function toBidFields(bid: Bid): BidFields {
  const { cropType, deliveryMonth, campaign } = bid;
  return {
    cropType,
    deliveryMonth,
    site: bid.site,
    priceEurT: bid.basePriceEurT ?? bid.priceEurT,
    transportDeductionEurT: bid.transportDeductionEurT,
    expiresAt: bid.expiresAt,
    campaign: campaign === campaignOfDelivery(cropType, deliveryMonth) ? undefined : campaign,
    grade: bid.grade,
    terms: bid.terms,
    baseJuillet: bid.basePriceEurT !== null,
    incrementEurT: bid.incrementEurT,
  };
}
