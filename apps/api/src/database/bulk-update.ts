import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { selectInputRows } from './input-rows';

/**
 * Builds an UPDATE by `id` of any number of `rows`, which must not be empty. It sets the columns named
 * by `keys`, and ignores the other properties of `rows`.
 */
export function buildBulkUpdate<
  Table extends PgTable & { id: PgColumn },
  Key extends keyof Table['$inferSelect'] & string,
>(
  table: Table,
  keys: readonly Key[],
  rows: readonly (Pick<Table['$inferSelect'], Key> & { id: string })[],
): SQL {
  const inputKeys: string[] = ['id', ...keys];
  const columns = Object.entries(getTableColumns(table)).filter(([key]) => inputKeys.includes(key));
  const assignments = keys.map((key) => `"${toSnakeCase(key)}" = input."${key}"`);
  return sql`
    update ${table} set ${sql.raw(assignments.join(', '))}
    from (${selectInputRows(columns, rows)}) as input
    where ${table.id} = input.id`;
}
