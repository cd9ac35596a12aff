import { expect, test } from 'vitest';
import { addDays, weekday } from '../dates';
import { isTradingDay, lastSessionDay, marketStatus, sessionOf, settlementTime } from './calendar';

function closedWeekdays(year: number) {
  const days = Array.from({ length: 366 }, (_, index) => addDays(`${year}-01-01`, index));
  return days
    .filter((day) => day.startsWith(`${year}`) && weekday(day) % 6 !== 0 && !isTradingDay(day))
    .map((day) => day.slice(5));
}

test.each([
  [2016, ['01-01', '03-25', '03-28', '12-26']],
  [2022, ['04-15', '04-18', '12-26']],
  [2025, ['01-01', '04-18', '04-21', '05-01', '12-25', '12-26']],
  [2049, ['01-01', '04-16', '04-19']],
])('the weekdays on which the exchange closes in %i', (year, closed) => {
  expect(closedWeekdays(year)).toEqual(closed);
});

test.each([
  ['2026-04-10', '08:45', '16:30', '16:30'],
  ['2026-04-13', '08:45', '16:30', '18:15'],
  ['2027-01-06', '09:45', '17:30', '19:15'],
  ['2026-12-24', '09:45', '13:00', '13:00'],
  ['2026-12-31', '09:45', '13:00', '13:00'],
])('%s opens at %s, settles at %s and closes at %s UTC', (day, opens, settles, closes) => {
  const at = (time: string) => new Date(`${day}T${time}Z`);
  expect(sessionOf(day)).toEqual({ opens: at(opens), closes: at(closes) });
  expect(settlementTime(day)).toEqual(at(settles));
});

test.each([
  ['2027-01-06T11:00+01:00', '2027-01-06T11:15+01:00', 'open'],
  ['2027-01-06T11:00+01:00', '2027-01-06T11:16+01:00', 'delayed'],
  ['2027-01-05T20:14+01:00', '2027-01-06T10:44+01:00', 'closed'],
  ['2027-01-05T20:14+01:00', '2027-01-06T10:45+01:00', 'delayed'],
  ['2027-01-06T20:14+01:00', '2027-01-06T20:15+01:00', 'closed'],
  ['2027-01-08T11:00+01:00', '2027-01-10T11:16+01:00', 'closed'],
  ['2027-03-25T11:00+01:00', '2027-03-26T11:16+01:00', 'closed'],
  ['2027-07-14T11:00+02:00', '2027-07-14T11:16+02:00', 'delayed'],
])('a quote of %s read at %s is %s', (quoted, read, status) => {
  expect(marketStatus(new Date(quoted), new Date(read))).toBe(status);
});

test('before the opening, the last session is the previous trading day’s', () => {
  expect(lastSessionDay(new Date('2027-03-30T10:44+02:00'))).toBe('2027-03-25');
  expect(lastSessionDay(new Date('2027-03-30T10:45+02:00'))).toBe('2027-03-30');
});
