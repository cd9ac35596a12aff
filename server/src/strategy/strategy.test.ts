import { COOLDOWN_MS } from '@cropprice/core/alerts/schemas';
import { DAY_MS, parisDay } from '@cropprice/core/dates';
import { beforeEach, describe, expect, test } from 'vitest';
import { actionsOn, newsOf, publishBid, wheatCrop } from '../../test/advice';
import { useTestServer } from '../../test/test-server';

const server = useTestServer();
const { quote, quoteBarley, sell } = actionsOn(server);
const dayIn = (days: number) => parisDay(new Date(+server.now() + days * DAY_MS));

/** Triggers at 193.20, 197.40, 201.60, 205.80 and 210, of 20 t each. */
const plan = {
  targetPriceEurT: 210,
  windowStart: '2027-01-01',
  windowEnd: '2027-06-30',
  sharesPct: [20, 20, 20, 20, 20],
};

async function planner({ crop: cropFields = {}, alert = '', ...planFields } = {}) {
  const farmer = await server.farmer();
  const crop = await farmer.post('/crops', { ...wheatCrop, ...cropFields });
  if (alert) await farmer.post('/alerts', { type: alert, cropType: crop.cropType });
  const path = `/crops/${crop.id}/strategy`;
  const save = (changes = {}) => farmer.put(path, { ...plan, ...planFields, ...changes });
  const tranches = async () => (await farmer.get('/strategies')).items[0].tranches;
  /** One letter for each tranche: Open, Triggered or Done. */
  const statuses = async () => (await tranches()).map(({ status }) => status[0]).join('');
  return { farmer, crop, path, save, tranches, statuses, saved: await save() };
}

beforeEach(() => quote(190));

test('saving generates the tranches, for the crop’s owner alone', async () => {
  const { farmer, path, saved } = await planner({ sharesPct: [20.1, 44.2, 35.7] });
  expect(saved.tranches).toMatchObject([
    { order: 1, sharePct: 20.1, tonnes: 20.1, triggerPriceEurT: 201.6, status: 'open' },
    { order: 2, sharePct: 44.2, tonnes: 44.2, triggerPriceEurT: 205.8, status: 'open' },
    { order: 3, sharePct: 35.7, tonnes: 35.7, triggerPriceEurT: 210, status: 'open' },
  ]);
  const stranger = await server.farmer();
  expect((await stranger.get('/strategies')).items).toEqual([]);
  expect((await stranger.attempt('PUT', path, plan)).status).toBe(404);
  expect((await stranger.attempt('DELETE', path)).status).toBe(404);

  const { body } = await farmer.attempt('PUT', path, { ...plan, sharesPct: [40, 40, 30] });
  expect(body.error.fields).toMatchObject([
    { path: 'sharesPct', message: 'Shares must total 100' },
  ]);
  await farmer.delete(path);
  expect((await farmer.get('/strategies')).items).toEqual([]);
});

describe('a trigger', () => {
  test('of 193.20 is reached by a net bid of 193.20, and stays reached', async () => {
    const { farmer, tranches, statuses } = await planner();
    const buyer = await server.buyer({ name: 'Coop du Loir' });
    const { messages } = await server.listen(farmer);
    const bid = await publishBid(buyer, 201.19, { transportDeductionEurT: 8 });
    expect(await statuses()).toBe('ooooo');
    await buyer.patch(`/bids/${bid.id}`, { priceEurT: 201.2 });
    await buyer.patch(`/bids/${bid.id}`, { status: 'closed' });
    await server.runJobs('strategies');

    expect(await statuses()).toBe('toooo');
    const [{ triggeredBy }] = await tranches();
    expect(triggeredBy).toEqual({ source: 'bid', name: 'Coop du Loir', priceEurT: 193.2 });
    await expect.poll(() => messages).toContainEqual({ type: 'changed', topic: 'strategy' });
  });

  test('is reached by the nearest futures, not by a later contract or another harvest', async () => {
    const [old, next] = [await planner(), await planner({ crop: { campaign: '2027/28' } })];
    await quote(220, { maturity: '2027-05' });
    await quote(198);
    await server.runJobs('strategies');
    expect([await old.statuses(), await next.statuses()]).toEqual(['ttooo', 'ooooo']);
    expect((await old.tranches())[0].triggeredBy).toMatchObject({ name: '2027-03' });
  });

  test('is reached by the physical price, for a crop without futures', async () => {
    const { tranches } = await planner({ crop: { cropType: 'barley' } });
    await quoteBarley(195, 'Rouen');
    expect((await tranches())[0].triggeredBy).toMatchObject({ source: 'physical', name: 'Rouen' });
  });

  test('is not reached by a price over 14 days old', async () => {
    await quote(230, { cropType: 'corn', time: dayIn(-15) });
    expect(await (await planner({ crop: { cropType: 'corn' } })).statuses()).toBe('ooooo');
  });

  test('is reached by the farmer’s own quote, for that farmer alone', async () => {
    const [own, other] = [await planner(), await planner()];
    const phoned = { buyerName: 'Moulin', priceEurT: 202, date: dayIn(0), tonnes: 30 };
    await own.farmer.post('/negotiated-quotes', { cropId: own.crop.id, ...phoned });
    await server.runJobs('strategies');
    expect([await own.statuses(), await other.statuses()]).toEqual(['tttoo', 'ooooo']);
  });

  test('is not reached by a hidden buyer, or by a price to be checked', async () => {
    const { farmer, statuses } = await planner();
    const [hidden, doubtful] = [await server.buyer(), await server.buyer()];
    await farmer.put(`/hidden-buyers/${hidden.buyerId}`);
    await publishBid(hidden, 200);
    await publishBid(doubtful, 400);
    expect(await statuses()).toBe('ooooo');
    await farmer.delete(`/hidden-buyers/${hidden.buyerId}`);
    expect(await statuses()).toBe('ttooo');
    for (const buyer of [hidden, doubtful]) await buyer.post('/desk/close-all');
  });

  test('is reached only inside the window, and as soon as that opens', async () => {
    server.setTime(`${dayIn(1)}T20:00:00Z`);
    const ahead = await planner({ windowStart: dayIn(1) });
    const over = await planner({ windowEnd: dayIn(-1) });
    await quote(195);
    expect(await ahead.statuses()).toBe('ooooo');
    server.advance(COOLDOWN_MS);
    await server.runJobs('strategies');
    expect([await ahead.statuses(), await over.statuses()]).toEqual(['toooo', 'ooooo']);
  });
});

