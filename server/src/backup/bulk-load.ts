import { sql } from 'drizzle-orm';
import { type Db, queryRows } from '../db/database';

/** In the order in which they can be built: a foreign key needs the key that it refers to. */
const KEYS_AND_INDEXES = sql`
  select format('alter table %s add constraint %I %s',
      conrelid::regclass, conname, pg_get_constraintdef(oid)) as build,
    format('alter table %s drop constraint %I', conrelid::regclass, conname) as remove,
    contype = 'f' as is_foreign
  from pg_constraint where connamespace = 'public'::regnamespace and contype in ('p', 'u', 'f')
  union all
  select pg_get_indexdef(oid), format('drop index %s', oid::regclass), false
  from pg_class where relnamespace = 'public'::regnamespace and relkind = 'i'
    and oid not in (select conindid from pg_constraint)
  order by is_foreign`;

/** Builds and checks every key and index once, after `load`, which is quicker than row by row. */
export async function bulkLoad(tx: Db, load: () => Promise<void>): Promise<void> {
  const parts = await queryRows<{ build: string; remove: string }>(tx, KEYS_AND_INDEXES);
  for (const { remove } of parts.toReversed()) await tx.execute(sql.raw(remove));
  await load();
  for (const { build } of parts) await tx.execute(sql.raw(build));
}
