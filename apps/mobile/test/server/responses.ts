import type { ErrorBody, FieldProblem, Page } from '@toeboard/contracts';

/** Thrown by a route handler to respond with an error. */
export class HttpError extends Error {
  readonly body: ErrorBody;

  constructor(statusCode: number, message: string, details?: FieldProblem[]) {
    super(message);
    this.body = { statusCode, code: 'rejected', message, details };
  }
}

export function requireRow<Row>(row: Row | undefined): Row {
  if (row === undefined) throw new HttpError(404, 'Not found');
  return row;
}

export function paginateRows<Row>(
  rows: Row[],
  query: { cursor?: string; limit?: string },
): Page<Row> {
  const start = Number(query.cursor ?? 0);
  const end = start + Number(query.limit ?? 50);
  return { items: rows.slice(start, end), nextCursor: end < rows.length ? String(end) : null };
}
