import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '@cropprice/core/dates';
import { MAX_EDITS_PER_COLLECTION, MAX_SYNCED_RECORDS } from '@cropprice/core/sync/protocol';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { wheatFarmer } from '../../test/sales-fixtures';
import { onPostgres, useTestServer } from '../../test/test-server';
import { saleCollection } from '../sales/sales';
import { mergeEdits } from './merge';
import { syncFeeds } from './tables';

const server = useTestServer();
const fromNow = (ms: number) => new Date(server.now().getTime() + ms).toISOString();
const idsOf = (records) => records.map(({ id }) => id);

test('one id sent three times is one sale; two equal sales with two ids are two', async () => {
  const farmer = await wheatFarmer(server);
  const sale = farmer.sale();
  await Promise.all([farmer.sync({ sales: [sale, sale] }), farmer.sync({ sales: [sale] })]);
  expect((await farmer.position()).soldTonnes).toBe(30);
  await farmer.sync({ sales: [{ ...sale, id: randomUUID() }] });
  expect((await farmer.position()).soldTonnes).toBe(60);
});

test('a refused edit says why, and blocks no other', async () => {
  const farmer = await wheatFarmer(server);
  const [first, faulty, last] = [farmer.sale(), farmer.sale({ tonnes: 0 }), farmer.sale()];
  const notes = [farmer.note({ text: 'x'.repeat(5001) }), null, farmer.note({ text: 'a\0b' })];
  const reply = await farmer.sync({ sales: [first, faulty, last], notes });
  expect(idsOf(reply.sales)).toEqual([first.id, last.id]);
  expect(reply.refused).toMatchObject([
    { collection: 'sales', id: faulty.id, fields: [{ path: 'tonnes', code: 'tonnes_range' }] },
    { collection: 'notes', id: notes[0].id, fields: [{ path: 'text', code: 'too_long' }] },
    { collection: 'notes', id: null },
    { collection: 'notes', id: notes[2].id, fields: [{ code: 'not_text' }] },
  ]);
  expect(reply.refused[0].message).toContain('Tonnes must be above 0');
});

test('the later stamp wins, and the loser is answered with the winner', async () => {
  const farmer = await wheatFarmer(server);
  const sale = farmer.sale({ priceEurT: 210 });
  const { cursor } = await farmer.sync({ sales: [sale] });
  const older = { ...sale, priceEurT: 200, updatedAt: fromNow(-1) };
  expect(await farmer.sync({ sales: [older], cursor })).toMatchObject({
    sales: [{ priceEurT: 210, date: '2026-07-01' }],
    refused: [],
    cursor,
  });
});

test('a tie ends the same way in either order', async () => {
  const farmer = await wheatFarmer(server);
  const [id, winners] = [randomUUID(), []];
  for (const texts of [
    ['a', 'b'],
    ['b', 'a'],
  ]) {
    const other = await wheatFarmer(server);
    for (const text of texts)
      await other.sync({ notes: [farmer.note({ id, cropId: null, text })] });
    winners.push((await other.sync()).notes[0].text);
  }
  expect(winners[0]).toBe(winners[1]);
});

test('a deletion is kept, and an older edit does not undo it', async () => {
  const farmer = await wheatFarmer(server);
  const sale = farmer.sale({ updatedAt: fromNow(-1000) });
  await farmer.sync({ sales: [{ ...sale, deleted: true, updatedAt: fromNow(0) }] });
  expect((await farmer.sync({ sales: [sale] })).sales).toMatchObject([{ deleted: true }]);
  expect((await farmer.position()).soldTonnes).toBe(0);
});

test('a stamp an hour fast is capped, and its replays never overtake a correction', async () => {
  const farmer = await wheatFarmer(server);
  const fast = farmer.sale({ updatedAt: fromNow(HOUR_MS) });
  expect((await farmer.sync({ sales: [fast] })).sales[0].updatedAt).toBe(fromNow(0));
  server.advance(5 * MINUTE_MS);
  await farmer.sync({ sales: [{ ...fast, priceEurT: 210, updatedAt: fromNow(0) }] });

  for (const wait of [MINUTE_MS, 2 * HOUR_MS]) {
    server.advance(wait);
    await server.restart();
    expect((await farmer.sync({ sales: [fast] })).sales).toMatchObject([{ priceEurT: 210 }]);
  }
});

test('two edits from a fast clock keep their order within one tick of the server’s', async () => {
  const farmer = await wheatFarmer(server);
  const sale = farmer.sale();
  for (const priceEurT of [201, 202, 203, 204]) {
    const edit = { ...sale, priceEurT, updatedAt: fromNow(HOUR_MS + priceEurT) };
    expect((await farmer.sync({ sales: [edit] })).sales).toMatchObject([{ priceEurT }]);
  }
});

