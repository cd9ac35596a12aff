import * as z from 'zod';
import { toCents } from '../amounts';
import {
  cropTypeField,
  currencyField,
  dayField,
  instantField,
  monthField,
  nameField,
  priceField,
  requiredOr,
} from '../fields';
import { marketField } from '../market/schemas';
import { quoteKinds } from '../market/series';
import { problem } from '../problems/index';
import { priceGrades } from './series';

export const MAX_QUOTES_PER_REQUEST = 20_000;
/** A report counts every held price, and lists this many. */
export const MAX_LISTED_SPIKES = 100;

export const quoteInput = z
  .object({
    id: z.string().optional().describe('Ignored: a quote is keyed by its series, kind and time'),
    market: marketField,
    cropType: cropTypeField,
    maturity: monthField.nullish().describe('For futures. Without it, the front month'),
    region: nameField.nullish().describe('For a physical price: the place’s name'),
    grade: z.enum(priceGrades, problem('quote_grade_unknown')).nullish(),
    price: priceField.refine((price) => price < 0 || toCents(price) > 0, problem('quote_zero')),
    currency: currencyField.optional(),
    time: z.union([instantField, dayField], requiredOr('not_an_instant')),
    kind: z.enum(quoteKinds, problem('quote_kind_unknown')).optional(),
  })
  .refine(({ market, region }) => market === 'futures' || region, {
    path: ['region'],
    ...problem('required'),
  })
  .refine(({ market, maturity }) => market === 'futures' || !maturity, {
    path: ['maturity'],
    ...problem('quote_physical_maturity'),
  });
export type QuoteInput = z.infer<typeof quoteInput>;

export const quotesInput = z.object({
  quotes: z
    .array(quoteInput, requiredOr('invalid'))
    .max(MAX_QUOTES_PER_REQUEST, problem('quotes_too_many')),
});

const seriesNameSchema = z.object({
  market: marketField,
  cropType: cropTypeField,
  name: z.string(),
});

export const seriesSchema = seriesNameSchema.extend({ grade: z.enum(priceGrades).nullable() });

export const heldQuoteSchema = seriesNameSchema.extend({
  id: z.string(),
  kind: z.enum(quoteKinds),
  day: z.string(),
  time: z.string(),
  price: z.number(),
  previousPrice: z.number().nullable(),
  nextPrice: z.number().nullable(),
});
export type HeldQuote = z.infer<typeof heldQuoteSchema>;

export const storeReportSchema = z.object({
  added: z.number(),
  corrected: z.number(),
  unchanged: z.number(),
  leftOut: z.number(),
  heldBack: z.number(),
  leftOutReasons: z.array(
    z.object({ reason: z.string(), count: z.number(), firstLine: z.number() }),
  ),
  spikes: z.array(heldQuoteSchema),
  series: z.array(
    seriesSchema.extend({
      isNew: z.boolean(),
      count: z.number(),
      firstDay: z.string(),
      lastDay: z.string(),
      low: z.number(),
      high: z.number(),
    }),
  ),
});
export type StoreReport = z.infer<typeof storeReportSchema>;
export type LeftOut = StoreReport['leftOutReasons'][number];
