import type { Cents } from '../amounts';
import { DAY_MS } from '../dates';
import type { PricePoint } from './series';

/** A weekly price is dated by its Sunday, and Easter closes the exchange for four days. */
const MAX_FUTURES_AGE_MS = 5 * DAY_MS;

/** `cents` is the basis, and `maturity` the contract that it is measured against. */
export interface BasisPoint extends PricePoint {
  physicalCents: Cents;
  futuresCents: Cents;
}

/**
 * Each physical price less the futures of its day, or of the last session before it. The contract
 * that matches grain delivered at once is the front month, so pass that series.
 */
export function basisOverTime(
  physical: readonly PricePoint[],
  futures: readonly PricePoint[],
): BasisPoint[] {
  let next = 0;
  return physical.flatMap((point) => {
    while ((futures[next]?.time ?? Infinity) <= point.time) next++;
    const match = futures[next - 1];
    if (!match || point.time - match.time > MAX_FUTURES_AGE_MS) return [];
    return {
      ...point,
      cents: point.cents - match.cents,
      kind: match.kind,
      maturity: match.maturity,
      physicalCents: point.cents,
      futuresCents: match.cents,
    };
  });
}
