// Where each piece of a chart's text goes, so that none overlaps another or leaves the chart.
import type { Cents } from '@cropprice/core/amounts';
import type { ColorName } from '../theme';
import { type Frame, textWidth } from './frame';
import type { ChartContent, Tick } from './model';
import { clamp, priceTicks, spreadApart } from './scales';
import { type TimeTick, timeTicks } from './time-ticks';

const PRICE_TICK_SPACING = 2.4;
const TIME_TICK_SPACING = 3.6;
const SPACE_BETWEEN_LABELS = 6;

export const tagHeight = ({ fontSize }: Frame) => fontSize * 1.5;

export interface Tag {
  cents: Cents;
  color: ColorName;
  y: number;
  /** -1 for a level above the plot, and 1 for one below it. */
  beyond: number;
}

/** The prices flagged on the axis: the last of each tagged line, and the levels. */
export function placeTags(
  { lines, levels = [] }: Pick<ChartContent, 'lines' | 'levels'>,
  frame: Frame,
): Tag[] {
  const lastPrices = lines.flatMap(({ tagged, points, color }) =>
    tagged ? points.slice(-1).map(({ cents }) => ({ cents, color })) : [],
  );
  const flagged = [...lastPrices, ...levels].sort((a, b) => b.cents - a.cents);
  const height = tagHeight(frame);
  const wanted = flagged.map(({ cents }) => frame.y(cents));
  const placed = spreadApart(wanted, height + 1, [height / 2, frame.bottom - height / 2]);
  return flagged.map(({ cents, color }, index) => {
    const y = frame.y(cents);
    return {
      cents,
      color,
      y: placed[index] ?? y,
      beyond: Math.sign(y - clamp(y, 0, frame.bottom)),
    };
  });
}

/** A tick keeps its grid line, and loses its label, under a tag or at the very edge. */
export function placePriceTicks(frame: Frame, tags: readonly Tag[]) {
  const { bottom, fontSize, prices } = frame;
  const covered = (tagHeight(frame) + fontSize) / 2;
  return priceTicks(prices, bottom / (fontSize * PRICE_TICK_SPACING)).map((cents) => {
    const y = frame.y(cents);
    const labelled = y >= fontSize / 2 && tags.every((tag) => Math.abs(tag.y - y) >= covered);
    return { cents, y, labelled };
  });
}

/** The middle of a label centred on `x`, moved inwards if it would pass either edge. */
export function centreWithin(text: string, x: number, right: number, fontSize: number): number {
  const half = textWidth(text, fontSize) / 2;
  return clamp(x, half, right - half);
}

export function placeTimeTicks(
  { ticks, clock = false }: Pick<ChartContent, 'ticks' | 'clock'>,
  { span, x, right, width, fontSize }: Frame,
  labelOf: (tick: TimeTick) => string,
) {
  const wanted: readonly Tick[] =
    ticks ??
    timeTicks(span, right / (fontSize * TIME_TICK_SPACING), clock).map((tick) => ({
      time: tick.time,
      label: labelOf(tick),
    }));
  const placed = wanted.map(({ time, label }) => ({
    label,
    x: centreWithin(label, x(time), width, fontSize),
    half: (textWidth(label, fontSize) + SPACE_BETWEEN_LABELS) / 2,
  }));

  // Every second or third one is kept, as labels at uneven steps misread as uneven time.
  const everyNth = (step: number): typeof placed => {
    const kept = placed.filter((_, index) => index % step === 0);
    const crowded = kept.some((tick, index) => {
      const next = kept[index + 1];
      return next && next.x - tick.x < next.half + tick.half;
    });
    return crowded ? everyNth(step + 1) : kept;
  };
  return everyNth(1);
}
