import type { Cents } from '@cropprice/core/amounts';

export type Interval = readonly [start: number, end: number];
export type Scale = (value: number) => number;

export function linearScale([start, end]: Interval, [from, to]: Interval): Scale {
  const ratio = (to - from) / (end - start);
  return (value) => from + (value - start) * ratio;
}

export const clamp = (value: number, low: number, high: number): number =>
  Math.min(Math.max(value, low), high);

/** A flat line stands in the middle of this many cents. */
const LEAST_PRICE_SPAN = 200;
/** How far the axis stretches for a level: this many times the prices' span, or this share of them. */
const LEVEL_REACH = { spans: 1.5, share: 0.025 };

/** Holds every price, and the levels that are near enough not to flatten the line. */
export function priceDomain(prices: readonly Cents[], levels: readonly Cents[]): Interval {
  const [lowest, highest] = [Math.min(...prices), Math.max(...prices)];
  const reach = Math.max((highest - lowest) * LEVEL_REACH.spans, highest * LEVEL_REACH.share);
  const near = levels.filter((cents) => cents >= lowest - reach && cents <= highest + reach);
  const [low, high] = [Math.min(lowest, ...near), Math.max(highest, ...near)];
  const margin = Math.max(0, LEAST_PRICE_SPAN - (high - low)) / 2;
  return [low - margin, high + margin];
}

function roundStep(least: number): Cents {
  const power = 10 ** Math.floor(Math.log10(Math.max(least, 1)));
  // 0,25 is the exchange's tick and 25 is round, but steps of 2,50 are hard to read.
  const factors = power === 10 || power >= 1000 ? [1, 2, 2.5, 5] : [1, 2, 5];
  return power * (factors.find((factor) => factor * power >= least) ?? 10);
}

/** The multiples of the smallest round step that cuts the domain into at most `count` parts. */
export function priceTicks([low, high]: Interval, count: number): Cents[] {
  const step = roundStep((high - low) / count);
  const ticks: Cents[] = [];
  for (let index = Math.ceil(low / step); index * step <= high; index++) {
    ticks.push(index * step || 0);
  }
  return ticks;
}

/** Moves sorted positions apart until they are `gap` from each other, within the bounds. */
export function spreadApart(positions: readonly number[], gap: number, [min, max]: Interval) {
  let floor = min;
  const pushedDown = positions.map((position) => {
    const placed = Math.max(position, floor);
    floor = placed + gap;
    return placed;
  });
  return pushedDown.map((position, index) =>
    Math.min(position, max - (positions.length - 1 - index) * gap),
  );
}
