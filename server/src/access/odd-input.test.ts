import { expect, test } from 'vitest';
import { listRoutes } from '../../test/route-list';
import { newScene, sampleRequests, sendSample } from '../../test/sample-requests';
import { useTestServer } from '../../test/test-server';
import { encodeCursor } from '../http/cursor';

const server = useTestServer({ env: { RATE_LIMIT_PER_MINUTE: '1000000' } });

const oddNumbers = [0, -1, 0.0004, 2000, 100_000, 2 ** 31, 1e308, '12'];
const oddTexts = ['', 'a\0b', '\ud83d', `"{'\\,%}`, 'é'.repeat(120), 7];
const oddDates = ['0000-01', '2099-12', '1970-01-01', '2099-12-31', '2027-02-30'];
const oddInstants = ['1970-01-01T00:00:00+23:59', '2099-12-31T23:59:59.9999999-23:59'];

function oddValuesFor(value: unknown): unknown[] {
  if (Array.isArray(value)) return [[], [...value, ...value]];
  if (typeof value === 'number') return oddNumbers;
  if (typeof value !== 'string') return [];
  return /^\d{4}-\d\d/.test(value) ? ['', ...oddDates, ...oddInstants] : oddTexts;
}

/** Copies of a value, each with one thing in it replaced by something odd. */
function variantsOf(value): unknown[] {
  if (value === null || typeof value !== 'object' || Buffer.isBuffer(value)) return [];
  return Object.entries(value).flatMap(([key, inner]) =>
    [null, ...oddValuesFor(inner), ...variantsOf(inner)].map((odd) =>
      Object.assign(structuredClone(value), { [key]: odd }),
    ),
  );
}

const id = '00000000-0000-0000-0000-000000000000';
const oddCursors = [
  'x',
  ...[null, -1, 2 ** 53 - 1, '\0', [true, 2 ** 31], ['wheat', '2027-01', '\ud83d', id]].map(
    encodeCursor,
  ),
  ...oddInstants.flatMap((createdAt) =>
    [[createdAt, id], { netPriceEurT: 1e-9, deliveryMonth: '2099-12', createdAt, id }].map(
      encodeCursor,
    ),
  ),
];

test('no odd value in any field or cursor makes a route fail', async () => {
  const failures = [];
  let tries = 0;
  const people = { agent: await server.agent() };
  let scene = await newScene(server, server.now(), people);
  for (const route of await listRoutes(server.context)) {
    const sample = sampleRequests(scene)[route.name];
    if (!sample) continue;
    const requests = [
      ...variantsOf(sample.body).map((body) => ({ body })),
      ...variantsOf(sample.query).map((query) => ({ query })),
      ...(route.schema.querystring?.shape.cursor ? oddCursors : []).map((cursor) => ({
        query: { ...sample.query, cursor },
      })),
    ];
    const [caller] = scene.callersOf(route);
    for (const odd of requests) {
      // Without its id, a create is never taken for a retry.
      if (Object.values(scene.newIds).includes(odd.body?.id)) delete odd.body.id;
      const { status } = await sendSample(caller, route.name, { ...sample, ...odd });
      if (status >= 500) failures.push(`${route.name} ${JSON.stringify(odd)}`);
    }
    tries += requests.length;
    if (route.method === 'PATCH') scene = await newScene(server, server.now(), people);
  }
  expect(failures).toEqual([]);
  expect(tries).toBeGreaterThan(1000);
});

test('a body whose fields are all optional can be left out', async () => {
  const farmer = await server.farmer();
  expect(await farmer.post('/sync')).toMatchObject({ sales: [], refused: [] });
});
