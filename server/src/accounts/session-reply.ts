import type { Session } from '@cropprice/core/accounts/schemas';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { API_PREFIX } from '../http/api';
import type { Settings } from '../settings';
import { type OpenedSession, SESSION_LIFE_MS } from './sessions';

// Cookies ignore ports, so the demo and a real server on one machine need different names.
const cookieName = (settings: Settings) => (settings.demo ? 'demo_refresh' : 'refresh');

export const cookieOptions = (settings: Settings) =>
  ({
    httpOnly: true,
    sameSite: 'strict',
    secure: settings.publicUrl?.startsWith('https:') ? true : 'auto',
    path: `${API_PREFIX}/auth`,
  }) as const;

/** A browser gets its refresh credential only as a cookie, out of the page's reach. */
export function sessionReply(
  reply: FastifyReply,
  settings: Settings,
  { refreshToken, ...session }: OpenedSession,
  asCookie: boolean,
): Session {
  if (!asCookie) return { ...session, refreshToken };
  const maxAge = SESSION_LIFE_MS / 1000;
  void reply.setCookie(cookieName(settings), refreshToken, { ...cookieOptions(settings), maxAge });
  return session;
}

export const refreshCookie = (request: FastifyRequest, settings: Settings) =>
  request.cookies[cookieName(settings)];

export const clearRefreshCookie = (reply: FastifyReply, settings: Settings) =>
  reply.clearCookie(cookieName(settings), cookieOptions(settings));
