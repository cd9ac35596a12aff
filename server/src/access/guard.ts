// Who may call what. Every route declares `config.access`; one that does not stops the start.
import type { Role } from '@cropprice/core/accounts/schemas';
import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { Refusal } from '../http/refusal';
import type { Caller } from './callers';
import { hashSecret } from './secrets';

/** `session` is anyone signed in, even before choosing a role or after asking for deletion. */
export type Access = 'public' | 'operator' | 'session' | readonly Role[];

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    /** Set on every route that is neither public nor the operator's. */
    caller: Caller;
  }
}

export const forAnyone = { access: 'public' } as const;
export const forOperator = { access: 'operator' } as const;
export const forAnySession = { access: 'session' } as const;
export const forFarmers = { access: ['farmer'] } as const;
export const forBuyers = { access: ['buyer'] } as const;
export const forAgents = { access: ['agent'] } as const;
export const forAnyRole = { access: ['farmer', 'buyer', 'agent'] } as const;

export function describeAccess(access: Access): string {
  if (access === 'public') return 'Needs no token.';
  if (access === 'operator') return 'Takes the operator key as its bearer token.';
  return access === 'session' ? 'For anyone signed in.' : `For the roles: ${access.join(', ')}.`;
}

/**
 * Signed-in people are limited one by one, so a village behind one address is not locked out.
 * The IPv6 addresses of one /64 count as one, since a single subscriber has them all.
 */
export const rateLimitKey = (request: FastifyRequest): string =>
  (request.caller as Caller | undefined)?.id ?? normalizeIP(request.ip);

/** The buyer that a caller on a `forBuyers` route speaks for. */
export function buyerIdOf({ buyerId }: Caller): string {
  if (!buyerId) throw new Refusal(403, 'forbidden');
  return buyerId;
}

function checkRole(caller: Caller, roles: readonly Role[]): void {
  if (caller.deletionRequestedAt) throw new Refusal(403, 'deletion_pending');
  if (!caller.role) throw new Refusal(403, 'profile_required');
  if (!roles.includes(caller.role)) throw new Refusal(403, 'forbidden');
}

export function guardRoutes(api: Api, { callers, settings }: Context): void {
  // Hashes are compared, so the time taken says nothing about the key.
  const operatorKeyHash = hashSecret(settings.operatorKey);

  api.decorateRequest('caller');
  api.addHook('onRoute', ({ config, method, url }) => {
    if (!config?.access) throw new Error(`${String(method)} ${url} declares no access rule`);
  });
  api.addHook('onRequest', async (request, reply) => {
    void reply.header('cache-control', 'no-store');
    const { access = [] } = request.routeOptions.config;
    if (access === 'public') return;

    const token = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (!token) throw new Refusal(401, 'unauthorized');
    if (access === 'operator' && hashSecret(token) === operatorKeyHash) return;

    const caller = await callers.identify(token);
    if (!caller) throw new Refusal(401, 'unauthorized');
    if (access === 'operator') throw new Refusal(403, 'forbidden');
    if (access !== 'session') checkRole(caller, access);
    request.caller = caller;
  });
}
