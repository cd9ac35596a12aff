import { expect, test } from 'vitest';
import { bidBasis } from './basis';

const today = '2027-01-06';
const wheat = (day = today) => ({
  cropType: 'wheat',
  futures: Object.entries({
    '2026-12': 205,
    '2027-03': 210.25,
    '2027-05': 214,
    '2027-09': 190,
  }).map(([series, priceEurT]) => ({ series, priceEurT, day })),
});
const bid = (campaign, deliveryMonth) => ({ campaign, deliveryMonth, priceEurT: 193.1 });

test.each([
  ['2026/27', '2027-01', '2027-03', -17.15],
  ['2026/27', '2027-03', '2027-03', -17.15],
  ['2026/27', '2027-04', '2027-05', -20.9],
  ['2026/27', '2027-06', '2027-05', -20.9],
  ['2027/28', '2027-07', '2027-09', 3.1],
])('a %s bid for %s is measured against %s', (campaign, month, series, basisEurT) => {
  expect(bidBasis(bid(campaign, month), wheat(), today)).toMatchObject({
    futures: { series },
    basisEurT,
  });
});

test('there is no basis against another harvest, an earlier contract or an old price', () => {
  expect(bidBasis(bid('2028/29', '2028-07'), wheat(), today)).toBeNull();
  expect(bidBasis(bid('2027/28', '2028-02'), wheat(), today)).toBeNull();
  expect(bidBasis(bid('2026/27', '2027-01'), wheat('2026-12-01'), today)).toBeNull();
});
