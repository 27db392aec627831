import type { Page, PageQuery } from '@toeboard/contracts';
import { asc, desc, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import { InvalidFieldError } from '../common/errors';
import { bindValue, type Operand } from './sql';

const cursorValuesSchema = z.array(z.union([z.string(), z.number(), z.boolean()]));
type CursorValue = z.infer<typeof cursorValuesSchema>[number];

function decodeCursor(cursor: string, valueCount: number): CursorValue[] {
  try {
    const json: unknown = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    return cursorValuesSchema.length(valueCount).parse(json);
  } catch {
    throw new InvalidFieldError('cursor', 'cursor must be a nextCursor value from the same list');
  }
}

/**
 * Keyset pagination. `columns` maps row properties to non-null sort expressions that are unique
 * together. Query `limit + 1` rows, so that `toPage` can tell whether another page follows.
 */
export class Keyset<Key extends string> {
  readonly orderBy: SQL[];
  /** Selects a row's sort values as JSON text, for `toItemPage`. */
  readonly sortValues: SQL<string>;

  constructor(
    private readonly columns: Record<Key, SQLWrapper>,
    private readonly direction: 'asc' | 'desc' = 'asc',
  ) {
    this.orderBy = Object.values<SQLWrapper>(columns).map(direction === 'asc' ? asc : desc);
    this.sortValues = sql`json_build_array${Object.values(columns)}::text`;
  }

  matchAfterCursor({ cursor }: { cursor?: Operand<string> }): SQL | undefined {
    if (!cursor) return undefined;
    const columns = Object.values<SQLWrapper>(this.columns);
    const values = columns.map((_, index) =>
      bindValue<string>(cursor, (text) => decodeCursor(text, columns.length)[index]),
    );
    return this.direction === 'asc' ? sql`${columns} > ${values}` : sql`${columns} < ${values}`;
  }

  toPage<Row extends Record<Key, CursorValue>>(rows: Row[], query: PageQuery): Page<Row> {
    const keys = Object.keys(this.columns) as Key[];
    return buildPage(rows, query, (row) => JSON.stringify(keys.map((key) => row[key])));
  }
}

function buildPage<Row>(
  rows: Row[],
  { limit }: PageQuery,
  getSortValues: (row: Row) => string,
): Page<Row> {
  const lastRow = rows[limit - 1];
  if (!lastRow || rows.length <= limit) return { items: rows, nextCursor: null };
  const nextCursor = Buffer.from(getSortValues(lastRow)).toString('base64url');
  return { items: rows.slice(0, limit), nextCursor };
}

/** Builds a page from rows that hold a finished item beside `Keyset.sortValues`. */
export function toItemPage<Item>(
  rows: { item: Item; sortValues: string }[],
  query: PageQuery,
): Page<Item> {
  return mapPage(
    buildPage(rows, query, ({ sortValues }) => sortValues),
    ({ item }) => item,
  );
}

export interface PageValues {
  cursor?: string;
  rowLimit: number;
}

/** Returns the values that a prepared statement binds to read one page. */
export function getPageValues({ cursor, limit }: PageQuery): PageValues {
  return { cursor: cursor || undefined, rowLimit: limit + 1 };
}

export function mapPage<Row, Item>(page: Page<Row>, toItem: (row: Row) => Item): Page<Item> {
  return { items: page.items.map(toItem), nextCursor: page.nextCursor };
}
