import { expect, test } from 'vitest';
import { findUnusual } from './unusual';

const bid = (priceCents: number) => ({ priceCents, grade: 'standard' as const });

test('a move of more than 10% from the last price is unusual, either way', () => {
  expect(findUnusual(bid(22_000), 20_000, null)).toBeNull();
  expect(findUnusual(bid(22_001), 20_000, null)).toMatchObject({ against: 'lastPrice' });
  expect(findUnusual(bid(2_000), 20_000, 20_000)).toEqual({
    against: 'lastPrice',
    referenceEurT: 200,
    gapPct: -90,
  });
});

test('more than 30% from the market is unusual, except for organic grain', () => {
  expect(findUnusual(bid(26_000), null, 20_000)).toBeNull();
  expect(findUnusual(bid(40_000), null, 20_000)).toMatchObject({ against: 'market', gapPct: 100 });
  expect(findUnusual({ priceCents: 40_000, grade: 'organic' }, null, 20_000)).toBeNull();
});

test('a price that stays as it was is not questioned again', () => {
  expect(findUnusual(bid(40_000), 40_000, 20_000)).toBeNull();
});
