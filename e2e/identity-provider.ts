import { once } from 'node:events';
import { createServer } from 'node:http';
import type { APIRequestContext } from '@playwright/test';
import Provider from 'oidc-provider';
import { freePort } from '../scripts/postgres.js';

/** A real OpenID Connect provider, at which the visitor is already signed in. `env` sets our server up for it. */
export async function startIdentityProvider(
  whoSignsIn: () => { email: string; email_verified: boolean },
) {
  const identityServer = createServer().listen(0, '127.0.0.1');
  await once(identityServer, 'listening');
  const issuer = `http://127.0.0.1:${identityServer.address().port}`;
  const port = await freePort();
  const publicUrl = `http://127.0.0.1:${port}`;
  const provider = new Provider(issuer, {
    clients: [
      {
        client_id: 'app',
        client_secret: 'secret',
        redirect_uris: [`${publicUrl}/api/v1/auth/social/agri/callback`],
      },
    ],
    claims: { email: ['email', 'email_verified'] },
    // The provider's own login page loads a font from another host.
    features: { devInteractions: { enabled: false } },
    findAccount: (_, sub) => ({ accountId: sub, claims: () => ({ sub, ...whoSignsIn() }) }),
  });
  const answer = provider.callback();
  identityServer.on('request', async (request, response) => {
    if (!request.url.startsWith('/interaction/')) return answer(request, response);
    const grant = new provider.Grant({ accountId: whoSignsIn().email, clientId: 'app' });
    grant.addOIDCScope('openid email');
    const result = {
      login: { accountId: whoSignsIn().email },
      consent: { grantId: await grant.save() },
    };
    await provider.interactionFinished(request, response, result);
  });

  const env = {
    PORT: String(port),
    PUBLIC_URL: publicUrl,
    OIDC_PROVIDERS: JSON.stringify([
      { id: 'agri', name: 'AgriConnect', issuer, clientId: 'app', clientSecret: 'secret' },
    ]),
  };
  return { env, stop: () => identityServer.close() };
}

/** Follows a phone's sign-in through the provider, and gives the address that reopens the app. */
export async function followPhoneSignIn(
  browser: APIRequestContext,
  url: string,
  challenge: string,
) {
  let next = `${url}/api/v1/auth/social/agri?target=phone&challenge=${challenge}`;
  while (next.startsWith('http')) {
    next = new URL((await browser.get(next, { maxRedirects: 0 })).headers().location, next).href;
  }
  return next;
}
