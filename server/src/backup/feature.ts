import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { sql } from 'drizzle-orm';
import { forOperator } from '../access/guard';
import { type Db, queryRows } from '../db/database';
import type { Feature } from '../feature';
import { END_MARK, headingOf, tablesInOrder } from './format';

const ROWS_PER_LINE = 2000;

async function* backupLines(tx: Db): AsyncGenerator<string> {
  yield `${await headingOf(tx)}\n`;
  for (const table of await tablesInOrder(tx)) {
    await tx.execute(
      sql`declare dump cursor for select to_json(t)::text as json from ${sql.identifier(table)} t`,
    );
    for (;;) {
      const rows = await queryRows<{ json: string }>(
        tx,
        sql.raw(`fetch ${ROWS_PER_LINE} from dump`),
      );
      if (rows.length === 0) break;
      yield `${table}\t[${rows.map(({ json }) => json).join()}]\n`;
    }
    await tx.execute(sql`close dump`);
  }
  yield `${END_MARK}\n`;
}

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
