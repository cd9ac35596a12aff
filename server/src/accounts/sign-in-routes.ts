import {
  codeRequest,
  codeSignIn,
  refreshRequest,
  sessionSchema,
} from '@cropprice/core/accounts/schemas';
import { forAnyone, forAnySession } from '../access/guard';
import type { Context } from '../context';
import type { Api } from '../http/api';
import type { Settings } from '../settings';
import { createCodeMailer } from './code-mail';
import { redeemCode, sendCode } from './codes';
import { clearRefreshCookie, refreshCookie, sessionReply } from './session-reply';
import { endSession, openSession, resumeSession } from './sessions';

export const forSigningIn = (settings: Settings) => ({
  ...forAnyone,
  rateLimit: { max: settings.signInsPerMinute },
});

export function signInRoutes(api: Api, context: Context): void {
  const { db, settings } = context;
  const mailCode = createCodeMailer(context);
  const response = { 200: sessionSchema };

  api.post(
    '/auth/code',
    {
      config: forSigningIn(settings),
      schema: { summary: 'E-mail a one-time sign-in code', body: codeRequest },
    },
    async ({ body: { email, language } }) => {
      await sendCode(context, email, (code) => mailCode(email, code, language));
      return { sent: true };
    },
  );

  api.post(
    '/auth/session',
    {
      config: forSigningIn(settings),
      schema: { summary: 'Sign in with the code', body: codeSignIn, response },
    },
    async ({ body: { email, code, cookie } }, reply) => {
      await redeemCode(context, email, code);
      return sessionReply(reply, settings, await openSession(context, email), cookie);
    },
  );

  api.post(
    '/auth/refresh',
    {
      config: forAnyone,
      schema: {
        summary: 'Get a new token, with the refresh credential in the body or the cookie',
        body: refreshRequest,
        response,
      },
    },
    async (request, reply) => {
      const given = request.body.refreshToken;
      const session = await resumeSession(context, given ?? refreshCookie(request, settings) ?? '');
      return sessionReply(reply, settings, session, given === undefined);
    },
  );

  api.delete(
    '/auth/session',
    { config: forAnySession, schema: { summary: 'Sign out of this device' } },
    async ({ caller }, reply) => {
      await db.transaction((tx) => endSession(tx, context, caller.sessionId));
      return clearRefreshCookie(reply, settings).status(204).send();
    },
  );
}
