import { emailField } from '@cropprice/core/accounts/schemas';
import * as client from 'openid-client';
import { Refusal } from '../http/refusal';
import type { OidcProvider } from '../settings';

/** What the browser keeps, in a cookie, while it is away at the provider. */
export interface OidcAttempt {
  state: string;
  codeVerifier: string;
}

const TIMEOUT_SECONDS = 10;

/** The OpenID Connect code flow with one provider, reduced to its outcome: a verified address. */
export function createOidcClient(provider: OidcProvider, redirectUri: string) {
  const issuer = new URL(provider.issuer);
  let discovered: client.Configuration | undefined;

  // On first use, so that a provider that is down does not keep the server from starting.
  const configuration = async () =>
    (discovered ??= await client.discovery(
      issuer,
      provider.clientId,
      provider.clientSecret,
      client.ClientSecretBasic(provider.clientSecret),
      {
        timeout: TIMEOUT_SECONDS,
        execute: issuer.protocol === 'http:' ? [client.allowInsecureRequests] : [],
      },
    ));

  return {
    async begin(): Promise<{ url: string; attempt: OidcAttempt }> {
      const attempt = {
        state: client.randomState(),
        codeVerifier: client.randomPKCECodeVerifier(),
      };
      const url = client.buildAuthorizationUrl(await configuration(), {
        redirect_uri: redirectUri,
        scope: 'openid email',
        state: attempt.state,
        code_challenge: await client.calculatePKCECodeChallenge(attempt.codeVerifier),
        code_challenge_method: 'S256',
      });
      return { url: url.href, attempt };
    },

    async verifiedEmail(query: string, attempt: OidcAttempt): Promise<string> {
      const config = await configuration();
      const tokens = await client.authorizationCodeGrant(config, new URL(redirectUri + query), {
        expectedState: attempt.state,
        pkceCodeVerifier: attempt.codeVerifier,
        idTokenExpected: true,
      });
      const identity = tokens.claims();
      const claims =
        identity && identity.email === undefined
          ? await client.fetchUserInfo(config, tokens.access_token, identity.sub)
          : identity;
      const email = emailField.safeParse(claims?.email);
      if (!email.success || claims?.email_verified !== true) {
        throw new Refusal(403, 'email_unverified');
      }
      return email.data;
    },
  };
}
