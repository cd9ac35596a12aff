import { randomUUID } from 'node:crypto';
import { newQuote, renewedQuote } from '@cropprice/core/bids/quotes';
import { DAY_MS } from '@cropprice/core/dates';
import { expect, test } from 'vitest';
import { newHarvest } from '../../test/bids';
import { useTestServer } from '../../test/test-server';

const server = useTestServer();
const typed = { buyerName: 'Martin', priceEurT: 208.5, date: '2027-01-06', tonnes: 30 };
const grower = () => newHarvest(server, { year: 2026 }).grower({}, { grade: 'organic' });
const sync = (farmer, ...negotiatedQuotes) => farmer.post('/sync', { negotiatedQuotes });

test('a quote takes its crop’s campaign and grade, this month, a week and no deduction', async () => {
  const farmer = await grower();
  const quote = await farmer.quote(typed);
  expect(quote).toMatchObject({
    ...typed,
    ownerFarmerId: farmer.id,
    buyerId: null,
    campaign: '2026/27',
    grade: 'organic',
    deliveryMonth: '2027-01',
    expiresAt: '2027-01-13T22:59:59.999Z',
    netPriceEurT: 208.5,
    status: 'open',
  });
  expect(await farmer.list()).toEqual([quote]);
});

test('the route and the offline queue store the same record', async () => {
  const [online, offline] = [await grower(), await grower()];
  const id = randomUUID();
  await online.quote({ ...typed, id });
  await sync(offline, newQuote(id, offline.crop, typed, server.now()));
  const { negotiatedQuotes } = await sync(online);
  expect(negotiatedQuotes).toMatchObject([{ id, ...typed }]);
  expect((await sync(offline)).negotiatedQuotes).toEqual(negotiatedQuotes);
});

test('a retried create makes one quote, and does not undo an edit', async () => {
  const farmer = await grower();
  const id = randomUUID();
  await Promise.all([farmer.quote({ id }), farmer.quote({ id })]);
  server.advance(1000);
  await sync(farmer, newQuote(id, farmer.crop, { ...typed, priceEurT: 211 }, server.now()));
  server.advance(1000);
  await farmer.quote({ id });
  expect(await farmer.list()).toMatchObject([{ id, priceEurT: 211 }]);
});

test('a quote that lapsed before it synced is kept, and can be renewed, closed and deleted', async () => {
  const farmer = await grower();
  const longAgo = new Date(server.now().getTime() - 40 * DAY_MS);
  const old = newQuote(randomUUID(), farmer.crop, { ...typed, date: '2026-11-27' }, longAgo);
  const path = `/bids/${old.id}`;
  async function save(changes) {
    server.advance(1000);
    await sync(farmer, { ...renewedQuote(old, server.now()), ...changes });
  }

  expect((await sync(farmer, old)).refused).toEqual([]);
  expect([await farmer.list(), (await farmer.get(path)).status]).toEqual([[], 'expired']);
  await save({});
  expect(await farmer.best()).toMatchObject({ id: old.id, deliveryMonth: '2027-01' });
  await save({ status: 'closed' });
  expect([await farmer.best(), (await farmer.get(path)).status]).toEqual([null, 'closed']);
  await save({ deleted: true });
  expect(await farmer.list()).toEqual([]);
  expect((await farmer.attempt('GET', path)).status).toBe(404);
});

test.each([
  ['priceEurT', 2000.01, 'price_range'],
  ['priceEurT', -1, 'price_range'],
  ['transportDeductionEurT', 208.51, 'deduction_above_price'],
  ['tonnes', 0, 'tonnes_range'],
  ['tonnes', 100_001, 'tonnes_range'],
  ['deliveryMonth', '2026-12', 'delivery_month_past'],
  ['expiresAt', '2027-01-05', 'expiry_past'],
  ['date', '2027-01-07', 'quote_date_future'],
  ['buyerName', ' ', 'required'],
])('%s = %s is refused by name', async (path, value, code) => {
  const farmer = await grower();
  const input = { ...typed, cropId: farmer.crop.id, [path]: value };
  const { status, body } = await farmer.attempt('POST', '/negotiated-quotes', input);
  expect(status).toBe(400);
  expect(body.error.fields).toMatchObject([{ path, code }]);
  expect((await sync(farmer)).negotiatedQuotes).toEqual([]);
});
