import { sql, type Placeholder } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { hashText } from '../common/tokens';
import type { Executor } from './database';

const MAX_STATEMENTS_PER_QUERY = 200;

/** A placeholder for each defined value. An undefined value stays undefined, so the SQL can omit its clause. */
export type Placeholders<Values> = {
  [Key in keyof Values]:
    Placeholder<string, Exclude<Values[Key], undefined>> | Extract<Values[Key], undefined>;
};

interface Statement<Row> {
  execute(values: Record<string, unknown>): Promise<Row[]>;
}

export interface StatementBuilder<Row> {
  toSQL(): { sql: string };
  prepare(name: string): Statement<Row>;
}

/**
 * Defines a query that is built and planned once for each `variant` and set of defined values, instead
 * of once for each call. `variant` is plain JSON with the options that change the SQL. `build` never
 * sees the values: each call binds its own.
 */
export function defineQuery<Values extends object, Row, Variant = void>(
  build: (
    executor: Executor,
    placeholders: Placeholders<Values>,
    variant: Variant,
  ) => StatementBuilder<Row>,
): (executor: Executor, values: Values, variant: Variant) => Promise<Row[]> {
  // A Drizzle statement belongs to its executor, which lives as long as its pool or connection.
  const statementsByExecutor = new WeakMap<Executor, LRUCache<string, Statement<Row>>>();

  return (executor, values, variant) => {
    const statements =
      statementsByExecutor.get(executor) ?? new LRUCache({ max: MAX_STATEMENTS_PER_QUERY });
    statementsByExecutor.set(executor, statements);

    const names = Object.keys(values).filter((name) => values[name as keyof Values] !== undefined);
    const key = JSON.stringify([names, variant]);
    let statement = statements.get(key);
    if (!statement) {
      const placeholders = Object.fromEntries(names.map((name) => [name, sql.placeholder(name)]));
      const builder = build(executor, placeholders as Placeholders<Values>, variant);
      // The best plan for a search depends on how common `q` is. An unnamed statement is planned anew.
      statement = builder.prepare(names.includes('q') ? '' : hashText(builder.toSQL().sql));
      statements.set(key, statement);
    }
    return statement.execute(values as Record<string, unknown>);
  };
}
