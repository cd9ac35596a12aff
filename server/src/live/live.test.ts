import { once } from 'node:events';
import { expect, onTestFinished, test, vi } from 'vitest';
import WebSocket from 'ws';
import { apiClient, OPERATOR_KEY } from '../../test/api-client';
import { onPostgres, useTestServer } from '../../test/test-server';

const server = useTestServer();

test('a client that stops reading is dropped, and the others miss nothing', async () => {
  const farmer = await server.farmer();
  const [stalled, reading] = [await server.listen(farmer), await server.listen(farmer)];
  stalled.socket.pause();

  const { db, live } = server.context;
  const bulky = { topic: 'help', cropTypes: Array(700).fill('wheat') };
  let sent = 0;
  while (live.clientsOf(farmer.id).length === 2 && sent < 20_000) {
    await live.send(db, { userIds: [farmer.id] }, bulky);
    sent += 1;
    await new Promise(setImmediate);
  }

  expect(live.clientsOf(farmer.id)).toHaveLength(1);
  await expect
    .poll(() => reading.messages.filter(({ topic }) => topic === 'help').length)
    .toBe(sent);
});

test('an oversized message closes the stream', async () => {
  const { socket, closed } = await server.listen(await server.farmer());
  socket.send('x'.repeat(2000));
  expect([1006, 1009]).toContain(await closed);
});

test('a stream that sends no token is closed after 15 seconds, and one that did stays', async () => {
  const farmer = await server.farmer();
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'], shouldAdvanceTime: true });
  onTestFinished(() => void vi.useRealTimers());
  const admitted = await server.listen(farmer);
  const silent = new WebSocket(admitted.socket.url);
  await once(silent, 'open');

  vi.advanceTimersByTime(15_000);
  expect((await once(silent, 'close'))[0]).toBe(1006);
  expect(server.context.live.clientsOf(farmer.id)).toHaveLength(1);
});

test('an agent who loses the role stops hearing what agents hear', async () => {
  const agent = await server.agent();
  const { closed } = await server.listen(agent);
  await server.operator.put('/operator/agents', { email: agent.email, granted: false });
  expect(await closed).toBe(1005);
});

test('the twenty-first stream of an account ends its oldest', async () => {
  const farmer = await server.farmer();
  const oldest = await server.listen(farmer);
  for (let more = 0; more < 20; more++) await server.listen(farmer);
  await oldest.closed;
  await expect.poll(() => server.context.live.clientsOf(farmer.id).length).toBe(20);
});

test.runIf(onPostgres())(
  'a quote reaches the clients of every process, and fires an alert once',
  async () => {
    const twin = await server.startTwin();
    const farmer = await server.farmer();
    const streams = [await server.listen(farmer), await server.listen(farmer, twin.url)];
    await farmer.post('/alerts', {
      type: 'priceAbove',
      cropType: 'wheat',
      maturity: '2027-03',
      threshold: 210,
    });
    const quote = (price, time) => ({
      quotes: [{ market: 'futures', cropType: 'wheat', maturity: '2027-03', price, time }],
    });

    await server.operator.post('/quotes', quote(205, '2027-01-06T10:00:00Z'));
    for (const { messages } of streams) {
      await expect
        .poll(() => messages)
        .toContainEqual({ type: 'changed', topic: 'market', cropTypes: ['wheat'] });
    }

    await Promise.all([
      server.operator.post('/quotes', quote(212, '2027-01-06T10:01:00Z')),
      apiClient(() => twin.url, OPERATOR_KEY).post('/quotes', quote(213, '2027-01-06T10:02:00Z')),
    ]);
    for (const { messages } of streams) {
      await expect
        .poll(() => messages.filter(({ topic }) => topic === 'notifications'))
        .toHaveLength(1);
    }
    expect((await farmer.get('/notifications')).items).toMatchObject([{ type: 'priceAbove' }]);
  },
);
