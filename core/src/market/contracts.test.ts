import { expect, test } from 'vitest';
import { campaignOfContract, frontMaturity, lastTradingDay, listedMaturities } from './contracts';

test.each([
  ['wheat', '2026-05', '2026-05-11'],
  ['wheat', '2015-03', '2015-03-10'],
  ['corn', '2027-06', '2027-06-07'],
  ['rapeseed', '2027-02', '2027-01-29'],
  ['durum', '2027-02', '2027-02-26'],
])('%s %s last trades on %s', (cropType, maturity, day) => {
  expect(lastTradingDay(cropType, maturity)).toBe(day);
});

test.each([
  ['wheat', 12, '2027-03', '2029-12'],
  ['corn', 10, '2027-03', '2029-06'],
  ['rapeseed', 10, '2027-02', '2029-05'],
  ['barley', 0, undefined, undefined],
])('on 6 January 2027 %s lists %i contracts, from %s to %s', (cropType, ...expected) => {
  const listed = listedMaturities(cropType, '2027-01-06');
  expect([listed.length, listed[0], listed.at(-1)]).toEqual(expected);
});

test('a contract is the front month up to and including its last day', () => {
  expect(frontMaturity('rapeseed', '2027-01-29')).toBe('2027-02');
  expect(frontMaturity('rapeseed', '2027-01-30')).toBe('2027-05');
  expect(frontMaturity('rapeseed', '2027-02-01')).toBe('2027-05');
});

test.each([
  ['wheat', ['2027-09', '2027-12', '2028-03', '2028-05']],
  ['corn', ['2027-11', '2028-03', '2028-06', '2028-08']],
  ['rapeseed', ['2027-08', '2027-11', '2028-02', '2028-05']],
])('the contracts of the 2027 harvest of %s', (cropType, expected) => {
  const listed = listedMaturities(cropType, '2027-01-06');
  expect(listed.filter((month) => campaignOfContract(cropType, month) === '2027/28')).toEqual(
    expected,
  );
});
