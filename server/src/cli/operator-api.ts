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

/** The server answered, and did nothing of what was asked. */
export class CommandRefused extends OperatorError {}

function operatorApi(url: string, { operatorKey }: Settings): OperatorApi {
  async function send(path: string, init: RequestInit = {}) {
    const headers = new Headers(init.headers);
    headers.set('authorization', `Bearer ${operatorKey}`);
    const response = await fetch(url + API_PREFIX + path, { ...init, headers });
    if (response.ok) return response;
    if (response.status === 401) {
      throw new CommandRefused('The running server has another OPERATOR_KEY. Set the same one.');
    }
    // A server that is shutting down answers in Fastify's words, not in ours.
    if (response.status === 503) throw new CommandRefused('The server is stopping. Try again.');
    const { message } = ((await response.json()) as ErrorBody).error;
    throw response.status < 500 ? new CommandRefused(message) : new OperatorError(message);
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

/** `fetch` fails so when a connection cannot be made, or breaks. */
function blameConnection(url: string, error: unknown): never {
  if (!(error instanceof TypeError && error.cause instanceof Error)) throw error;
  throw new OperatorError(`The server at ${url} stopped answering: ${error.cause.message}`);
}

/**
 * Commands always speak HTTP: to the server that holds the embedded database or, when there is
 * none, to a private one that lasts as long as the command.
 */
export async function withOperatorApi<Result>(work: (api: OperatorApi) => Promise<Result>) {
  const settings = readSettings(process.env);
  const runningUrl = settings.databaseUrl ? undefined : lockHolder(settings.dataDir)?.url;
  const workOn = (url: string) =>
    work(operatorApi(url, settings)).catch((error: unknown) => blameConnection(url, error));
  if (runningUrl) return workOn(runningUrl);

  const { startServer } = await import('../server');
  const server = await startServer(
    { ...settings, host: '127.0.0.1', port: 0 },
    { runsJobs: false },
  );
  return workOn(server.url).finally(server.close);
}
