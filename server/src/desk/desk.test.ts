import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { useTestServer } from '../../test/test-server';

const server = useTestServer();
const wheat = {
  cropType: 'wheat',
  deliveryMonth: '2027-12',
  site: 'Silo de Voves',
  priceEurT: 215,
  transportDeductionEurT: 8,
  expiresAt: '2027-01-31',
};

async function publish(changes = {}) {
  const buyer = await server.buyer();
  const bid = await buyer.post('/bids', { ...wheat, ...changes });
  return { buyer, bid, path: `/bids/${bid.id}` };
}

test('a bid gets its defaults, and a bare expiry date lasts that day in Paris', async () => {
  const { buyer, bid } = await publish();
  expect(bid).toMatchObject({
    buyerId: buyer.buyerId,
    campaign: '2027/28',
    grade: 'standard',
    terms: 'depart',
    netPriceEurT: 207,
    expiresAt: '2027-01-31T22:59:59.999Z',
    status: 'open',
  });
  expect(await buyer.get('/desk/bids')).toEqual({ items: [bid], nextCursor: null, openCount: 1 });
});

test('a retried create makes one bid, undoes no later edit, and is closed to rivals', async () => {
  const buyer = await server.buyer();
  const input = { ...wheat, id: randomUUID() };
  await Promise.all([buyer.post('/bids', input), buyer.post('/bids', input)]);
  await buyer.patch(`/bids/${input.id}`, { priceEurT: 220 });
  await buyer.post('/bids', input);
  expect((await buyer.get('/desk/bids')).items).toMatchObject([{ priceEurT: 220 }]);
  const rival = await server.buyer();
  expect((await rival.attempt('POST', '/bids', input)).body.error.code).toBe('id_taken');
});

test.each([
  ['priceEurT', 2000.01, 'price_range'],
  ['priceEurT', undefined, 'required'],
  ['transportDeductionEurT', 216, 'deduction_above_price'],
  ['deliveryMonth', '2026-12', 'delivery_month_past'],
  ['expiresAt', '2027-01-05', 'expiry_past'],
  ['site', ' ', 'required'],
])('%s = %s is refused by name, and nothing is stored', async (path, value, code) => {
  const buyer = await server.buyer();
  const { body } = await buyer.attempt('POST', '/bids', { ...wheat, [path]: value });
  expect(body.error.fields).toMatchObject([{ path, code }]);
  expect((await buyer.get('/desk/bids')).items).toEqual([]);
});

test('an edit keeps what it leaves out, and is checked as a whole', async () => {
  const { buyer, path } = await publish();
  expect(await buyer.patch(path, { priceEurT: 218 })).toMatchObject({
    netPriceEurT: 210,
    previousPriceEurT: 215,
  });
  const { body } = await buyer.attempt('PATCH', path, { priceEurT: 7 });
  expect(body.error.fields).toMatchObject([{ code: 'deduction_above_price' }]);
  expect((await buyer.patch(path, { transportDeductionEurT: null })).netPriceEurT).toBe(218);
});

test('base juillet is converted, follows a change of month, and yields to a plain price', async () => {
  const { buyer, bid, path } = await publish({ priceEurT: 150, baseJuillet: true });
  expect(bid).toMatchObject({ priceEurT: 154.19, basePriceEurT: 150, incrementEurT: 0.465 });
  expect((await buyer.patch(path, { deliveryMonth: '2028-01' })).priceEurT).toBe(155.12);
  expect(await buyer.patch(path, { priceEurT: 160 })).toMatchObject({
    priceEurT: 160,
    basePriceEurT: null,
  });
});

test('a closed bid leaves the open list, and comes back only when reopened', async () => {
  const { buyer, bid, path } = await publish();
  expect((await buyer.attempt('PATCH', path, { status: 'closed', priceEurT: 1 })).status).toBe(400);
  await buyer.patch(path, { status: 'closed' });
  expect((await buyer.patch(path, { status: 'closed' })).status).toBe('closed');
  expect(await buyer.get('/desk/bids')).toMatchObject({ items: [], openCount: 0 });
  expect((await buyer.get('/desk/bids?status=ended')).items).toMatchObject([{ id: bid.id }]);

  const edit = await buyer.attempt('PATCH', path, { priceEurT: 220 });
  expect(edit.body.error.code).toBe('bid_needs_reopening');
  expect((await buyer.patch(path, { status: 'open', priceEurT: 220 })).status).toBe('open');
});

test('a bid shows as expired once its time has come', async () => {
  const { buyer } = await publish({ expiresAt: new Date(+server.now() + 1000).toISOString() });
  server.advance(1000);
  expect((await buyer.get('/desk/bids?status=ended')).items).toMatchObject([{ status: 'expired' }]);
});

test('a rival neither reads, edits nor closes a bid, and a farmer has no desk', async () => {
  const { buyer, bid, path } = await publish();
  const [rival, farmer] = [await server.buyer(), await server.farmer()];
  expect((await rival.attempt('GET', `/desk${path}`)).status).toBe(404);
  expect((await rival.attempt('PATCH', path, { status: 'closed' })).status).toBe(404);
  expect((await rival.get('/desk/bids')).items).toEqual([]);
  expect(await rival.get('/desk/export')).not.toContain('Voves');
  expect(await rival.post('/desk/close-all')).toEqual({ closed: 0 });
  for (const route of ['/bids', '/desk/close-all', '/desk/sheet/apply']) {
    expect((await farmer.attempt('POST', route, wheat)).status).toBe(403);
  }
  expect(await buyer.get(`/desk${path}`)).toEqual(bid);
});

test('the list pages without skipping or repeating, filters by crop, and closes all', async () => {
  const buyer = await server.buyer();
  const rows = Array.from(
    { length: 230 },
    (_, n) => `${n % 2 ? 'blé' : 'orge'};2027-12;Silo ${n};200`,
  );
  const sheet = Buffer.from(['Culture;Livraison;Site;Prix', ...rows].join('\n'));
  await buyer.post('/desk/sheet/apply?expiresAt=2027-01-31', sheet);

  const sites = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await buyer.get(`/desk/bids?cropType=wheat&cursor=${cursor}`);
    sites.push(...page.items.map(({ site }) => site));
    cursor = page.nextCursor;
  }
  expect([sites.length, new Set(sites).size]).toEqual([115, 115]);
  expect(await buyer.post('/desk/close-all')).toEqual({ closed: 230 });
  expect((await buyer.get('/desk/bids')).openCount).toBe(0);
});
