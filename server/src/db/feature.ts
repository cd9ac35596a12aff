import { HOUR_MS } from '@cropprice/core/dates';
import { sql } from 'drizzle-orm';
import type { Feature } from '../feature';

export const databaseFeature: Feature = {
  jobs: [
    {
      name: 'vacuum the embedded database, which has no autovacuum',
      everyMs: HOUR_MS,
      async run({ db, settings }) {
        if (!settings.databaseUrl) await db.execute(sql`vacuum analyze`);
      },
      waitsFirst: true,
    },
  ],
};
