// The shape of a line: its extremes, its gaps, and fewer points that draw the same picture.
import type { Cents } from '../amounts';
import { DAY_MS } from '../dates';

interface Point {
  time: number;
  cents: Cents;
}

/** The earliest point at each extreme, or null without points. */
export function extremesOf<P extends Point>(points: readonly P[]): { high: P; low: P } | null {
  const [first] = points;
  if (!first) return null;
  let high = first;
  let low = first;
  for (const point of points) {
    if (point.cents > high.cents) high = point;
    if (point.cents < low.cents) low = point;
  }
  return { high, low };
}

/** At most `limit` points (4 or more): the two ends, and the high and low of each stretch between. */
export function thin<P extends Point>(points: readonly P[], limit: number): P[] {
  if (points.length <= Math.max(limit, 4)) return [...points];
  const stretches = Math.max(1, Math.floor(limit / 2) - 1);
  const edge = (stretch: number) => 1 + Math.floor((stretch * (points.length - 2)) / stretches);
  const kept = points.slice(0, 1);
  for (let stretch = 0; stretch < stretches; stretch++) {
    const extremes = extremesOf(points.slice(edge(stretch), edge(stretch + 1)));
    if (!extremes) continue;
    const { high, low } = extremes;
    if (high === low) kept.push(high);
    else kept.push(...(high.time < low.time ? [high, low] : [low, high]));
  }
  return [...kept, ...points.slice(-1)];
}

/** Weekends and Easter are never a gap, and over six weeks always is. */
const GAP_MS = { least: 7 * DAY_MS, most: 45 * DAY_MS };
const GAP_IN_USUAL_STEPS = 3;
const NEIGHBOURING_STEPS = 5;

// Judged on the steps nearby, since a series can be weekly for years and then turn daily.
function isGap(points: readonly Point[], index: number): boolean {
  const stepTo = (i: number) => (points[i]?.time ?? NaN) - (points[i - 1]?.time ?? NaN);
  const step = stepTo(index);
  if (!(step > GAP_MS.least)) return false;
  if (step > GAP_MS.most) return true;
  const nearby = Array.from({ length: 2 * NEIGHBOURING_STEPS + 1 }, (_, offset) =>
    stepTo(index - NEIGHBOURING_STEPS + offset),
  )
    .filter(Number.isFinite)
    .sort((a, b) => a - b);
  return step > GAP_IN_USUAL_STEPS * (nearby[Math.floor((nearby.length - 1) / 2)] ?? step);
}

/** The runs of points to join with a line. Split first and thin after, as thinning widens steps. */
export function splitAtGaps<P extends Point>(points: readonly P[]): P[][] {
  const runs: P[][] = [];
  let start = 0;
  for (let index = 1; index <= points.length; index++) {
    if (index < points.length && !isGap(points, index)) continue;
    runs.push(points.slice(start, index));
    start = index;
  }
  return runs;
}
