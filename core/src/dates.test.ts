import fc from 'fast-check';
import { expect, test } from 'vitest';
import { campaignOfDelivery, currentCampaign, isCampaign } from './campaign';
import {
  addMonths,
  endOfParisDay,
  isDay,
  lastDayOf,
  parisDay,
  parisInstant,
  parisMinutes,
} from './dates';

const parisClock = new Intl.DateTimeFormat('sv', {
  timeZone: 'Europe/Paris',
  dateStyle: 'short',
  timeStyle: 'short',
});
const instants = fc.date({
  min: new Date('1997-01-01'),
  max: new Date('2037-01-01'),
  noInvalidDate: true,
});
const aroundClockChanges = ['2026-03-29', '2026-10-25', '2027-03-28', '2027-10-31'].flatMap((day) =>
  ['00:59', '01:00'].map((time) => [new Date(`${day}T${time}Z`)]),
);

test('Paris’s day and time agree with the time zone database', () => {
  fc.assert(
    fc.property(instants, (instant) => {
      const [day, hours, minutes] = parisClock.format(instant).split(/[ :]/);
      expect([parisDay(instant), parisMinutes(instant)]).toEqual([
        day,
        hours * 60 + Number(minutes),
      ]);
    }),
    { seed: 1, numRuns: 500, examples: aroundClockChanges },
  );
});

test('a Paris wall time leads back to an instant that shows it', () => {
  fc.assert(
    fc.property(instants, (instant) => {
      const again = parisInstant(parisDay(instant), parisMinutes(instant));
      expect(parisClock.format(again)).toBe(parisClock.format(instant));
    }),
    { seed: 2, numRuns: 500, examples: aroundClockChanges },
  );
});

test('a day ends at Paris’s midnight, also when the clocks change', () => {
  expect(endOfParisDay('2026-10-24').toISOString()).toBe('2026-10-24T21:59:59.999Z');
  expect(endOfParisDay('2026-10-25').toISOString()).toBe('2026-10-25T22:59:59.999Z');
});

test('days and months follow the calendar', () => {
  expect(['2028-02-29', '2026-02-29', '2026-13-01', '1/7/2026'].map(isDay)).toEqual([
    true,
    false,
    false,
    false,
  ]);
  expect(addMonths('2026-11', 3)).toBe('2027-02');
  expect(lastDayOf('2028-02')).toBe('2028-02-29');
});

test('the campaign turns at midnight on 1 July in Paris', () => {
  expect(currentCampaign(new Date('2026-06-30T21:59:00Z'))).toBe('2025/26');
  expect(currentCampaign(new Date('2026-06-30T22:00:00Z'))).toBe('2026/27');
  expect(['2099/00', '2026/28', '26/27'].map(isCampaign)).toEqual([true, false, false]);
});

test('a delivery belongs to the last harvest before it', () => {
  expect(campaignOfDelivery('corn', '2027-08')).toBe('2026/27');
  expect(campaignOfDelivery('corn', '2027-10')).toBe('2027/28');
  expect(campaignOfDelivery('wheat', '2027-08')).toBe('2027/28');
});
