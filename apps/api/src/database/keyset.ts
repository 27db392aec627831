import type { Page, PageQuery } from '@toeboard/contracts';
import { asc, desc, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import { InvalidFieldError } from '../common/errors';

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

  constructor(
    private readonly columns: Record<Key, SQLWrapper>,
    private readonly direction: 'asc' | 'desc' = 'asc',
  ) {
    this.orderBy = Object.values<SQLWrapper>(columns).map(direction === 'asc' ? asc : desc);
  }

  matchAfterCursor({ cursor }: PageQuery): SQL | undefined {
    if (!cursor) return undefined;
    const columns = Object.values<SQLWrapper>(this.columns);
    const values = decodeCursor(cursor, columns.length);
    return this.direction === 'asc' ? sql`${columns} > ${values}` : sql`${columns} < ${values}`;
  }

  toPage<Row extends Record<Key, CursorValue>>(rows: Row[], { limit }: PageQuery): Page<Row> {
    const lastRow = rows[limit - 1];
    if (!lastRow || rows.length <= limit) return { items: rows, nextCursor: null };
    const values = Object.keys(this.columns).map((key) => lastRow[key as Key]);
    const nextCursor = Buffer.from(JSON.stringify(values)).toString('base64url');
    return { items: rows.slice(0, limit), nextCursor };
  }
}

export function mapPage<Row, Item>(page: Page<Row>, toItem: (row: Row) => Item): Page<Item> {
  return { items: page.items.map(toItem), nextCursor: page.nextCursor };
}
