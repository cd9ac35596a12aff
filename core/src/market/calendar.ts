// The trading calendar of Euronext's Paris commodity market.
import { addDays, type Day, MINUTE_MS, parisDay, parisInstant, weekday, yearOf } from '../dates';

const DELAYED_AFTER_MS = 15 * MINUTE_MS;

const at = (hours: number, minutes: number) => hours * 60 + minutes;
const OPENS = at(10, 45);
const SETTLES = at(18, 30);
const EVENING_SESSION = { since: '2026-04-13', closes: at(20, 15) };
const HALF_DAYS = { dates: ['12-24', '12-31'], closes: at(14, 0) };
const FIXED_HOLIDAYS = ['01-01', '05-01', '12-25', '12-26'];

/** Gauss's rule, with the constants of the years 1900 to 2099. */
function easterSunday(year: number): Day {
  const fullMoon = (19 * (year % 19) + 24) % 30;
  const toSunday = (2 * (year % 4) + 4 * (year % 7) + 6 * fullMoon + 5) % 7;
  const aWeekLate = toSunday === 6 && fullMoon >= 28;
  return addDays(`${year}-03-22`, fullMoon + toSunday - (aWeekLate ? 7 : 0));
}

export function isTradingDay(day: Day): boolean {
  const dayOfWeek = weekday(day);
  if (dayOfWeek === 0 || dayOfWeek === 6 || FIXED_HOLIDAYS.includes(day.slice(5))) return false;
  if (dayOfWeek === 5) return addDays(day, 2) !== easterSunday(yearOf(day));
  if (dayOfWeek === 1) return addDays(day, -1) !== easterSunday(yearOf(day));
  return true;
}

export const tradingDayOnOrAfter = (day: Day): Day =>
  isTradingDay(day) ? day : tradingDayOnOrAfter(addDays(day, 1));
export const tradingDayOnOrBefore = (day: Day): Day =>
  isTradingDay(day) ? day : tradingDayOnOrBefore(addDays(day, -1));

const isHalfDay = (day: Day) => HALF_DAYS.dates.includes(day.slice(5));

export interface Session {
  opens: Date;
  closes: Date;
}

/** The hours of a day, supposing that it is a trading day. */
export function sessionOf(day: Day): Session {
  const fullDay = day >= EVENING_SESSION.since ? EVENING_SESSION.closes : SETTLES;
  return {
    opens: parisInstant(day, OPENS),
    closes: parisInstant(day, isHalfDay(day) ? HALF_DAYS.closes : fullDay),
  };
}

/** When the day's settlement price is fixed. Trading can go on after it. */
export const settlementTime = (day: Day): Date =>
  parisInstant(day, isHalfDay(day) ? HALF_DAYS.closes : SETTLES);

export function isTradingTime(now: Date): boolean {
  const today = parisDay(now);
  const { opens, closes } = sessionOf(today);
  return isTradingDay(today) && now >= opens && now < closes;
}

/** The day of the session under way, or else of the last one. */
export function lastSessionDay(now: Date): Day {
  const today = parisDay(now);
  return tradingDayOnOrBefore(now >= sessionOf(today).opens ? today : addDays(today, -1));
}

export type MarketStatus = 'open' | 'delayed' | 'closed';

/** The label of a futures price, judged on its own age and not on when it was fetched. */
export function marketStatus(quoteTime: Date, now: Date): MarketStatus {
  if (!isTradingTime(now)) return 'closed';
  return now.getTime() - quoteTime.getTime() > DELAYED_AFTER_MS ? 'delayed' : 'open';
}
