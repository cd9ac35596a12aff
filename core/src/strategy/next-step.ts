import { type Kilograms, toKilograms, toTonnes } from '../amounts';
import type { Day } from '../dates';
import type { Strategy, Tranche } from './schemas';
import { sum } from './tranches';

export type NextStep =
  | { kind: 'soldOut' | 'complete' | 'wait' }
  | { kind: 'sellNow'; tonnes: number }
  | { kind: 'sellAt'; tonnes: number; priceEurT: number }
  | { kind: 'windowAhead' | 'windowOver'; day: Day };

/** What the strategy asks of the farmer today. It never asks for more than is left to sell. */
export function nextStep(strategy: Strategy, unsold: Kilograms, today: Day): NextStep {
  const leftOf = (tranches: Tranche[]) => {
    const left = tranches.map(({ tonnes, soldTonnes }) => toKilograms(tonnes - soldTonnes));
    return toTonnes(Math.min(unsold, sum(left)));
  };
  const triggered = strategy.tranches.filter(({ status }) => status === 'triggered');
  const next = strategy.tranches.find(({ status }) => status === 'open');

  if (unsold <= 0) return { kind: 'soldOut' };
  if (triggered.length > 0) return { kind: 'sellNow', tonnes: leftOf(triggered) };
  if (!next) return { kind: 'complete' };
  if (today > strategy.windowEnd) return { kind: 'windowOver', day: strategy.windowEnd };
  if (today < strategy.windowStart) return { kind: 'windowAhead', day: strategy.windowStart };
  if (strategy.waitSignal) return { kind: 'wait' };
  return { kind: 'sellAt', tonnes: leftOf([next]), priceEurT: next.triggerPriceEurT };
}
