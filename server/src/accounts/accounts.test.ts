import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@cropprice/core/dates';
import { LIVE_TOKEN_REFUSED } from '@cropprice/core/live';
import { describe, expect, test } from 'vitest';
import { apiClient } from '../../test/api-client';
import { useTestServer } from '../../test/test-server';
import { accessTokens, sessions } from './tables';

const server = useTestServer();

async function askCode(email = `${randomUUID()}@example.org`) {
  const reply = await server.anonymous.attempt('POST', '/auth/code', { email });
  return { email, reply, code: server.codeFor(email.trim().toLowerCase()) };
}
const tryCode = ({ email, code }) =>
  server.anonymous.attempt('POST', '/auth/session', { email, code });
const refresh = (refreshToken) =>
  server.anonymous.attempt('POST', '/auth/refresh', { refreshToken });

describe('sign-in codes', () => {
  test('a code works once, and no reply carries it', async () => {
    const asked = await askCode();
    expect(asked.reply.body).toEqual({ sent: true });
    expect((await tryCode(asked)).body.profile).toMatchObject({ email: asked.email, role: null });
    expect((await tryCode(asked)).body.error.code).toBe('code_expired');
  });

  test('an address is one account, whatever its case and padding', async () => {
    const farmer = await server.farmer();
    const asked = await askCode(` ${farmer.email.toUpperCase()} `);
    expect((await tryCode(asked)).body.profile.id).toBe(farmer.id);
  });

  test('five wrong tries use a code up, even when sent at once', async () => {
    const asked = await askCode();
    const wrong = { ...asked, code: asked.code === '000000' ? '000001' : '000000' };
    const replies = await Promise.all(Array.from({ length: 8 }, () => tryCode(wrong)));
    expect(replies.filter(({ body }) => body.error.code === 'wrong_code')).toHaveLength(5);
    expect((await tryCode(asked)).status).toBe(401);
  });

  test('a code outlives a resend, but not ten minutes', async () => {
    const first = await askCode();
    await askCode(first.email);
    expect((await tryCode(first)).status).toBe(200);

    const late = await askCode();
    server.advance(10 * MINUTE_MS);
    expect((await tryCode(late)).body.error.code).toBe('code_expired');
  });

  test('an address gets six unused codes an hour', async () => {
    const { email } = await askCode();
    for (let more = 0; more < 5; more++) await askCode(email);
    expect((await askCode(email)).reply.body.error.code).toBe('too_many_codes');
    server.advance(HOUR_MS);
    expect((await askCode(email)).reply.status).toBe(200);
  });

  test('an address cannot carry a mail header', async () => {
    const { reply } = await askCode('a@example.org\r\nBcc: b@example.org');
    expect(reply.body.error.fields).toMatchObject([{ path: 'email', code: 'not_an_email' }]);
  });
});

describe('sessions', () => {
  test('only hashes are stored', async () => {
    const { token, refreshToken } = await server.farmer();
    const { db } = server.context;
    const stored = JSON.stringify([
      await db.select().from(sessions),
      await db.select().from(accessTokens),
    ]);
    expect(stored).not.toContain(token);
    expect(stored).not.toContain(refreshToken);
  });

  test('a token lasts a day, and the refresh credential gets another, across a restart', async () => {
    const farmer = await server.farmer();
    await farmer.get('/profile');
    server.advance(DAY_MS);
    expect((await farmer.attempt('GET', '/profile')).status).toBe(401);

    await server.runJobs('credentials');
    await server.restart();
    const { token } = (await refresh(farmer.refreshToken)).body;
    expect((await apiClient(() => server.url, token).get('/profile')).id).toBe(farmer.id);
  });

  test('signing out ends that device’s token, credential and stream, and no other’s', async () => {
    const farmer = await server.farmer();
    const otherDevice = await server.signIn(farmer.email);
    const stream = await server.listen(farmer);
    await farmer.delete('/auth/session');

    expect((await farmer.attempt('GET', '/profile')).status).toBe(401);
    expect((await refresh(farmer.refreshToken)).status).toBe(401);
    expect(await stream.closed).toBe(LIVE_TOKEN_REFUSED);
    expect((await otherDevice.attempt('GET', '/profile')).status).toBe(200);
  });

  test('the stream refuses an unknown token', async () => {
    const { closed, messages } = await server.listen({ token: 'unknown' });
    expect(await closed).toBe(LIVE_TOKEN_REFUSED);
    expect(messages).toEqual([]);
  });
});

describe('roles', () => {
  const asFarmer = { role: 'farmer', displayName: 'Camille' };

  test('a role is chosen once, and never as agent', async () => {
    const person = await server.signIn();
    const choose = async (input) => (await person.attempt('PUT', '/profile', input)).body;
    expect((await person.attempt('GET', '/crops')).body.error.code).toBe('profile_required');
    expect((await choose({ ...asFarmer, role: 'agent' })).error.code).toBe('agent_by_operator');
    expect((await choose(asFarmer)).role).toBe('farmer');
    const asBuyer = { ...asFarmer, role: 'buyer', buyer: { name: 'Coop', kind: 'coop' } };
    expect((await choose(asBuyer)).error.code).toBe('role_fixed');
  });

  test('the operator grants and withdraws the agent role, with effect at once', async () => {
    const agent = await server.agent();
    expect((await agent.get('/profile')).role).toBe('agent');
    await server.operator.put('/operator/agents', { email: agent.email, granted: false });
    expect((await agent.attempt('GET', '/notifications')).status).toBe(403);
  });

  test('a verified buyer who takes another name loses the mark', async () => {
    const buyer = await server.buyer({ name: 'Coop A' });
    const rename = async (name) =>
      (
        await buyer.put('/profile', {
          role: 'buyer',
          displayName: 'Alex',
          buyer: { name, kind: 'coop' },
        })
      ).buyer;
    await server.operator.put('/operator/verified-buyers', { email: buyer.email });
    expect(await rename('Coop A')).toMatchObject({ verified: true, region: '28' });
    expect(await rename('Coop B')).toMatchObject({ verified: false });
  });
});
