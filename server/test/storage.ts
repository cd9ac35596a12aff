import { randomUUID } from 'node:crypto';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

async function runOn(connectionString: string, statement: string) {
  const client = new pg.Client({ connectionString });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A data folder of its own and, given `postgresUrl`, a database of its own on that server. */
export async function createStorage({ postgresUrl = '', templateFolder = '', demo = false } = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'cropprice-test-'));
  const env: Record<string, string> = { DATA_DIR: folder };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  if (postgresUrl) {
    await runOn(postgresUrl, `create database ${name}`);
    env.DATABASE_URL = new URL(`/${name}`, postgresUrl).href;
  } else if (templateFolder) {
    cpSync(templateFolder, join(folder, demo ? 'demo' : '.'), { recursive: true });
  }
  return {
    env,
    async remove() {
      if (postgresUrl) await runOn(postgresUrl, `drop database ${name} with (force)`);
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
