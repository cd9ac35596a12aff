import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { forOperator } from '../access/guard';
import type { Feature } from '../feature';
import { backupLines } from './dump';

export const backupFeature: Feature = {
  routes(api, { db }) {
    api.get(
      '/operator/backup',
      {
        config: forOperator,
        compress: false,
        exposeHeadRoute: false,
        schema: { summary: 'Everything stored, as of one moment' },
      },
      (_request, reply) => {
        const file = createGzip();
        const snapshot = { isolationLevel: 'repeatable read', accessMode: 'read only' } as const;
        // A failure breaks the reply off, so that it cannot be taken for a whole backup.
        db.transaction((tx) => pipeline(backupLines(tx), file), snapshot).catch((error: Error) =>
          file.destroy(error),
        );
        return reply.type('application/gzip').send(file);
      },
    );
  },
};
