import { HttpException, Logger } from '@nestjs/common';
import { LIMITS, type ErrorBody } from '@toeboard/contracts';
import { DrizzleQueryError } from 'drizzle-orm';
import { ZodValidationException } from 'nestjs-zod';
import { ZodError } from 'zod';
import {
  ApiError,
  ConflictError,
  ForbiddenError,
  InvalidFieldError,
  NotVisibleError,
  TooLargeError,
} from './errors';

const logger = new Logger('UnhandledError');

const UNREADABLE_REQUEST = new InvalidFieldError(
  '',
  'The request has a value that cannot be read.',
);

/** Responses by PostgreSQL SQLSTATE or Node.js system error code. */
const ERRORS_BY_CODE: [RegExp, ApiError][] = [
  [/^22...$/, UNREADABLE_REQUEST],
  [/^23505$/, new ConflictError('This already exists.', 'duplicate')],
  [/^23503$/, new ConflictError('Something that this depends on has just changed. Try again.')],
  [
    /^(53100|ENOSPC|EDQUOT)$/,
    new ApiError(507, 'storage_full', 'The server has run out of storage. Nothing was saved.'),
  ],
  [
    /^(08...|40...|53300|57P0.|ECONNREFUSED|ECONNRESET)$/,
    new ApiError(503, 'unavailable', 'The server is busy. Try again in a moment.'),
  ],
];

/** Responses by the status that Express, its body parser or Nest's router gave the error. */
const ERRORS_BY_STATUS: Record<number, ApiError> = {
  400: UNREADABLE_REQUEST,
  404: new NotVisibleError(),
  413: new TooLargeError(`A request may hold at most ${LIMITS.jsonBytes / 2 ** 20} MB.`),
  415: UNREADABLE_REQUEST,
  503: new ApiError(503, 'unavailable', 'The server is not ready.'),
};

const INTERNAL_ERROR = new ApiError(500, 'internal', 'Something went wrong on the server.');

/** Returns the driver's error for a failed query. Drizzle's wrapper includes the query parameters, which must not be logged. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof ZodValidationException) return toApiError(error.getZodError());
  if (error instanceof ZodError) {
    const details = error.issues.map(({ path, message }) => ({ path: path.join('.'), message }));
    return new ApiError(400, 'invalid_input', details[0]?.message ?? error.message, details);
  }
  if (error instanceof HttpException) return ERRORS_BY_STATUS[error.getStatus()] ?? INTERNAL_ERROR;

  const { code = '', status = 500 } = Object(error) as { code?: string; status?: number };
  const match = ERRORS_BY_CODE.find(([pattern]) => pattern.test(code));
  return match?.[1] ?? ERRORS_BY_STATUS[status] ?? INTERNAL_ERROR;
}

/** Converts a thrown value to the error body of HTTP and Socket.IO, and logs server faults. */
export function toErrorBody(thrown: unknown, operation: 'read' | 'write'): ErrorBody {
  const cause = unwrapQueryError(thrown);
  const isHiddenWrite = cause instanceof NotVisibleError && operation === 'write';
  const error = isHiddenWrite ? new ForbiddenError(cause.message) : toApiError(cause);
  if (error.statusCode >= 500) logger.error(cause);

  const { statusCode, code, message, details } = error;
  return { statusCode, code, message, details };
}
