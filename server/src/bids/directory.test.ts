import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { newHarvest } from '../../test/bids';
import { useTestServer } from '../../test/test-server';
import { buyers, profiles } from '../accounts/tables';

const server = useTestServer();
const names = ({ items }) => items.map(({ name }) => name);
let epi, agri;

beforeAll(async () => {
  agri = await server.buyer({ name: 'Agri Gascogne', region: '32' });
  await server.buyer({ name: 'Négoce du Loiret', region: '45' });
  epi = await server.buyer({ name: 'Épi de Beauce', region: '28' });
  await newHarvest(server).publish(agri, {}, { site: 'Auch' });
});

test('the farmer’s region comes first, then names, with or without a bid', async () => {
  expect((await (await server.farmer()).get('/buyers')).items).toMatchObject([
    { name: 'Épi de Beauce', inMyRegion: true, openBids: 0 },
    { name: 'Négoce du Loiret', inMyRegion: true, openBids: 0 },
    { name: 'Agri Gascogne', inMyRegion: false, openBids: 2 },
  ]);
});

test.each([
  ['EPI', ['Épi de Beauce']],
  ['loiret negoce', ['Négoce du Loiret']],
  ['gers', ['Agri Gascogne']],
  ['%', []],
])('searching for %s', async (q, found) => {
  const farmer = await server.farmer();
  expect(names(await farmer.get(`/buyers?${new URLSearchParams({ q })}`))).toEqual(found);
});

test('following and hiding can be repeated, listed and undone', async () => {
  const farmer = await server.farmer();
  await Promise.all([1, 2].map(() => farmer.put(`/follows/${epi.buyerId}`)));
  await farmer.put(`/hidden-buyers/${agri.buyerId}`);
  expect(names(await farmer.get('/buyers?only=followed'))).toEqual([epi.name]);
  expect(names(await farmer.get('/buyers?only=hidden'))).toEqual([agri.name]);

  await Promise.all([1, 2].map(() => farmer.delete(`/follows/${epi.buyerId}`)));
  expect(names(await farmer.get('/buyers?only=followed'))).toEqual([]);
});

test('an unknown buyer cannot be followed, hidden or given a transport cost', async () => {
  const [farmer, buyerId] = [await server.farmer(), randomUUID()];
  const replies = await Promise.all([
    farmer.attempt('PUT', `/follows/${buyerId}`),
    farmer.attempt('PUT', `/hidden-buyers/${buyerId}`),
    farmer.attempt('PUT', '/transport-costs', { buyerId, site: 'Voves', costEurT: 3 }),
  ]);
  expect(replies.map(({ status }) => status)).toEqual([404, 404, 404]);
});

test('buyers of one name page without a skip or a repeat', async () => {
  const { db } = server.context;
  const ids = Array.from({ length: 130 }, () => randomUUID());
  await db.insert(profiles).values(ids.map((id) => ({ id, email: id, createdAt: server.now() })));
  await db
    .insert(buyers)
    .values(ids.map((id) => ({ id, profileId: id, name: 'Silo', kind: 'coop' })));

  const farmer = await server.farmer();
  const first = await farmer.get('/buyers?q=silo');
  const second = await farmer.get(`/buyers?q=silo&cursor=${first.nextCursor}`);
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(ids.sort());
  expect(second.nextCursor).toBeNull();
});
