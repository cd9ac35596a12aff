import type { Role } from '@cropprice/core/accounts/schemas';
import type { Clock } from '@cropprice/core/dates';
import {
  LIVE_PING_MS,
  LIVE_TOKEN_REFUSED,
  type LiveEvent,
  type LiveMessage,
} from '@cropprice/core/live';
import type { WebSocket } from 'ws';
import type { Caller } from '../access/callers';
import { type Database, type Db, notify } from '../db/database';
import { trackQuiet } from './quiet';

export type Audience = { userIds: string[] } | { role: Role };

export interface LiveClient {
  socket: WebSocket;
  caller: Caller;
  token: string;
}

export interface LiveHub {
  /** Reaches the audience's open apps, on every process, if and when the transaction commits. */
  send: (tx: Db, audience: Audience, event: LiveEvent) => Promise<void>;
  join: (client: LiveClient) => void;
  clientsOf: (userId: string) => LiveClient[];
  close: () => void;
}

const CHANNEL = 'live';
/** Keeps a payload under NOTIFY's 8,000 bytes. */
const USERS_PER_NOTIFY = 180;
/** Past this, a client has stopped reading. It is dropped, and catches up when it returns. */
const MAX_UNSENT_BYTES = 256 * 1024;
const EVERYONE = 'everyone';

function deliver(clients: Iterable<LiveClient>, message: LiveMessage): void {
  const frame = Buffer.from(JSON.stringify(message));
  for (const { socket } of clients) {
    if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
    else socket.send(frame, { binary: false });
  }
}

export async function openLiveHub(database: Database, clock: Clock): Promise<LiveHub> {
  // Each client is in the rooms of its user id, its role, and everyone.
  const rooms = new Map<string, Set<LiveClient>>();
  const room = (name: string): Iterable<LiveClient> => rooms.get(name) ?? [];
  const quiet = trackQuiet();

  await database.listen(CHANNEL, (payload) => {
    const { to, event } = JSON.parse(payload) as { to: string[]; event: LiveEvent };
    quiet.broken(to);
    for (const name of to) deliver(room(name), { type: 'changed', ...event });
  });
  database.onResumed(() => {
    quiet.broken([EVERYONE]);
    deliver(room(EVERYONE), { type: 'ready', quietMs: 0 });
  });

  const heartbeat = setInterval(() => {
    const now = clock();
    for (const { socket, caller } of room(EVERYONE)) {
      if (caller.tokenExpiresAt <= now) socket.close(LIVE_TOKEN_REFUSED);
    }
    deliver(room(EVERYONE), { type: 'ping' });
    quiet.forgetOld();
  }, LIVE_PING_MS);

  return {
    async send(tx, audience, event) {
      const names = 'role' in audience ? [audience.role] : [...new Set(audience.userIds)];
      for (let start = 0; start < names.length; start += USERS_PER_NOTIFY) {
        const to = names.slice(start, start + USERS_PER_NOTIFY);
        await notify(tx, CHANNEL, JSON.stringify({ to, event }));
      }
    },
    join(client) {
      const names = [client.caller.id, String(client.caller.role), EVERYONE];
      for (const name of names) rooms.set(name, (rooms.get(name) ?? new Set()).add(client));
      client.socket.once('close', () => {
        for (const name of names) {
          rooms.get(name)?.delete(client);
          if (rooms.get(name)?.size === 0) rooms.delete(name);
        }
      });
      deliver([client], { type: 'ready', quietMs: quiet.millisecondsIn(names) });
    },
    clientsOf: (userId) => [...room(userId)],
    close: () => clearInterval(heartbeat),
  };
}
