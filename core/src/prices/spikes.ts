import type { Cents } from '../amounts';
import { DAY_MS } from '../dates';

export const SPIKE_PERCENT = 30;
/** After a longer silence, a series' newest price is believed wherever it stands. */
const NEWEST_COMPARED_DAYS = 14;

interface Point {
  time: number;
  priceCents: Cents;
}

export interface Suspect extends Point {
  previous: Point | null;
  nextCents: Cents | null;
  /** True when `previous` is the suspect listed just before this one. */
  followsSuspect: boolean;
}

/** 1 when the price is more than 30% above the other, -1 when as far below, else 0. */
const leap = (price: Cents, from: Cents): number =>
  Math.abs(price - from) * 100 > SPIKE_PERCENT * from ? Math.sign(price - from) : 0;

function isSpike({ time, priceCents, nextCents }: Suspect, before: Point): boolean {
  const direction = leap(priceCents, before.priceCents);
  if (direction === 0) return false;
  return nextCents === null
    ? time - before.time < (NEWEST_COMPARED_DAYS + 0.5) * DAY_MS
    : leap(priceCents, nextCents) === direction;
}

/**
 * Which of a series' points, in time order, are spikes. Points within 30% of their successor can
 * be left out. Each is compared with the last sound price before it, so that a good price between
 * two bad ones is not taken for a spike.
 */
export function judgeSpikes(suspects: Suspect[]): boolean[] {
  let before: Point | null = null;
  let lastWasSpike = false;
  return suspects.map((suspect) => {
    if (!(lastWasSpike && suspect.followsSuspect)) before = suspect.previous;
    lastWasSpike = before !== null && isSpike(suspect, before);
    return lastWasSpike;
  });
}
