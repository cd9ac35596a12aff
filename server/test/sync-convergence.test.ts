// The app's engine against the real server, through random histories. Every edit has a price of
// its own, so the price that a sale ends with names the edit that won.
import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@cropprice/core/dates';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { wheatFarmer } from './sales-fixtures';
import { simulatedDevice } from './simulated-device';
import { useTestServer } from './test-server';

const server = useTestServer();
const RUNS = {
  seed: 28,
  numRuns: Number(process.env.SYNC_RUNS ?? 12),
  endOnFailure: true,
  unbiased: true,
};
const DELETED = 'deleted';

const skew = fc.constantFrom(-HOUR_MS, -20_000, 0, 20_000, HOUR_MS, 24 * HOUR_MS);
const histories = (...actions: string[]) =>
  fc.record({
    skews: fc.tuple(skew, skew, skew),
    steps: fc.array(
      fc.record({
        device: fc.nat(2),
        sale: fc.nat(1),
        action: fc.constantFrom('edit', 'edit', 'edit', 'delete', 'restart', 'repeat', ...actions),
        connection: fc.constantFrom('up', 'down', 'down', 'loses replies'),
        seconds: fc.integer({ min: 1, max: 600 }),
        pick: fc.nat(),
        skew,
      }),
      { minLength: 15, maxLength: 30 },
    ),
  });

const outcomeOf = (sale) => (sale.deleted ? DELETED : sale.priceEurT);

/** `rank` says which of two edits should win: `order` of making, or `stamp` as first capped. */
async function play({ skews, steps }, firstConnection, rank: 'order' | 'stamp') {
  const farmer = await wheatFarmer(server);
  const ids = [randomUUID(), randomUUID()];
  const edits: { id: string; device: number }[] = [];
  const lastEdit = (device: number, id: string) =>
    edits.findLastIndex((edit) => edit.device === device && edit.id === id);
  const arrivals = new Map();
  const wrongWinners = [];

  /** The server as one device reaches it, with every answer checked against the arrivals so far. */
  const watched = (device: number) => ({
    async attempt(method, path, request) {
      for (const sale of request.sales) {
        const key = `${device} ${JSON.stringify(sale)}`;
        if (arrivals.has(key)) continue;
        const stamp = Math.min(Date.parse(sale.updatedAt), server.now().getTime());
        arrivals.set(key, { sale, stamp, order: lastEdit(device, sale.id) });
      }
      const reply = await farmer.attempt(method, path, request);
      for (const stored of reply.body.sales) {
        const rivals = [...arrivals.values()].filter(({ sale }) => sale.id === stored.id);
        const top = Math.max(...rivals.map((rival) => rival[rank]));
        const due = rivals
          .filter((rival) => rival[rank] === top)
          .map(({ sale }) => outcomeOf(sale));
        if (!due.includes(outcomeOf(stored))) wrongWinners.push({ stored, due });
      }
      return reply;
    },
  });
  const devices = [];
  for (const [index, skewMs] of skews.entries()) {
    const options = { now: server.now, skewMs, connection: firstConnection };
    devices.push(await simulatedDevice(watched(index), options));
  }

  for (const [index, { action, connection, ...step }] of steps.entries()) {
    const [device, id] = [devices[step.device], ids[step.sale]];
    server.advance(step.seconds * 1000);
    device.connection = connection;
    if (action === 'edit') {
      edits.push({ id, device: step.device });
      await device.engine.save({ sales: [farmer.sale({ id, priceEurT: index })] });
    } else if (action === 'delete' && device.shown().some((sale) => sale.id === id)) {
      edits.push({ id, device: step.device });
      await device.engine.remove('sales', id);
    } else if (action === 'repeat') {
      const sent = device.delivered.filter(({ sales }) => sales.length > 0);
      const request = sent[step.pick % sent.length];
      if (request) await watched(step.device).attempt('POST', '/sync', request);
    } else if (action === 'restart') await device.restart();
    else if (action === 'set the clock') device.skewMs = step.skew;
    await device.settle();
  }

  for (const device of [...devices, ...devices]) {
    server.advance(1000);
    device.connection = 'up';
    await device.engine.flush();
  }
  expect(wrongWinners).toEqual([]);
  const arrived = [...arrivals.values()].map(({ order }) => order);
  for (const { device, id } of edits) expect(arrived).toContain(lastEdit(device, id));

  const live = (await farmer.sync()).sales.filter(({ deleted }) => !deleted);
  live.sort((a, b) => a.id.localeCompare(b.id));
  expect((await farmer.position()).soldTonnes).toBe(30 * live.length);
  for (const device of devices) {
    // What it has stored is enough to show the same, offline.
    device.connection = 'down';
    await device.restart();
    expect(device.shown()).toEqual(live.map((sale) => ({ ...sale, unsent: false })));
    expect(device.state().unsentCount).toBe(0);
  }
}

test('devices that have heard the server’s time converge on the edit made last', () =>
  fc.assert(
    fc.asyncProperty(histories('sync'), (history) => play(history, 'up', 'order')),
    RUNS,
  ));

test('devices whose clocks jump converge on the latest stamp, capped when it first arrived', () =>
  fc.assert(
    fc.asyncProperty(histories('set the clock'), (history) => play(history, 'down', 'stamp')),
    RUNS,
  ));
