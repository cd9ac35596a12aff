import {
  MAX_PULLED_RECORDS,
  MAX_SYNC_BYTES,
  syncReply,
  syncRequest,
} from '@cropprice/core/sync/protocol';
import { forFarmers } from '../access/guard';
import type { Feature } from '../feature';
import { locate, pull } from './pull';
import { push } from './push';

export const syncFeature: Feature = {
  routes(api, context) {
    api.post(
      '/sync',
      {
        config: forFarmers,
        bodyLimit: MAX_SYNC_BYTES,
        schema: {
          summary: 'Send edited sales, notes and negotiated quotes; get the changes after a cursor',
          body: syncRequest,
          response: { 200: syncReply },
        },
      },
      async ({ caller, body }) => {
        const from = await locate(context.db, caller.id, body.cursor ?? undefined);
        const { refused, sentIds } = await push(context, caller.id, body);
        const changes = await pull(context.db, from, body.limit ?? MAX_PULLED_RECORDS, sentIds);
        return { ...changes, refused, serverTime: context.clock().toISOString() };
      },
    );
  },
};
