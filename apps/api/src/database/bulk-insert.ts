import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import { selectInputRows } from './input-rows';

/**
 * Builds an INSERT of any number of `rows`, which must not be empty. A column that no row sets gets its
 * default; one that only some rows set is null in the others.
 */
export function buildBulkInsert<Table extends PgTable>(
  table: Table,
  rows: readonly Table['$inferInsert'][],
): SQL {
  const columns = Object.entries(getTableColumns(table)).filter(([key]) =>
    rows.some((row: Record<string, unknown>) => row[key] !== undefined),
  );
  const columnNames = columns.map(([key]) => `"${toSnakeCase(key)}"`).join(', ');
  return sql`insert into ${table} (${sql.raw(columnNames)}) ${selectInputRows(columns, rows)}`;
}
