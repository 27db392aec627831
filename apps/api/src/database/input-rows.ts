import { sql, type Column, type SQL } from 'drizzle-orm';
import { bindBinaryArray } from './binary-array';

/**
 * Builds a SELECT that returns `rows`, with a field for each entry of `columns`. It binds one parameter
 * per column, so it has no limit on the row count. An undefined value is null. It does not support
 * `bytea` columns.
 */
export function selectInputRows(
  columns: readonly [key: string, column: Column][],
  rows: readonly Record<string, unknown>[],
): SQL {
  const fields = columns.map(([key, column], index) => {
    const typeName = column.getSQLType();
    const values = rows.map((row) => {
      const value = row[key] ?? null;
      return value === null ? null : String(column.mapToDriverValue(value));
    });
    // A value that all rows share is sent and parsed once. The first array gives the row count.
    const isShared = index > 0 && values.every((value) => value === values[0]);
    const source = isShared
      ? sql.param(values[0])
      : sql`unnest(${bindBinaryArray(typeName === 'uuid' ? 'uuid' : 'text', values)})`;
    return sql`${source}::${sql.raw(typeName)} as ${sql.identifier(key)}`;
  });
  return sql`select ${sql.join(fields, sql`, `)}`;
}
