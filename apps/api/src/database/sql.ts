import { searchKey } from '@toeboard/shared';
import { and, or, sql, type Placeholder, type SQL, type SQLWrapper } from 'drizzle-orm';

export const SQL_TRUE: SQL = sql`true`;
export const SQL_FALSE: SQL = sql`false`;

/** A value, or its placeholder in a prepared statement. */
export type Operand<Value> = Value | Placeholder<string, Value>;

/** Binds `encode(value)` as a parameter. For a placeholder, `encode` runs at each execution. */
export function bindValue<Value>(
  operand: Operand<Value>,
  encode: (value: Value) => unknown,
): SQLWrapper {
  return sql.param(operand as Value, { mapToDriverValue: encode });
}

/** Conjunction of the defined `conditions`; true when there are none. */
export function matchAll(...conditions: (SQL | undefined)[]): SQL {
  return and(...conditions) ?? SQL_TRUE;
}

/** Disjunction of the defined `conditions`; false when there are none, unlike Drizzle's `or`. */
export function matchAny(...conditions: (SQL | undefined)[]): SQL {
  return or(...conditions) ?? SQL_FALSE;
}

/** `column` is one of `ids`. It binds a single parameter, whatever the number of ids. */
export function matchIds(column: SQLWrapper, ids: readonly string[]): SQL {
  // Plain equality lets PostgreSQL use the rest of a composite index for ordering.
  if (ids.length === 1) return sql`${column} = ${ids[0]}`;
  return sql`${column} = any(${sql.param(ids)}::uuid[])`;
}

/** `EXISTS` over the rows of `table` that satisfy all `conditions`. */
export function matchExisting(table: SQLWrapper, ...conditions: (SQL | undefined)[]): SQL {
  return sql`exists (select 1 from ${table} where ${matchAll(...conditions)})`;
}

/** Builds the LIKE pattern that finds `text` anywhere. `%` and `_` in `text` are literal. */
export function toSearchPattern(text: string): string {
  return `%${searchKey(text).replace(/[\\%_]/g, '\\$&')}%`;
}

/** Substring search in a column that holds `searchKey(text)`. */
export function matchSearch(
  column: SQLWrapper,
  query: Operand<string> | undefined,
): SQL | undefined {
  if (!query) return undefined;
  return sql`${column} like ${bindValue(query, toSearchPattern)}`;
}

/**
 * Wraps a correlated subquery for a select list. In a single-table select, Drizzle drops the table
 * name from the columns at the top level of a `sql` template; nesting the template keeps it.
 */
export function selectScalar<Value>(subquery: SQL): SQL<Value> {
  return sql<Value>`(${subquery})`;
}
