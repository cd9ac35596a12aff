import { type SQL, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

/** The `set` of an upsert of many rows: each of these columns takes its incoming value. */
export const incomingValues = <Column extends string>(...columns: Column[]) =>
  Object.fromEntries(
    columns.map((column) => [column, sql`excluded.${sql.identifier(toSnakeCase(column))}`]),
  ) as Record<Column, SQL>;
