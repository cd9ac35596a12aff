import { startServerProcess } from '../server/test/server-process';
import { createStorage } from '../server/test/storage';
import { button, expect, field, shown, test } from './fixtures';
import { followPhoneSignIn, startIdentityProvider } from './identity-provider';

let provider, storage, server;
let visitor: { email: string; email_verified: boolean };

test.beforeAll(async () => {
  provider = await startIdentityProvider(() => visitor);
  storage = await createStorage();
  server = await startServerProcess({ ...storage.env, ...provider.env });
});

test.afterAll(async () => {
  provider.stop();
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
  const next = await followPhoneSignIn(request, server.url, '0'.repeat(64));
  expect(next).toMatch(/^cropprice:\/\/sign-in\/return\?ticket=/);
  const stolen = { ticket: new URL(next).searchParams.get('ticket'), verifier: 'x'.repeat(36) };
  expect((await server.anonymous.attempt('POST', '/auth/social', stolen)).status).toBe(401);
});
