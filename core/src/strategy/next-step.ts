import { type Cents, type Kilograms, toCents, toKilograms, toTonnes } from '../amounts';
import { type Day, parisDay } from '../dates';
import type { Strategy, Tranche } from './schemas';
import { sum } from './tranches';
import { earliestCashDateToWait, lowestTargetToWaitFor } from './wait-signal';

export type NextStep =
  | { kind: 'soldOut' | 'complete' }
  | { kind: 'sellNow'; tonnes: number; priceEurT: number; day: Day }
  | { kind: 'sellAt' | 'wait'; tonnes: number; priceEurT: number }
  | { kind: 'windowAhead' | 'windowOver'; day: Day };

interface Situation {
  unsoldKg: Kilograms;
  cashNeedDate: Day | null;
  /** The nearest futures price, or null when there is none to act on. */
  marketCents: Cents | null;
  today: Day;
}

const canWait = (target: Cents, { marketCents, cashNeedDate, today }: Situation) =>
  marketCents !== null &&
  target >= lowestTargetToWaitFor(marketCents) &&
  (cashNeedDate === null || cashNeedDate >= earliestCashDateToWait(today));

/** What the strategy asks of the farmer today. It never asks for more than is left to sell. */
export function nextStep(strategy: Strategy, situation: Situation): NextStep {
  const { unsoldKg, today } = situation;
  const leftOf = (tranches: Tranche[]) => {
    const left = tranches.map(({ tonnes, soldTonnes }) => toKilograms(tonnes - soldTonnes));
    return toTonnes(Math.min(unsoldKg, sum(left)));
  };
  const triggered = strategy.tranches.filter(({ status }) => status === 'triggered');
  const next = strategy.tranches.find(({ status }) => status === 'open');

  if (unsoldKg <= 0) return { kind: 'soldOut' };
  const highest = triggered.at(-1);
  if (highest?.triggeredAt) {
    // A trigger outlasts a fall in price, so the farmer is told how old it is.
    const day = parisDay(new Date(highest.triggeredAt));
    return { kind: 'sellNow', tonnes: leftOf(triggered), priceEurT: highest.triggerPriceEurT, day };
  }
  if (!next) return { kind: 'complete' };
  if (today > strategy.windowEnd) return { kind: 'windowOver', day: strategy.windowEnd };
  if (today < strategy.windowStart) return { kind: 'windowAhead', day: strategy.windowStart };
  const kind = canWait(toCents(strategy.targetPriceEurT), situation) ? 'wait' : 'sellAt';
  return { kind, tonnes: leftOf([next]), priceEurT: next.triggerPriceEurT };
}
