import { createReadStream, createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';
import type { Command } from 'commander';
import { OperatorError } from '../operator-error';
import { readSettings } from '../settings';
import { withOperatorApi } from './operator-api';

/** A missing folder, a full disk or a damaged archive is the operator's to mend. */
function blameFile(file: string, error: unknown): never {
  const isFileFault = error instanceof Error && 'errno' in error;
  throw isFileFault ? new OperatorError(`${file}: ${error.message}`) : error;
}

async function backUp(file: string): Promise<void> {
  // Written aside, so that a failure never spoils an earlier backup of the same name.
  const draft = `${file}.partial`;
  try {
    await withOperatorApi(async (api) => {
      const { body } = await api.send('/operator/backup');
      await pipeline(body ?? [], createWriteStream(draft, { mode: 0o600, flush: true }));
    });
    await rename(draft, file);
  } catch (error) {
    await rm(draft, { force: true });
    blameFile(file, error);
  }
  console.log(`Backed up to ${file}.`);
}

// A generator, so that reading starts only once something takes the lines.
async function* linesOf(file: string): AsyncGenerator<string> {
  const text = createGunzip();
  createReadStream(file)
    .on('error', (error) => text.destroy(error))
    .pipe(text);
  yield* createInterface({ input: text });
}

async function restore(file: string): Promise<void> {
  const { openDatabase } = await import('../db/open');
  const { restoreBackup } = await import('../backup/restore');
  const { createLog } = await import('../log');
  const settings = readSettings(process.env);
  const { db, close } = await openDatabase(settings, createLog(settings));
  await db
    .transaction((tx) => restoreBackup(tx, linesOf(file)))
    .catch((error: unknown) => blameFile(file, error))
    .finally(close);
  console.log(`Restored from ${file}.`);
}

export function addBackupCommands(program: Command): void {
  program
    .command('backup <file>')
    .description('save everything stored, with the server running or stopped')
    .action(backUp);
  program
    .command('restore <file>')
    .description('fill a new, empty database from a backup, with the server stopped')
    .action(restore);
}
