import * as z from 'zod';
import { cropTypeField, type numberField, priceField, requiredOr } from '../fields';
import { markets } from '../market/series';
import { problem } from '../problems/index';
import { typedNumber } from '../typed-number';

const monthNumberField = z
  .int(requiredOr('not_a_month_number'))
  .min(1, problem('not_a_month_number'))
  .max(12, problem('not_a_month_number'));

export const simulationFields = z.object({
  cropType: cropTypeField,
  targetPriceEurT: priceField,
  startMonth: monthNumberField,
  endMonth: monthNumberField,
});

/** A blank parameter is an error, where coercion would read it as 0. */
const inQuery = (rule: typeof numberField) =>
  z.string(requiredOr('not_a_number')).pipe(typedNumber(rule, 'en'));

export const simulationQuery = simulationFields.extend({
  targetPriceEurT: inQuery(priceField),
  startMonth: inQuery(monthNumberField),
  endMonth: inQuery(monthNumberField),
});
export type SimulationQuery = z.output<typeof simulationQuery>;

const outcomeSchema = z.object({
  campaign: z.string(),
  /** Null for "no data", as are the day and the contract. */
  highEurT: z.number().nullable(),
  highDay: z.string().nullable(),
  maturity: z.string().nullable(),
  hit: z.boolean(),
});
export type CampaignOutcome = z.infer<typeof outcomeSchema>;

export const simulationSchema = z.object({
  hits: z.number(),
  withoutData: z.number(),
  /** Oldest first. */
  campaigns: z.array(outcomeSchema),
  market: z.enum(markets),
  /** `nearest` for the nearest futures, or the place of a physical price. */
  series: z.string(),
});
export type Simulation = z.infer<typeof simulationSchema>;
