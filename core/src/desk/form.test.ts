import { expect, test } from 'vitest';
import { bidForm, bidFormValues } from './form';

const now = new Date('2027-01-06T23:30:00Z');
const bid = {
  cropType: 'corn',
  grade: 'standard',
  campaign: '2026/27',
  deliveryMonth: '2027-08',
  site: 'Voves',
  terms: 'rendu',
  priceEurT: 223.63,
  basePriceEurT: 195.5,
  incrementEurT: 1.125,
  transportDeductionEurT: null,
  expiresAt: '2027-01-20T17:00:00.000Z',
  status: 'open',
};

test.each(['fr', 'en'] as const)('a bid saved untouched in %s stays as it was', (language) => {
  expect(bidForm(language, bid).parse(bidFormValues(bid, language, now))).toMatchObject({
    campaign: '2026/27',
    priceEurT: 195.5,
    baseJuillet: true,
    incrementEurT: 1.125,
    transportDeductionEurT: null,
    expiresAt: bid.expiresAt,
  });
});

test('the campaign follows a new month, and a new day replaces the exact expiry', () => {
  const changes = { deliveryMonth: '2027-10', expiresAt: '2027-01-21' };
  const values = { ...bidFormValues(bid, 'fr', now), ...changes };
  expect(bidForm('fr', bid).parse(values)).toMatchObject({ ...changes, campaign: '2027/28' });
});

test('an ended bid starts from this month and a week from today, in Paris', () => {
  const ended = { ...bid, status: 'expired', deliveryMonth: '2026-12' };
  expect(bidFormValues(ended, 'fr', now)).toMatchObject({
    deliveryMonth: '2027-01',
    expiresAt: '2027-01-14',
  });
});
