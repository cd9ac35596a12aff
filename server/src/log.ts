import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { pino } from 'pino';
import type { Settings } from './settings';

// A failed query's error quotes its values, which are users' own text and figures.
function withoutValues(error: Error) {
  const cause = error instanceof DrizzleQueryError ? (error.cause ?? new Error()) : error;
  return {
    message: cause.message,
    code: (cause as NodeJS.ErrnoException).code,
    query: error instanceof DrizzleQueryError ? error.query : undefined,
    stack: cause.stack,
  };
}

/** JSON lines on standard error. A request is logged by its route, never its query or headers. */
export const createLog = (settings: Settings) =>
  pino(
    {
      level: settings.logLevel,
      serializers: {
        err: withoutValues,
        req: (request: FastifyRequest) => ({
          method: request.method,
          route: request.routeOptions.url,
        }),
      },
    },
    process.stderr,
  );
