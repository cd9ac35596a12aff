import type { ServerResponse } from 'node:http';
import type { FastifyInstance } from 'fastify';

/** Less than the 90 seconds after which systemd kills a service. */
const GRACE_MS = 60_000;
const CHECK_EVERY_MS = 20;

/**
 * Gives the function that closes the app once its requests are answered. Left to itself, Node
 * would also wait for connections that carry none, such as those that browsers open in advance.
 */
export function prepareShutdown(app: FastifyInstance): () => Promise<void> {
  let unanswered = 0;
  app.server.on('request', (_request, response: ServerResponse) => {
    unanswered += 1;
    response.once('close', () => (unanswered -= 1));
  });

  return async () => {
    const deadline = performance.now() + GRACE_MS;
    const check = setInterval(() => {
      if (unanswered === 0 || performance.now() > deadline) app.server.closeAllConnections();
    }, CHECK_EVERY_MS);
    await app.close().finally(() => clearInterval(check));
  };
}
