// A reply that is serialised and compressed once, and then sent many times.
import { hash } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import type { FastifyReply } from 'fastify';

export interface ReadyReply {
  plain: Buffer;
  gzipped: Buffer;
  etag: string;
}

export function prepareReply(body: unknown): ReadyReply {
  const plain = Buffer.from(JSON.stringify(body));
  // From the content, so that every process gives the same tag.
  return { plain, gzipped: gzipSync(plain), etag: `W/"${hash('md5', plain, 'base64url')}"` };
}

const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(?:\.0*)?\s*(?:,|$))/i;

export function sendReady(reply: FastifyReply, { plain, gzipped, etag }: ReadyReply): FastifyReply {
  const { headers } = reply.request;
  void reply.headers({ etag, 'cache-control': 'private, no-cache', vary: 'accept-encoding' });
  if (headers['if-none-match']?.includes(etag)) return reply.status(304).send();
  void reply.type('application/json; charset=utf-8');
  return ACCEPTS_GZIP.test(headers['accept-encoding'] ?? '')
    ? reply.header('content-encoding', 'gzip').send(gzipped)
    : reply.send(plain);
}
