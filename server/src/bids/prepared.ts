import type { Db } from '../db/database';

/** Builds each shape of a statement once per database; PostgreSQL then plans it once as well. */
export function preparedOnce<Shape, Statement>(
  name: string,
  build: (db: Db, shape: Shape) => { prepare: (name: string) => Statement },
): (db: Db, shape: Shape) => Statement {
  const known = new WeakMap<Db, Map<string, Statement>>();
  return (db, shape) => {
    const statements = known.get(db) ?? new Map<string, Statement>();
    const key = JSON.stringify(shape);
    const statement = statements.get(key) ?? build(db, shape).prepare(`${name}_${statements.size}`);
    known.set(db, statements.set(key, statement));
    return statement;
  };
}
