// Clients that hang up, and a server that stops while some are connected.
import { once } from 'node:events';
import { request } from 'node:http';
import { connect } from 'node:net';
import { json } from 'node:stream/consumers';
import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';
import { useTestServer } from '../../test/test-server';
import { forAnyone } from '../access/guard';
import { priceFilesFeature } from '../price-files/feature';
import { buildApp } from './app';

const server = useTestServer();

/** Gives a request whose headers the server has read, and whose body is still to be sent. */
async function beginPost(url: string, token: string, contentType = 'application/json') {
  const headers = {
    authorization: `Bearer ${token}`,
    'content-type': contentType,
    'accept-encoding': 'gzip',
    expect: '100-continue',
  };
  const sending = request(url, { method: 'POST', headers });
  await once(sending, 'continue');
  return sending;
}

test('a client that hangs up is no fault of the server, and hides none', async () => {
  const logged = [];
  const log = pino({ level: 'info' }, { write: (line) => logged.push(JSON.parse(line)) });
  let sending;
  const afterHangUp = (answer) => async (incoming) => {
    sending.destroy();
    await once(incoming.socket, 'close');
    return answer();
  };
  const slowFeature = {
    routes(api) {
      const options = { config: forAnyone };
      api.post(
        '/large',
        options,
        afterHangUp(() => Array(100_000).fill('wheat')),
      );
      api.post(
        '/broken',
        options,
        afterHangUp(() => Promise.reject(new Error('A real fault'))),
      );
    },
  };
  const app = await buildApp({ ...server.context, log }, [priceFilesFeature, slowFeature]);
  onTestFinished(() => app.close());
  const api = `${await app.listen({ port: 0, host: '127.0.0.1' })}/api/v1`;
  const begin = async (path: string, contentType?: string) =>
    (await beginPost(api + path, server.operator.token, contentType)).on('error', () => undefined);
  const outcomes = () => logged.filter(({ level, msg }) => level > 30 || msg.includes('hung up'));

  sending = await begin('/operator/price-imports', 'text/csv');
  sending.write('date;prix\n', () => sending.destroy());
  await expect.poll(outcomes).toHaveLength(1);
  for (const [index, path] of ['/large', '/broken'].entries()) {
    sending = await begin(path);
    sending.end('{}');
    await expect.poll(outcomes).toHaveLength(index + 2);
  }
  expect(outcomes().map(({ msg }) => msg)).toEqual([
    'The client hung up',
    'The client hung up',
    'A request failed',
  ]);
});

test('a stopping server answers the request under way, and waits for nobody else', async () => {
  const farmer = await server.farmer();
  const stream = await server.listen(farmer);
  const silent = connect(Number(new URL(server.url).port), '127.0.0.1');
  await once(silent, 'connect');
  const sending = await beginPost(`${server.url}/api/v1/sync`, farmer.token);

  const restarted = server.restart();
  await stream.closed;
  const [response] = await once(sending.end('{}'), 'response');
  expect(await json(response)).toMatchObject({ sales: [], refused: [] });
  await restarted;
});
