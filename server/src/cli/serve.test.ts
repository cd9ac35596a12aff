import { once } from 'node:events';
import { statSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { apiClient } from '../../test/api-client';
import { runCommand, startServerProcess } from '../../test/server-process';
import { createStorage } from '../../test/storage';
import { createTestStorage } from '../../test/test-server';
import { lockFolder } from '../db/folder-lock';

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

test('a command whose server breaks off says so, and does not claim that nothing was stored', async () => {
  const { env, remove } = await createStorage();
  onTestFinished(remove);
  const breaking = createServer(({ socket }) => socket.destroy()).listen(0, '127.0.0.1');
  onTestFinished(() => void breaking.close());
  await once(breaking, 'listening');
  const url = `http://127.0.0.1:${breaking.address().port}`;
  lockFolder(env.DATA_DIR).advertise(url);
  const file = join(env.DATA_DIR, 'prices.csv');
  writeFileSync(file, 'date;prix\n');

  expect(await runCommand(['prices', 'import', file], env)).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(`^The server at ${url} stopped answering: .*\n$`),
  });
});

test('bad settings are named at start', async () => {
  const env = {
    PORT: 'eighty',
    SMTP_URL: 'mail.example.org',
    OIDC_PROVIDERS: '[{',
    TRUST_PROXY: 'true',
  };
  const { exitCode, stderr } = await runCommand(['serve'], env);
  expect(exitCode).toBe(1);
  for (const name of Object.keys(env)) expect(stderr).toContain(`${name}: `);
});
