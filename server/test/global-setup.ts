// Creating an embedded database takes seconds, so every test server starts from a copy of one.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openEmbedded } from '../src/db/embedded';

export default async function setup({ provide }) {
  const folder = mkdtempSync(join(tmpdir(), 'cropprice-template-'));
  await (await openEmbedded(folder)).close();
  provide('templateFolder', folder);
  return () => rmSync(folder, { recursive: true });
}
