import type { ErrorBody } from '@cropprice/core/problems/index';
import { lockHolder } from '../db/folder-lock';
import { API_PREFIX } from '../http/api';
import { OperatorError } from '../operator-error';
import { readSettings, type Settings } from '../settings';

export interface OperatorApi {
  /** Throws the server's message on a refusal. */
  send: (path: string, init?: RequestInit) => Promise<Response>;
  json: <Reply>(method: string, path: string, body?: unknown) => Promise<Reply>;
}

function operatorApi(url: string, { operatorKey }: Settings): OperatorApi {
  async function send(path: string, init: RequestInit = {}) {
    const headers = new Headers(init.headers);
    headers.set('authorization', `Bearer ${operatorKey}`);
    const response = await fetch(url + API_PREFIX + path, { ...init, headers });
    if (response.ok) return response;
    if (response.status === 401) {
      throw new OperatorError('The running server has another OPERATOR_KEY. Set the same one.');
    }
    throw new OperatorError(((await response.json()) as ErrorBody).error.message);
  }
  return {
    send,
    async json<Reply>(method: string, path: string, body?: unknown) {
      const headers = { 'content-type': 'application/json' };
      const response = await send(path, { method, headers, body: JSON.stringify(body) });
      return (await response.json()) as Reply;
    },
  };
}

/**
 * Commands always speak HTTP: to the server that holds the embedded database or, when there is
 * none, to a private one that lasts as long as the command.
 */
export async function withOperatorApi<Result>(work: (api: OperatorApi) => Promise<Result>) {
  const settings = readSettings(process.env);
  const runningUrl = settings.databaseUrl ? undefined : lockHolder(settings.dataDir)?.url;
  if (runningUrl) return work(operatorApi(runningUrl, settings));

  const { startServer } = await import('../server');
  const server = await startServer(
    { ...settings, host: '127.0.0.1', port: 0 },
    { runsJobs: false },
  );
  try {
    return await work(operatorApi(server.url, settings));
  } finally {
    await server.close();
  }
}
