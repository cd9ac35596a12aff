// Days and months are text in Paris's calendar, so no device's time zone can shift them.

/** `YYYY-MM-DD` */
export type Day = string;
/** `YYYY-MM` */
export type Month = string;
export type Clock = () => Date;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Days since 1 January 1970. */
export const dayNumber = (day: Day): number => Date.parse(`${day}T00:00:00Z`) / DAY_MS;
export const dayFromNumber = (days: number): Day =>
  new Date(days * DAY_MS).toISOString().slice(0, 10);

export const addDays = (day: Day, days: number): Day => dayFromNumber(dayNumber(day) + days);
export const daysBetween = (from: Day, to: Day): number => dayNumber(to) - dayNumber(from);

/** 0 is Sunday. */
export const weekday = (day: Day): number => new Date(dayNumber(day) * DAY_MS).getUTCDay();

export function isDay(text: string): boolean {
  if (!/^\d{4}-\d\d-\d\d$/.test(text)) return false;
  const days = dayNumber(text);
  return !Number.isNaN(days) && dayFromNumber(days) === text;
}

export const isMonth = (text: string): boolean => /^\d{4}-(0[1-9]|1[0-2])$/.test(text);
export const monthOf = (day: Day): Month => day.slice(0, 7);
export const yearOf = (dayOrMonth: string): number => Number(dayOrMonth.slice(0, 4));
/** 1 is January. */
export const monthNumberOf = (dayOrMonth: string): number => Number(dayOrMonth.slice(5, 7));

/** A month number outside 1-12 carries into the year. */
export const toMonth = (year: number, monthNumber: number): Month =>
  new Date(Date.UTC(year, monthNumber - 1)).toISOString().slice(0, 7);
export const addMonths = (month: Month, months: number): Month =>
  toMonth(yearOf(month), monthNumberOf(month) + months);
export const firstDayOf = (month: Month): Day => `${month}-01`;
export const lastDayOf = (month: Month): Day => addDays(firstDayOf(addMonths(month, 1)), -1);

function clockChange(year: number, monthIndex: number): number {
  const lastOfMonth = new Date(Date.UTC(year, monthIndex, 31, 1));
  return lastOfMonth.getTime() - lastOfMonth.getUTCDay() * DAY_MS;
}

// The European rule since 1996, spelt out because Hermes's time zone support is not dependable.
function parisOffset(time: number): number {
  const year = new Date(time).getUTCFullYear();
  return time >= clockChange(year, 2) && time < clockChange(year, 9) ? 2 * HOUR_MS : HOUR_MS;
}

const parisWallTime = (instant: Date) => instant.getTime() + parisOffset(instant.getTime());

// Lists ask for the day of one same "now" at every row.
let lastAsked = { time: NaN, day: '' };

export function parisDay(instant: Date): Day {
  const time = instant.getTime();
  if (time !== lastAsked.time) {
    lastAsked = { time, day: dayFromNumber(Math.floor(parisWallTime(instant) / DAY_MS)) };
  }
  return lastAsked.day;
}

export const parisMonth = (instant: Date): Month => monthOf(parisDay(instant));
/** Minutes since midnight on a Paris clock. */
export const parisMinutes = (instant: Date): number =>
  Math.floor((parisWallTime(instant) % DAY_MS) / MINUTE_MS);

/** The instant at which a Paris clock shows this day and this many minutes past midnight. */
export function parisInstant(day: Day, minutes = 0): Date {
  const wallTime = dayNumber(day) * DAY_MS + minutes * MINUTE_MS;
  return new Date(wallTime - parisOffset(wallTime - HOUR_MS));
}

export const endOfParisDay = (day: Day): Date =>
  new Date(parisInstant(addDays(day, 1)).getTime() - 1);
