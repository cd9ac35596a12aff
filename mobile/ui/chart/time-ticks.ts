import {
  type Day,
  DAY_MS,
  dayFromNumber,
  dayNumber,
  firstDayOf,
  HOUR_MS,
  monthNumberOf,
  parisDay,
  parisInstant,
  toMonth,
  yearOf,
} from '@cropprice/core/dates';
import { timeOfDay } from '@cropprice/core/market/history';
import type { TimeSpan } from './model';

export interface TimeTick {
  time: number;
  day: Day;
  /** The largest unit that starts here, which is what the label says. */
  unit: 'hour' | 'day' | 'month' | 'year';
}

const MONTH_MS = 30.4 * DAY_MS;
const HOUR_STEPS = [0.25, 0.5, 1, 2, 3, 6, 12];
const DAY_STEPS = [1, 2, 7, 14];
const MONTH_STEPS = [1, 2, 3, 4, 6, 12, 24, 60, 120];
const LONGEST_MONTH_STEP = 600;
/** 5 January 1970, so that weekly ticks fall on Mondays. */
const A_MONDAY = 4;

function multiples(step: number, first: number, last: number, origin = 0): number[] {
  const values: number[] = [];
  const start = origin + Math.ceil((first - origin) / step) * step;
  for (let value = start; value <= last; value += step) values.push(value);
  return values;
}

const monthIndex = (day: Day) => yearOf(day) * 12 + monthNumberOf(day) - 1;

function candidates({ from, to }: TimeSpan, leastMs: number, clock: boolean): TimeTick[] {
  const [first, last] = [parisDay(new Date(from)), parisDay(new Date(to))];
  const days = (step: number) =>
    multiples(step, dayNumber(first), dayNumber(last), A_MONDAY).map(dayFromNumber);
  const at = (day: Day, unit: TimeTick['unit']) => ({
    time: clock ? parisInstant(day).getTime() : timeOfDay(day),
    day,
    unit,
  });

  const hourStep = HOUR_STEPS.find((step) => step * HOUR_MS >= leastMs);
  if (clock && hourStep) {
    return days(1).flatMap((day) =>
      multiples(hourStep, 0, 24 - hourStep).map((hour) => ({
        time: parisInstant(day, hour * 60).getTime(),
        day,
        unit: hour === 0 ? 'day' : 'hour',
      })),
    );
  }
  const dayStep = DAY_STEPS.find((step) => step * DAY_MS >= leastMs);
  if (dayStep) return days(dayStep).map((day) => at(day, 'day'));

  const monthStep = MONTH_STEPS.find((step) => step * MONTH_MS >= leastMs) ?? LONGEST_MONTH_STEP;
  return multiples(monthStep, monthIndex(first), monthIndex(last)).map((index) =>
    at(
      firstDayOf(toMonth(Math.floor(index / 12), (index % 12) + 1)),
      index % 12 ? 'month' : 'year',
    ),
  );
}

/** Round moments of Paris's calendar, which cut the span into about `count` parts at most. */
export const timeTicks = (span: TimeSpan, count: number, clock: boolean): TimeTick[] =>
  candidates(span, (span.to - span.from) / count, clock).filter(
    ({ time }) => time >= span.from && time <= span.to,
  );
