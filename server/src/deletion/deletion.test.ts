import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@cropprice/core/dates';
import { sql } from 'drizzle-orm';
import { beforeEach, expect, test } from 'vitest';
import { newDeal } from '../../test/offers';
import { TEST_NOW, useTestServer } from '../../test/test-server';
import { queryRows } from '../db/database';

const server = useTestServer();
beforeEach(() => server.setTime(TEST_NOW));

async function tablesHolding(...texts: string[]) {
  const { db } = server.context;
  const holding = [];
  for (const { name } of await queryRows(
    db,
    sql`select tablename as name from pg_tables where schemaname = 'public'`,
  )) {
    const rows = JSON.stringify(await queryRows(db, sql`select * from ${sql.identifier(name)}`));
    if (texts.some((text) => rows.includes(text))) holding.push(name);
  }
  return holding;
}

async function purgeAfter(days: number) {
  server.advance(days * DAY_MS);
  await server.runJobs('outbox');
  await server.runJobs('purge');
}

test('a deleted farmer leaves no trace, and the buyer keeps the anonymous sale', async () => {
  const { farmer, buyer, offer } = await newDeal(server);
  const own = 'Zéphyrine';
  const stamps = { updatedAt: server.now().toISOString() };
  const cropId = farmer.crop.id;
  await farmer.put('/profile', { role: 'farmer', displayName: own });
  await farmer.put('/farm', { name: own });
  await farmer.put(`/follows/${buyer.buyerId}`);
  await farmer.setCost(buyer, own, 3);
  await farmer.quote({ buyerName: own });
  await farmer.post('/sync', { notes: [{ id: randomUUID(), cropId, text: own, ...stamps }] });
  await farmer.post('/alerts', { type: 'priceAbove', cropType: 'wheat', threshold: 210 });
  await farmer.put(`/crops/${cropId}/strategy`, {
    targetPriceEurT: 200,
    windowStart: '2027-01-01',
    windowEnd: '2027-12-01',
    sharesPct: [100],
  });
  await farmer.post('/devices', { pushToken: randomUUID(), platform: 'ios' });
  await farmer.post('/support/messages', { text: own });
  await (
    await server.agent()
  ).post(`/support/threads/${farmer.id}/messages`, { text: `Hello ${own}` });
  const [accepted, rejected, pending] = [
    await offer({ message: own }),
    await offer({ message: own }),
    await offer({ message: own }),
  ];
  await buyer.post(`/offers/${accepted.id}/accept`);
  await buyer.post(`/offers/${rejected.id}/reject`, { reason: `Sorry ${own}` });

  await farmer.post('/deletion-request');
  expect((await farmer.attempt('GET', '/profile')).status).toBe(401);
  expect((await buyer.get(`/offers/${pending.id}`)).status).not.toBe('pending');
  const traces = [farmer.id, farmer.email, cropId, own];
  expect((await tablesHolding(...traces)).length).toBeGreaterThan(10);

  await purgeAfter(29);
  expect(await tablesHolding(...traces)).toEqual([]);
  expect((await (await server.signIn(buyer.email)).get('/offers')).items).toMatchObject([
    { status: 'accepted', cropType: 'wheat', tonnes: 20, priceEurT: 215, site: 'Voves' },
  ]);
  expect(
    await server.anonymous.post('/auth/purged-accounts', { ids: [farmer.id, buyer.id] }),
  ).toEqual({ ids: [farmer.id] });
});

test('a deleted buyer’s bids close at once, and farmers keep their sales', async () => {
  const { farmer, buyer, offer } = await newDeal(server);
  await buyer.post(`/offers/${(await offer()).id}/accept`);
  await buyer.post('/deletion-request');
  expect((await farmer.list()).filter(({ buyerId }) => buyerId === buyer.buyerId)).toEqual([]);

  await purgeAfter(29);
  expect(await tablesHolding(buyer.id, buyer.email, buyer.buyerId)).toEqual([]);
  expect((await (await server.signIn(farmer.email)).get('/sales')).items).toMatchObject([
    { tonnes: 20 },
  ]);
});

test('signing in again gives nothing back until the request is cancelled', async () => {
  const farmer = await server.farmer();
  await farmer.put('/farm', { name: 'La Borde' });
  await farmer.post('/deletion-request');
  await purgeAfter(27);

  const returning = await server.signIn(farmer.email);
  expect((await returning.attempt('GET', '/farm')).body.error.code).toBe('deletion_pending');
  await returning.delete('/deletion-request');
  await purgeAfter(5);
  expect((await (await server.signIn(farmer.email)).get('/farm')).name).toBe('La Borde');
});
