import { expect, test } from 'vitest';
import { bidStatusAt } from './expiry';
import { bidKey } from './identity';
import { bidFaults, bidInput, toBidFields, toBidValues } from './input';

const now = new Date('2027-01-06T11:00:00Z');
const usual = {
  cropType: 'wheat',
  deliveryMonth: '2027-12',
  site: 'Voves',
  priceEurT: 150,
  expiresAt: '2027-01-31',
};
const values = (fields = {}) => toBidValues(bidInput.parse({ ...usual, ...fields }));

test('a bid is départ, standard and all-in by default, with transport not set', () => {
  expect(values()).toMatchObject({
    terms: 'depart',
    grade: 'standard',
    priceCents: 15_000,
    basePriceCents: null,
    deductionCents: null,
  });
});

test.each([
  ['2027-07', undefined, 15_000],
  ['2027-08', undefined, 15_047],
  ['2027-12', undefined, 15_419],
  ['2028-06', undefined, 15_977],
  ['2027-12', 0.5, 15_450],
  ['2027-12', 0, 15_000],
])('150 base juillet for %s, with an increment of %s', (deliveryMonth, incrementEurT, cents) => {
  expect(values({ deliveryMonth, incrementEurT, baseJuillet: true })).toMatchObject({
    priceCents: cents,
    basePriceCents: 15_000,
  });
});

test.each([
  ['corn', '2027-08', '2026/27'],
  ['corn', '2027-10', '2027/28'],
  ['wheat', '2027-06', '2026/27'],
  ['wheat', '2027-07', '2027/28'],
])('%s for delivery in %s is of campaign %s', (cropType, deliveryMonth, campaign) => {
  expect(values({ cropType, deliveryMonth }).campaign).toBe(campaign);
});

test.each([
  ['2027-01-31', '2027-01-31T22:59:59.999Z'],
  ['2027-07-01', '2027-07-01T21:59:59.999Z'],
  ['2027-01-31T18:00:00+01:00', '2027-01-31T17:00:00.000Z'],
])('an expiry of %s is %s', (expiresAt, instant) => {
  expect(values({ expiresAt }).expiresAt.toISOString()).toBe(instant);
});

test.each([
  [{ transportDeductionEurT: 150.01 }, 'transportDeductionEurT', 'deduction_above_price'],
  [{ deliveryMonth: '2026-12' }, 'deliveryMonth', 'delivery_month_past'],
  [{ campaign: '2028/29' }, 'deliveryMonth', 'delivery_before_campaign'],
  [{ expiresAt: '2027-01-05' }, 'expiresAt', 'expiry_past'],
  [{ priceEurT: 1999, baseJuillet: true }, 'priceEurT', 'price_range'],
])('%o is a fault of %s', (fields, path, message) => {
  expect(bidFaults(values(fields), now)).toEqual([{ path, message }]);
});

test('this month, today’s date and a deduction of the whole price are allowed', () => {
  const fields = { deliveryMonth: '2027-01', expiresAt: '2027-01-06', transportDeductionEurT: 150 };
  expect(bidFaults(values(fields), now)).toEqual([]);
});

test.each(['2027-02-31', '31/01/2027', '2027-01-31T18:00'])('%s is no expiry', (expiresAt) => {
  expect(bidInput.safeParse({ ...usual, expiresAt }).error.issues).toMatchObject([
    { path: ['expiresAt'], message: 'not_an_expiry' },
  ]);
});

test('an edit of the month converts base juillet afresh, and a default campaign follows', () => {
  const stored = { ...values(), ...usual, priceEurT: 154.19, basePriceEurT: 150 };
  expect(toBidValues({ ...toBidFields(stored), deliveryMonth: '2028-08' })).toMatchObject({
    campaign: '2028/29',
    priceCents: 15_047,
  });
  expect(toBidFields({ ...stored, campaign: '2026/27' }).campaign).toBe('2026/27');
});

test('a site’s spelling does not make another bid, and its terms do', () => {
  expect(bidKey(values({ site: 'CHATEAUDUN' }))).toBe(bidKey(values({ site: 'Châteaudun' })));
  expect(bidKey(values({ terms: 'rendu' }))).not.toBe(bidKey(values()));
});

test('a bid lapses when its delivery month ends in Paris', () => {
  const bid = { status: 'open', deliveryMonth: '2027-01', expiresAt: '2027-06-01T00:00:00Z' };
  expect(bidStatusAt(bid, new Date('2027-01-31T22:59:59Z'))).toBe('open');
  expect(bidStatusAt(bid, new Date('2027-01-31T23:00:00Z'))).toBe('expired');
});
