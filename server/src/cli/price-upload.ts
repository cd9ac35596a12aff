import { open } from 'node:fs/promises';
import { basename } from 'node:path';
import { type ImportReport, MAX_FILE_MEGABYTES } from '@cropprice/core/prices/operator-schemas';
import { describeProblem } from '@cropprice/core/problems/index';
import { Presets, SingleBar } from 'cli-progress';
import { OperatorError } from '../operator-error';
import { CommandRefused, withOperatorApi } from './operator-api';

export type Flags = Record<string, string | true>;

export function withQuery(path: string, flags: Flags): string {
  const pairs = Object.entries(flags).map(([name, value]): [string, string] => [name, `${value}`]);
  return `${path}?${new URLSearchParams(pairs).toString()}`;
}

async function openFile(path: string) {
  const file = await open(path).catch((error: Error) => {
    throw new OperatorError(`Cannot read the file: ${error.message}`);
  });
  const stats = await file.stat();
  if (!stats.isDirectory() && stats.size <= MAX_FILE_MEGABYTES * 2 ** 20) {
    return { file, size: stats.size };
  }
  await file.close();
  throw new OperatorError(
    stats.isDirectory()
      ? `${path} is a folder. Name one file.`
      : describeProblem('file_too_large', 'en', { limit: MAX_FILE_MEGABYTES }),
  );
}

/** Sends a file while the server reads it. The bar shows on a terminal only. */
export async function uploadPrices(path: string, flags: Flags): Promise<ImportReport> {
  const { file, size } = await openFile(path);
  const bar = new SingleBar(
    { format: '{step} {bar} {percentage}%', clearOnComplete: true, stream: process.stderr },
    Presets.shades_classic,
  );
  async function* body(): AsyncGenerator<Uint8Array> {
    bar.start(size, 0, { step: 'Reading' });
    for await (const chunk of file.createReadStream() as AsyncIterable<Buffer>) {
      yield chunk;
      bar.increment(chunk.length);
    }
    bar.update(size, { step: 'Storing' });
  }

  try {
    return await withOperatorApi(async (api) => {
      const url = withQuery('/operator/price-imports', { ...flags, fileName: basename(path) });
      const response = await api.send(url, {
        method: 'POST',
        headers: { 'content-type': 'application/octet-stream' },
        body: body(),
        duplex: 'half',
        // Otherwise fetch keeps the whole body in memory, to send it again.
        redirect: 'error',
      });
      return (await response.json()) as ImportReport;
    });
  } catch (error) {
    if (!(error instanceof CommandRefused)) throw error;
    throw new OperatorError(`${path}: ${error.message}\nNothing was stored.`);
  } finally {
    bar.stop();
    await file.close();
  }
}
