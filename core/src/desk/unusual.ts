import { type Cents, roundHalfUp, toEuros } from '../amounts';
import type { BidValues } from '../bids/input';
import type { Unusual } from './schemas';

const MAX_MOVE_PCT = 10;
const MAX_MARKET_GAP_PCT = 30;

function beyond(limitPct: number, price: Cents, reference: Cents | null) {
  if (!reference || Math.abs(price - reference) * 100 <= limitPct * reference) return null;
  const gapPct = roundHalfUp(((price - reference) * 100) / reference);
  return { referenceEurT: toEuros(reference), gapPct };
}

/**
 * Why a price in a sheet looks like a slip of the keyboard, if it does. A price that stays as it
 * was is not questioned again, and organic grain has no market reference.
 */
export function findUnusual(
  { priceCents, grade }: Pick<BidValues, 'priceCents' | 'grade'>,
  lastPrice: Cents | null,
  marketPrice: Cents | null,
): Unusual | null {
  if (priceCents === lastPrice) return null;
  const move = beyond(MAX_MOVE_PCT, priceCents, lastPrice);
  if (move) return { against: 'lastPrice', ...move };
  const gap = grade === 'organic' ? null : beyond(MAX_MARKET_GAP_PCT, priceCents, marketPrice);
  return gap && { against: 'market', ...gap };
}
