import { expect, test } from 'vitest';
import { useTestServer } from '../../test/test-server';

const server = useTestServer();
const bytes = (text) => new TextEncoder().encode(text);

test.each([
  ['broken JSON', 'POST', '/crops', bytes('{"cropType":'), 400, /JSON/],
  ['a body past the limit', 'POST', '/crops', { padding: 'x'.repeat(2 ** 20) }, 413, /1 MB/],
  ['a list in place of an object', 'POST', '/crops', [], 400, /body/],
  ['an id that is none', 'GET', '/crops/1%27--', undefined, 400, /^id: /],
  ['text that PostgreSQL cannot store', 'PUT', '/farm', { name: 'a\0b' }, 400, /^name: /],
  ['an unknown route', 'GET', '/nowhere', undefined, 404, /Not found/],
])('%s is refused with its cause', async (_, method, path, body, status, cause) => {
  const reply = await (await server.farmer()).attempt(method, path, body);
  expect(reply).toMatchObject({
    status,
    body: { error: { message: expect.stringMatching(cause) } },
  });
});

test('the OpenAPI page describes the routes and who may call them', async () => {
  const { paths } = await (await fetch(`${server.url}/api/docs/json`)).json();
  const { description, requestBody } = paths['/api/v1/crops'].post;
  expect(description).toContain('farmer');
  expect(requestBody.content['application/json'].schema.required).toContain('expectedTonnes');
  expect((await fetch(`${server.url}/api/docs`)).status).toBe(200);
});

test('a real server has no demo account', async () => {
  expect(await server.anonymous.get('/instance')).toEqual({
    demo: false,
    demoAccounts: [],
    providers: [],
  });
  const reply = await server.anonymous.attempt('POST', '/auth/demo', {
    email: 'farmer@demo.example',
  });
  expect(reply.status).toBe(404);
});
