import * as z from 'zod';
import { dayField, numberField, priceField, requiredOr } from '../fields';
import { problem } from '../problems/index';
import { sum, toShare, trancheStatuses, WHOLE_CROP } from './tranches';

export const MAX_TRANCHES = 6;

export const shareField = numberField
  .max(100, problem('share_range'))
  .refine((percent) => toShare(percent) > 0, problem('share_range'));

/** The rules of a strategy, over numbers as a request carries them or as a form's text. */
export const strategyRules = <Typed>(
  price: z.ZodType<number, Typed>,
  share: z.ZodType<number, Typed>,
) =>
  z
    .object({
      targetPriceEurT: price,
      windowStart: dayField,
      windowEnd: dayField,
      /** One for each tranche, in order. */
      sharesPct: z
        .array(share, requiredOr('tranche_count'))
        .min(1, problem('tranche_count'))
        .max(MAX_TRANCHES, problem('tranche_count'))
        .refine((shares) => sum(shares.map(toShare)) === WHOLE_CROP, {
          ...problem('shares_total'),
          when: ({ issues }) => issues.length === 0,
        }),
    })
    .refine(({ windowStart, windowEnd }) => windowStart <= windowEnd, {
      path: ['windowEnd'],
      ...problem('strategy_window_order'),
    });

export const strategyInput = strategyRules(priceField, shareField);
export type StrategyInput = z.infer<typeof strategyInput>;

/** `name` is a buyer for a bid, a maturity or `front` for futures, and a place for a physical price. */
const sourcedPrice = z.object({
  source: z.enum(['bid', 'futures', 'physical']),
  name: z.string(),
  priceEurT: z.number(),
});
export type SourcedPrice = z.infer<typeof sourcedPrice>;

const trancheSchema = z.object({
  id: z.string(),
  strategyId: z.string(),
  order: z.number(),
  sharePct: z.number(),
  tonnes: z.number(),
  triggerPriceEurT: z.number(),
  status: z.enum(trancheStatuses),
  /** The part of `tonnes` that sales have covered since the trigger. */
  soldTonnes: z.number(),
  triggeredAt: z.string().nullable(),
  triggeredBy: sourcedPrice.nullable(),
});
export type Tranche = z.infer<typeof trancheSchema>;

export const strategySchema = z.object({
  id: z.string(),
  cropId: z.string(),
  targetPriceEurT: z.number(),
  windowStart: z.string(),
  windowEnd: z.string(),
  tranches: z.array(trancheSchema),
});
export type Strategy = z.infer<typeof strategySchema>;
