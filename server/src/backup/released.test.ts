// The fixture is an invented farm, backed up by the first release. Never regenerate it.
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';
import { runCommand } from '../../test/server-process';
import { createTestStorage, startTestServer } from '../../test/test-server';

test('what the first release stored opens whole', async () => {
  const { env, remove } = await createTestStorage();
  onTestFinished(remove);
  const file = join(env.DATA_DIR, 'backup.gz');
  writeFileSync(file, gzipSync(readFileSync(new URL('fixtures/schema-1.txt', import.meta.url))));
  expect(await runCommand(['restore', file], env)).toMatchObject({ exitCode: 0 });

  const server = await startTestServer({ env });
  const farmer = await server.signIn('camille@example.org');
  const itemsOf = async (path: string) => (await farmer.get(path)).items;
  const [crop] = await itemsOf('/crops');
  expect(await farmer.get(`/crops/${crop.id}/position`)).toMatchObject({
    soldTonnes: 20,
    averagePriceEurT: 215,
  });
  expect(await farmer.post('/sync', {})).toMatchObject({
    sales: [{ channel: 'phone' }, { channel: 'app' }],
    notes: [{ text: 'Private b60ccf3c' }],
    negotiatedQuotes: [{ priceEurT: 215, tonnes: 10 }],
  });
  expect(await itemsOf(`/bids?cropId=${crop.id}`)).toContainEqual(
    expect.objectContaining({ buyerName: 'Coop du Test', followed: true, ownTransport: true }),
  );
  expect(await itemsOf('/strategies')).toMatchObject([{ targetPriceEurT: 400 }]);
  expect(await itemsOf('/offers')).toHaveLength(3);
  expect(await itemsOf('/alerts')).toHaveLength(2);
  expect(await itemsOf('/support/messages')).toHaveLength(1);
  expect(
    await itemsOf('/quotes?market=physical&cropType=wheat&region=Rouen&range=1M'),
  ).toMatchObject([{ price: 212.5 }]);
});
