import { once } from 'node:events';
import { createServer } from 'node:http';
import Provider from 'oidc-provider';
import { freePort } from '../scripts/postgres.js';
import { startServerProcess } from '../server/test/server-process';
import { createStorage } from '../server/test/storage';
import { button, expect, field, shown, test } from './fixtures';

let identityServer, storage, server;
let visitor: { email: string; email_verified: boolean };

test.beforeAll(async () => {
  identityServer = createServer().listen(0, '127.0.0.1');
  await once(identityServer, 'listening');
  const issuer = `http://127.0.0.1:${identityServer.address().port}`;
  const port = await freePort();
  const publicUrl = `http://127.0.0.1:${port}`;
  const provider = new Provider(issuer, {
    clients: [
      {
        client_id: 'app',
        client_secret: 'secret',
        redirect_uris: [`${publicUrl}/api/v1/auth/social/agri/callback`],
      },
    ],
    claims: { email: ['email', 'email_verified'] },
    // The provider's own login page loads a font from another host.
    features: { devInteractions: { enabled: false } },
    findAccount: (_, sub) => ({ accountId: sub, claims: () => ({ sub, ...visitor }) }),
  });
  const answer = provider.callback();
  identityServer.on('request', async (request, response) => {
    if (!request.url.startsWith('/interaction/')) return answer(request, response);
    const grant = new provider.Grant({ accountId: visitor.email, clientId: 'app' });
    grant.addOIDCScope('openid email');
    const result = {
      login: { accountId: visitor.email },
      consent: { grantId: await grant.save() },
    };
    await provider.interactionFinished(request, response, result);
  });

  storage = await createStorage();
  server = await startServerProcess({
    ...storage.env,
    PORT: String(port),
    PUBLIC_URL: publicUrl,
    OIDC_PROVIDERS: JSON.stringify([
      { id: 'agri', name: 'AgriConnect', issuer, clientId: 'app', clientSecret: 'secret' },
    ]),
  });
});

test.afterAll(async () => {
  identityServer.close();
  await server.stop();
  await storage.remove();
});

async function signInThroughProvider(open, email, verified) {
  visitor = { email, email_verified: verified };
  const page = await open(server);
  await button(page, 'Continue with AgriConnect').click();
  return page;
}

test('a new person signs in and chooses a role', async ({ open }) => {
  const page = await signInThroughProvider(open, 'new@example.org', true);
  await expect(field(page, 'Your name')).toBeVisible();
});

test('a verified address opens the account that already has it', async ({ open }) => {
  const farmer = await server.farmer({ displayName: 'Maxime' });
  const page = await signInThroughProvider(open, farmer.email.toUpperCase(), true);
  await expect(shown(page, 'Hello, Maxime')).toBeVisible();
});

test('an unverified address opens nothing', async ({ open }) => {
  const page = await signInThroughProvider(open, (await server.farmer()).email, false);
  await expect(shown(page, /no verified e-mail address/)).toBeVisible();
  await button(page, 'Back').click();
  await expect(field(page, 'E-mail address')).toBeVisible();
});

test('a ticket is worthless to anyone but the app that started the sign-in', async ({
  request,
}) => {
  visitor = { email: 'phone@example.org', email_verified: true };
  let next = `${server.url}/api/v1/auth/social/agri?target=phone&challenge=${'0'.repeat(64)}`;
  while (next.startsWith('http')) {
    next = new URL((await request.get(next, { maxRedirects: 0 })).headers().location, next).href;
  }
  expect(next).toMatch(/^cropprice:\/\/sign-in\/return\?ticket=/);
  const stolen = { ticket: new URL(next).searchParams.get('ticket'), verifier: 'x'.repeat(36) };
  expect((await server.anonymous.attempt('POST', '/auth/social', stolen)).status).toBe(401);
});
