import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';

/**
 * Builds an INSERT that binds `rows` as one JSON parameter, so it has no parameter limit and costs
 * little per row. `rows` must not be empty. A column that no row sets gets its default; one that only
 * some rows set is null in the others. `ON CONFLICT` and `RETURNING` may be appended.
 */
export function buildBulkInsert<Table extends PgTable>(
  table: Table,
  rows: readonly Table['$inferInsert'][],
): SQL {
  const columns = Object.entries(getTableColumns(table)).filter(([key]) =>
    rows.some((row: Record<string, unknown>) => row[key] !== undefined),
  );
  const columnNames = columns.map(([key]) => `"${toSnakeCase(key)}"`).join(', ');
  const recordFields = columns.map(([key, column]) => `"${key}" ${column.getSQLType()}`).join(', ');
  return sql`
    insert into ${table} (${sql.raw(columnNames)})
    select * from json_to_recordset(${JSON.stringify(rows)}::json) as input(${sql.raw(recordFields)})`;
}
