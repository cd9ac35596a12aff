import { existsSync } from 'node:fs';
import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { webAppFolder } from '../paths';
import { notFound } from './refusal';

const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

/** Files are looked up per request, so the API starts without a web build and serves a later one. */
export async function serveWebApp(app: FastifyInstance): Promise<void> {
  await app.register(fastifyStatic, {
    root: webAppFolder,
    preCompressed: true,
    suppressWarning: true,
    cacheControl: false,
    setHeaders(reply, path) {
      const lasting = HASHED_NAME.test(path);
      void reply.header('cache-control', lasting ? 'max-age=31536000, immutable' : 'no-cache');
    },
  });

  app.setNotFoundHandler((request, reply) => {
    const wantsPage = request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (!wantsPage || request.url.startsWith('/api/')) throw notFound();
    if (existsSync(join(webAppFolder, 'index.html'))) return reply.sendFile('index.html');
    return reply
      .status(503)
      .type('text/plain')
      .send('The API is running, but the web app is not built. Run: npm run build:web\n');
  });
}
