import { and, getTableColumns, getTableName, type SQL } from 'drizzle-orm';
import { getTableConfig, type PgColumn } from 'drizzle-orm/pg-core';
import { iteratePages } from '../../common/iterate-pages';
import type { Executor } from '../../database/database';
import { Keyset } from '../../database/keyset';
import type { CellValue, Sheet } from '../../output/sheet/sheet';
import type { ExportedTable } from './exported-tables';

type Scalar = string | number | boolean;
type TableRow = Record<string, Scalar | object | null>;

export const EXPORT_BATCH_SIZE = 1000;

/** Columns that exist only for an index, and repeat other columns. */
const INDEX_ONLY_KEYS = new Set(['nameKey', 'searchName', 'searchText', 'sortKey', 'sortName']);

function buildSelection({ table, overrides }: ExportedTable): Record<string, PgColumn | SQL> {
  const selection: Record<string, PgColumn | SQL> = {};
  for (const [key, expression] of Object.entries({ ...getTableColumns(table), ...overrides })) {
    if (expression && !INDEX_ONLY_KEYS.has(key)) selection[key] = expression;
  }
  return selection;
}

function buildKeyset({ table, sortColumns }: ExportedTable): Keyset<string> {
  const { columns, primaryKeys } = getTableConfig(table);
  const keyColumns =
    sortColumns ?? primaryKeys[0]?.columns ?? columns.filter(({ primary }) => primary);
  // The schema names no column explicitly, so `name` is the property name.
  return new Keyset(Object.fromEntries(keyColumns.map((column) => [column.name, column])));
}

function toCellValue(value: TableRow[string] | undefined): CellValue {
  return value !== null && typeof value === 'object' ? JSON.stringify(value) : value;
}

/** One query per batch, so that a slow download holds no database connection. */
export function buildTableSheet(
  executor: Executor,
  exported: ExportedTable,
  orgId: string,
): Sheet<TableRow> {
  const selection = buildSelection(exported);
  const order = buildKeyset(exported);
  return {
    name: getTableName(exported.table),
    columns: Object.keys(selection).map((key) => ({
      header: key,
      getValue: (row) => toCellValue(row[key]),
    })),
    batches: iteratePages(async (cursor) => {
      const query = { cursor, limit: EXPORT_BATCH_SIZE };
      const rows = await executor
        .select(selection)
        .from(exported.table)
        .where(and(exported.matchRows(orgId), order.matchAfterCursor(query)))
        .orderBy(...order.orderBy)
        .limit(query.limit + 1);
      return order.toPage(rows as Record<string, Scalar>[], query);
    }),
  };
}
