import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

/**
 * Builds an UPDATE by `id` that binds `rows` as one JSON parameter. It sets the columns named by
 * `keys`, and ignores the other properties of `rows`.
 */
export function buildBulkUpdate<
  Table extends PgTable & { id: PgColumn },
  Key extends keyof Table['$inferSelect'] & string,
>(
  table: Table,
  keys: readonly Key[],
  rows: readonly (Pick<Table['$inferSelect'], Key> & { id: string })[],
): SQL {
  const inputKeys = ['id' as const, ...keys];
  const inputRows = rows.map((row) => Object.fromEntries(inputKeys.map((key) => [key, row[key]])));
  const recordFields = Object.entries(getTableColumns(table))
    .filter(([key]) => inputKeys.some((inputKey) => inputKey === key))
    .map(([key, column]) => `"${key}" ${column.getSQLType()}`);
  const assignments = keys.map((key) => `"${toSnakeCase(key)}" = input."${key}"`);
  return sql`
    update ${table} set ${sql.raw(assignments.join(', '))}
    from json_to_recordset(${JSON.stringify(inputRows)}::json) as input(${sql.raw(recordFields.join(', '))})
    where ${table.id} = input.id`;
}
