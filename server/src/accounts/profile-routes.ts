import { profileInput, profileSchema } from '@cropprice/core/accounts/schemas';
import { forAnySession } from '../access/guard';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { readProfile, saveProfile } from './profiles';

export function profileRoutes(api: Api, context: Context): void {
  const { db } = context;
  const response = { 200: profileSchema };

  api.get(
    '/profile',
    { config: forAnySession, schema: { summary: 'The caller’s profile', response } },
    ({ caller }) => readProfile(db, caller.id),
  );

  api.put(
    '/profile',
    {
      config: forAnySession,
      schema: { summary: 'Choose a role, or edit the profile', body: profileInput, response },
    },
    async ({ caller, body }) => {
      await db.transaction((tx) => saveProfile(tx, context, caller.id, body));
      return readProfile(db, caller.id);
    },
  );
}