test('pages skip and repeat nothing, and an edit made meanwhile comes again', async () => {
  const farmer = await wheatFarmer(server);
  const sales = [1, 2, 3].map(() => farmer.sale({ updatedAt: fromNow(-1) }));
  const note = farmer.note();
  await farmer.sync({ sales, notes: [note] });
  const first = await farmer.sync({ limit: 2 });
  await farmer.sync({ sales: [{ ...sales[0], tonnes: 5, updatedAt: fromNow(0) }] });
  const second = await farmer.sync({ limit: 2, cursor: first.cursor });
  const third = await farmer.sync({ limit: 2, cursor: second.cursor });
  expect(
    [first, second, third].map((page) => [idsOf([...page.sales, ...page.notes]), page.more]),
  ).toEqual([
    [[sales[0].id, sales[1].id], true],
    [[sales[2].id, note.id], true],
    [[sales[0].id], false],
  ]);
});

test.runIf(onPostgres())('a cursor misses no commit that was still under way', async () => {
  const farmer = await wheatFarmer(server);
  const [slow, quick] = [farmer.sale({ deleted: false }), farmer.sale()];
  const { cursor } = await farmer.sync();
  let overtaking, during;
  await server.context.db.transaction(async (tx) => {
    await mergeEdits(tx, server.context, farmer.id, saleCollection, [slow]);
    overtaking = farmer.sync({ sales: [quick] });
    const waiting = `select from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'`;
    await expect.poll(async () => (await server.context.db.execute(waiting)).rowCount).toBe(1);
    during = await farmer.sync({ cursor });
  });
  await overtaking;
  const after = await farmer.sync({ cursor: during.cursor });
  expect(idsOf([...during.sales, ...after.sales])).toEqual([slow.id, quick.id]);
});

test('another farmer’s ids are answered like unused ones, and change nothing of theirs', async () => {
  const [farmer, stranger] = [await wheatFarmer(server), await wheatFarmer(server)];
  const sale = farmer.sale({ updatedAt: fromNow(-1) });
  const { cursor } = await farmer.sync({ sales: [sale], notes: [farmer.note()] });

  const onCrop = (cropId) => stranger.sync({ sales: [stranger.sale({ id: sale.id, cropId })] });
  const foreign = await onCrop(farmer.crop.id);
  expect(foreign).toMatchObject({ sales: [], notes: [], refused: [{ code: 'crop_not_on_farm' }] });
  expect(foreign).toEqual(await onCrop(randomUUID()));

  await stranger.sync({ sales: [stranger.sale({ id: sale.id, deleted: true })] });
  expect((await farmer.position()).soldTonnes).toBe(30);
  expect((await farmer.sync({ cursor })).sales).toEqual([]);
  expect((await stranger.attempt('POST', '/sync', { cursor })).body.error.code).toBe(
    'invalid_cursor',
  );
  expect((await (await server.buyer()).attempt('POST', '/sync', {})).status).toBe(403);
});

test('a change is announced to the farmer alone, and a repeat to nobody', async () => {
  const [farmer, stranger] = [await wheatFarmer(server), await wheatFarmer(server)];
  const [own, other] = [await server.listen(farmer), await server.listen(stranger)];
  const notes = [farmer.note()];
  await farmer.sync({ notes });
  await farmer.sync({ notes });
  await farmer.put('/farm', { name: 'La Borde' });
  const topics = ({ messages }) => messages.map(({ topic }) => topic);
  await expect.poll(() => topics(own)).toContain('farm');
  expect(topics(own).filter((topic) => topic === 'sync')).toHaveLength(1);
  expect(topics(other)).not.toContain('sync');
});

test('a batch past the limit is refused whole, and a full one is taken', async () => {
  const farmer = await wheatFarmer(server);
  const sales = Array.from({ length: MAX_EDITS_PER_COLLECTION + 1 }, () => farmer.sale());
  const { body } = await farmer.attempt('POST', '/sync', { sales });
  expect(body.error.fields).toMatchObject([{ path: 'sales', code: 'sync_batch_too_large' }]);
  expect((await farmer.sync({ sales: sales.slice(1) })).sales).toHaveLength(sales.length - 1);
});

test('a full account takes no new record, and can still edit', async () => {
  const farmer = await wheatFarmer(server);
  const [kept, last, extra] = [
    farmer.sale({ updatedAt: fromNow(-1) }),
    farmer.sale(),
    farmer.sale(),
  ];
  await farmer.sync({ sales: [kept] });
  await server.context.db
    .update(syncFeeds)
    .set({ recordCount: MAX_SYNCED_RECORDS - 1 })
    .where(eq(syncFeeds.farmerId, farmer.id));
  const edited = { ...kept, tonnes: 1, updatedAt: fromNow(0) };
  const { refused } = await farmer.sync({ sales: [last, extra, edited] });
  expect(refused).toMatchObject([{ id: extra.id, code: 'too_many_synced_records' }]);
  expect((await farmer.position()).soldTonnes).toBe(31);
});
