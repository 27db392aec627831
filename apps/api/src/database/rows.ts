import { isDeepStrictEqual } from 'node:util';
import { NotVisibleError } from '../common/errors';

/** Returns the first row of a query that includes a visibility condition. Throws `NotVisibleError` if there is none. */
export function requireVisibleRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new NotVisibleError();
  return row;
}

/** Returns the row of a statement that always returns one, such as `INSERT … RETURNING`. */
export function getSingleRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) {
    throw new Error(`Expected exactly 1 row, received ${rows.length}`);
  }
  return row;
}

/** Returns the entries of `patch` that are defined and differ from those of `current`. */
export function pickChangedFields<Patch extends object>(
  current: { [Key in keyof Patch]?: unknown },
  patch: Patch,
): Partial<Patch> {
  const changedEntries = Object.entries(patch).filter(
    ([key, value]) => value !== undefined && !isDeepStrictEqual(value, current[key as keyof Patch]),
  );
  return Object.fromEntries(changedEntries) as Partial<Patch>;
}