test('sales since the trigger make a tranche Done, until they are deleted or the crop grows', async () => {
  const { farmer, crop, tranches, statuses } = await planner();
  await sell(farmer, crop, 20);
  await quote(198);
  expect(await statuses()).toBe('ttooo');
  const sale = await sell(farmer, crop, 25);
  expect((await tranches()).map(({ soldTonnes }) => soldTonnes)).toEqual([20, 5, 0, 0, 0]);
  expect(await statuses()).toBe('dtooo');

  await farmer.patch(`/crops/${crop.id}`, { expectedTonnes: 50 });
  expect(await statuses()).toBe('ddooo');
  await sell(farmer, crop, 25, { ...sale, deleted: true });
  expect(await statuses()).toBe('ttooo');
});

test('a new plan keeps what is sold, and the triggers that it would have fired too', async () => {
  await quote(202);
  const { farmer, crop, save, statuses } = await planner();
  await sell(farmer, crop, 20);
  await quote(190);
  await save();
  expect(await statuses()).toBe('dttoo');
  await save({ targetPriceEurT: 214 });
  expect(await statuses()).toBe('dtooo');
  await save({ targetPriceEurT: 260, sharesPct: [20, 80] });
  expect(await statuses()).toBe('do');
});

describe('the tranche alert', () => {
  test('tells of each trigger once, waiting out its cooldown if need be', async () => {
    const { farmer, crop } = await planner({ alert: 'trancheTriggered' });
    await quote(198);
    await quote(202);
    expect(await newsOf(farmer)).toMatchObject([
      { type: 'trancheTriggered', cropId: crop.id, orders: [1, 2], tonnes: 40, priceEurT: 198 },
    ]);
    await sell(farmer, crop, 40);
    for (let round = 0; round < 2; round++) {
      server.advance(COOLDOWN_MS);
      await server.runJobs('strategies');
    }
    expect((await newsOf(farmer)).slice(1)).toMatchObject([{ orders: [3], tonnes: 20 }]);
  });

  test('tells of two campaigns of one crop in turn', async () => {
    const { farmer, crop } = await planner({ alert: 'trancheTriggered' });
    const next = await farmer.post('/crops', { ...wheatCrop, campaign: '2027/28' });
    await farmer.put(`/crops/${next.id}/strategy`, plan);
    const time = new Date(+server.now() + 1000).toISOString();
    const quotes = ['2027-03', '2027-09'].map((maturity) => ({
      market: 'futures',
      cropType: 'wheat',
      maturity,
      price: 195,
      time,
    }));
    await server.operator.post('/quotes', { quotes });
    expect(await newsOf(farmer)).toHaveLength(1);
    server.advance(COOLDOWN_MS);
    await server.runJobs('strategies');
    expect(await newsOf(farmer)).toMatchObject([{ cropId: crop.id }, { cropId: next.id }]);
  });

  test('never asks for more than is left', async () => {
    const alert = 'trancheTriggered';
    const [nearly, wholly] = [await planner({ alert }), await planner({ alert })];
    await sell(nearly.farmer, nearly.crop, 95);
    await sell(wholly.farmer, wholly.crop, 100);
    await quote(198);
    expect(await newsOf(nearly.farmer)).toMatchObject([{ tonnes: 5 }]);
    expect(await newsOf(wholly.farmer)).toEqual([]);
  });
});

describe('the wait signal', () => {
  const waiter = (fields = {}) =>
    planner({ alert: 'wait', targetPriceEurT: 200, sharesPct: [100], ...fields });

  test('fires once the nearest futures are more than 5% below the target', async () => {
    const { farmer, crop } = await waiter();
    await quote(190);
    await quote(170, { maturity: '2027-05' });
    await quote(189.75);
    await quote(189);
    expect(await newsOf(farmer)).toMatchObject([
      { type: 'wait', cropId: crop.id, series: '2027-03', priceEurT: 189.75, targetPriceEurT: 200 },
    ]);
  });

  test('needs over 30 days to the cash date, and this harvest’s unsold, untriggered grain', async () => {
    server.setTime(`${dayIn(1)}T10:00:00Z`);
    const farms = {
      cashLater: await waiter({ crop: { cashNeedDate: dayIn(31) } }),
      cashSoon: await waiter({ crop: { cashNeedDate: dayIn(30) } }),
      nextHarvest: await waiter({ crop: { campaign: '2027/28' } }),
      triggered: await waiter({ targetPriceEurT: 190 }),
      soldOut: await waiter(),
      unplanned: await waiter(),
    };
    await sell(farms.soldOut.farmer, farms.soldOut.crop, 100);
    await farms.unplanned.farmer.delete(farms.unplanned.path);
    await quote(170);

    const told = [];
    for (const [name, { farmer }] of Object.entries(farms)) {
      if ((await newsOf(farmer)).length > 0) told.push(name);
    }
    expect(told).toEqual(['cashLater']);
  });
});
