import { expect, test } from 'vitest';
import { bidGroups, blockingFilters, monthSummaries } from './filters';
import { arrangeBids, gapToBest, openQuotes, withTransportCosts } from './list';
import { bestBid } from './order';
import { plausibleCeiling, priceMoveEurT, transportNotSet } from './pricing';
import { defaultDeliveryMonth, editedQuote, newQuote, quoteAsBid } from './quotes';

const now = new Date('2027-01-06T11:00:00Z');
const crop = { cropType: 'wheat', campaign: '2026/27', grade: 'standard' };
const typed = { buyerName: 'Martin', priceEurT: 208.5, date: '2027-01-06', tonnes: 30 };
const quote = newQuote('own', crop, typed, now);
const own = quoteAsBid(quote, 'me', now);

const bid = (id, priceEurT, transportDeductionEurT, changes = {}) => ({
  ...quoteAsBid({ ...quote, id, priceEurT, transportDeductionEurT }, 'me', now),
  ownerFarmerId: null,
  buyerId: id,
  site: 'Voves',
  ...changes,
});
const [a, b] = [bid('A', 215, 8), bid('B', 210, 0)];
const order = (sources) =>
  arrangeBids({
    loaded: [b, a],
    moreToLoad: false,
    quotes: [],
    department: '28',
    now,
    ...sources,
  }).map(({ id, netPriceEurT }) => `${id} ${netPriceEurT}`);

test('an unsent quote takes its place among cached bids', () => {
  expect(order({ quotes: [own] })).toEqual(['B 210', 'own 208.5', 'A 207']);
});

test('the phone’s copy of a quote replaces the server’s, and a deleted one leaves', () => {
  const edited = editedQuote(quote, { ...typed, priceEurT: 211 }, now);
  const withLocal = (local) =>
    order({ loaded: [b, own, a], quotes: openQuotes([local], crop, 'me', now) });
  expect(withLocal(edited)).toEqual(['own 211', 'B 210', 'A 207']);
  for (const change of [{ deleted: true }, { status: 'closed' }, { grade: 'organic' }]) {
    expect(withLocal({ ...edited, ...change })).toEqual(['B 210', 'A 207']);
  }
});

test('a transport cost re-sorts at once, and clearing it restores the buyer’s figure', () => {
  const transportCosts = [{ buyerId: 'A', site: 'VOVES', costEurT: 3 }];
  expect(order({ transportCosts })).toEqual(['A 212', 'B 210']);
  const repriced = withTransportCosts([a, b], transportCosts);
  expect(repriced[1]).toBe(b);
  expect(withTransportCosts(repriced, [])).toEqual([a, b]);
});

test('a cached bid leaves the list at its expiry', () => {
  const loaded = [{ ...b, expiresAt: now.toISOString() }, a];
  expect(order({ loaded, now: new Date(now.getTime() - 1) })).toEqual(['B 210', 'A 207']);
  expect(order({ loaded })).toEqual(['A 207']);
});

test('a quote below the loaded pages waits for its place', () => {
  expect(order({ loaded: [b], quotes: [own], moreToLoad: true })).toEqual(['B 210']);
  expect(order({ quotes: [own], moreToLoad: true })).toEqual(['B 210', 'own 208.5', 'A 207']);
});

test('a bid that came on two pages shows once, at its later price', () => {
  expect(order({ loaded: [b, a, bid('B', 200, 0)] })).toEqual(['A 207', 'B 200']);
});

test('the best bid passes over one marked “check this price”', () => {
  const doubtful = bid('C', 300, 0, { checkPrice: true });
  expect(bestBid([doubtful, a, b])).toBe(b);
  expect(bestBid([doubtful])).toBeNull();
});

test('only a recent reference questions a price', () => {
  expect(plausibleCeiling({ cents: 20_025, stale: false })).toBe(26_032);
  expect(plausibleCeiling({ cents: 20_025, stale: true })).toBe(200_000);
  expect(plausibleCeiling(null)).toBe(200_000);
});

test('a rendu bid lacks transport until the buyer or the farmer sets one', () => {
  const rendu = bid('A', 215, null, { terms: 'rendu' });
  const [costed] = withTransportCosts([rendu], [{ buyerId: 'A', site: 'Voves', costEurT: 0 }]);
  expect([rendu, costed, bid('A', 215, null)].map(transportNotSet)).toEqual([true, false, false]);
});

test('gaps and moves are exact to the cent', () => {
  expect(gapToBest(bid('C', 209.9, 0), b, 70.5)).toEqual({ gapEurT: 0.1, gapEur: 7.05 });
  expect(gapToBest(a, b, -10).gapEur).toBe(0);
  expect(priceMoveEurT({ priceEurT: 200.1, previousPriceEurT: 200.3 })).toBe(-0.2);
  expect(priceMoveEurT(a)).toBeNull();
});

test('a quote for a later harvest defaults to the harvest month', () => {
  expect(defaultDeliveryMonth(crop, now)).toBe('2027-01');
  expect(defaultDeliveryMonth({ ...crop, cropType: 'corn', campaign: '2027/28' }, now)).toBe(
    '2027-10',
  );
});

const month = (deliveryMonth, bestNetPriceEurT) => ({ deliveryMonth, count: 1, bestNetPriceEurT });
const buyers = [
  {
    id: 'A',
    region: '45',
    followed: false,
    months: [month('2027-03', 207), month('2027-05', null)],
  },
  { id: 'B', region: '32', followed: true, months: [month('2027-03', 210)] },
];

test('each month shows its best net under the other filters', () => {
  const groups = bidGroups(buyers, [own]);
  expect(monthSummaries(groups)).toEqual([
    month('2027-01', 208.5),
    { ...month('2027-03', 210), count: 2 },
    month('2027-05', null),
  ]);
  expect(monthSummaries(groups, { myRegion: true, deliveryMonth: '2027-01' }, '28')[1]).toEqual(
    month('2027-03', 207),
  );
});

test.each([
  [{ followed: true }, []],
  [{ followed: true, deliveryMonth: '2027-04' }, ['deliveryMonth']],
  [{ followed: true, myRegion: true }, ['followed', 'myRegion']],
  [{ buyerId: 'C', deliveryMonth: '2027-04' }, ['buyerId', 'deliveryMonth']],
])('%o is emptied by %o', (filters, names) => {
  expect(blockingFilters(bidGroups(buyers, []), filters, '28')).toEqual(names);
  expect(blockingFilters([], filters, '28')).toEqual([]);
});
