import { errorBodySchema, type ErrorBody, type FieldProblem } from '@toeboard/contracts';
import type { HttpResponse } from '../device/transport';
import { parseJson } from '../parse-json';

/** A failed request. `message` is written for users. */
export class ApiError extends Error {
  /** Undefined when the API did not respond. */
  readonly statusCode: number | undefined;
  readonly code: string;
  readonly details: FieldProblem[];

  constructor(body?: ErrorBody) {
    super(body?.message ?? "Can't reach the server");
    this.statusCode = body?.statusCode;
    this.code = body?.code ?? 'unreachable';
    this.details = body?.details ?? [];
  }

  get isUnreachable(): boolean {
    return this.statusCode === undefined;
  }

  get isRetryable(): boolean {
    const status = this.statusCode;
    return status === undefined || status === 408 || status === 429 || status >= 500;
  }

  /** The resource does not exist, or the user may not access it. */
  get isInaccessible(): boolean {
    return this.statusCode === 403 || this.statusCode === 404;
  }
}

const TOO_LARGE = { statusCode: 413, code: 'too_large', message: 'This is too large to send.' };

/**
 * Returns the JSON body of a 2xx response, or throws an ApiError. A page from a proxy or a captive
 * portal counts as unreachable: it must not acknowledge a write, end a session or purge the cache.
 * A proxy's 413 is the exception, because no retry can succeed.
 */
export function parseResponse<Body>({ status, body }: HttpResponse): Body {
  const isSuccess = status >= 200 && status < 300;
  if (isSuccess && body === '') return undefined as Body;
  const json = parseJson<Body>(body);
  if (isSuccess && json !== undefined) return json;
  throw new ApiError(
    errorBodySchema.safeParse(json).data ?? (status === 413 ? TOO_LARGE : undefined),
  );
}
