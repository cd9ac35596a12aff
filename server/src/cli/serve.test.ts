import { statSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { apiClient } from '../../test/api-client';
import { runCommand, startServerProcess } from '../../test/server-process';
import { createTestStorage } from '../../test/test-server';

async function newEnvironment() {
  const storage = await createTestStorage();
  onTestFinished(storage.remove);
  return storage.env;
}

test('a killed server starts again with what it had acknowledged, and stops cleanly', async () => {
  const env = await newEnvironment();
  const first = await startServerProcess(env);
  const farmer = await first.farmer();
  await farmer.put('/farm', { name: 'La Borde' });
  await first.stop('SIGKILL');

  const second = await startServerProcess(env);
  onTestFinished(() => second.stop());
  expect((await apiClient(() => second.url, farmer.token).get('/farm')).name).toBe('La Borde');
  const buyer = await second.buyer({ name: 'Coop A' });
  expect((await second.run('accounts', 'verify', buyer.email)).stdout).toBe(
    'Coop A is now verified.\n',
  );
  expect(await second.stop()).toBe(0);
});

test('a command works with the server stopped, using a key that only its owner can read', async () => {
  const env = { ...(await newEnvironment()), OPERATOR_KEY: '' };
  const { stdout } = await runCommand(['accounts', 'agent', 'Sam@example.org'], env);
  expect(stdout).toBe('sam@example.org is now an agent.\n');
  expect(statSync(join(env.DATA_DIR, 'operator-key')).mode & 0o777).toBe(0o600);
});

test('bad settings are named at start', async () => {
  const env = { PORT: 'eighty', SMTP_URL: 'mail.example.org', OIDC_PROVIDERS: '[{' };
  const { exitCode, stderr } = await runCommand(['serve'], env);
  expect(exitCode).toBe(1);
  for (const name of Object.keys(env)) expect(stderr).toContain(`${name}: `);
});
