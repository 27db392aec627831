import { errorBodySchema, type ErrorBody, type FieldProblem } from '@toeboard/contracts';
import type { HttpResponse } from '../device/transport';

/** Why a call failed. Its message is fit to show. */
export class ApiError extends Error {
  /** Undefined when no answer came. */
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

  /** The same call may well succeed later. */
  get isPassing(): boolean {
    const status = this.statusCode;
    return status === undefined || status === 408 || status === 429 || status >= 500;
  }

  /** The thing no longer exists, or this person may no longer see it. */
  get isGone(): boolean {
    return this.statusCode === 403 || this.statusCode === 404;
  }
}

const TOO_LARGE = { statusCode: 413, code: 'too_large', message: 'This is too large to send.' };

/**
 * The body of a good answer. A page from a proxy or a Wi-Fi login counts as no answer, whatever its
 * status: it must not acknowledge a write, end a session or purge a copy.
 */
export function bodyOf<Body>({ status, body }: HttpResponse): Body {
  const isGood = status >= 200 && status < 300;
  if (isGood && body === '') return undefined as Body;
  const json = parseJson<Body>(body);
  if (isGood && json !== undefined) return json;
  throw new ApiError(
    errorBodySchema.safeParse(json).data ?? (status === 413 ? TOO_LARGE : undefined),
  );
}

/** Undefined for text that is missing or is not JSON. */
export function parseJson<Value>(text: string | undefined): Value | undefined {
  try {
    return text === undefined ? undefined : (JSON.parse(text) as Value);
  } catch {
    return undefined;
  }
}
