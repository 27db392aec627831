import type { FieldProblem } from '@toeboard/contracts';

/** An expected failure. `message` is shown to the user. */
export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly details?: FieldProblem[],
  ) {
    super(message);
  }
}

/** 400 on the field at the dotted `path`. */
export class InvalidFieldError extends ApiError {
  constructor(path: string, message: string) {
    super(400, 'invalid_input', message, [{ path, message }]);
  }
}

export class UnauthenticatedError extends ApiError {
  constructor() {
    super(401, 'unauthenticated', 'Sign in to continue.');
  }
}

/** 403: the caller's role does not permit the action. */
export class ForbiddenError extends ApiError {
  constructor(message: string = 'Your role does not allow this.') {
    super(403, 'forbidden', message);
  }
}

/** A resource that is missing or hidden from the caller. Sent as 404 on a read and 403 on a write. */
export class NotVisibleError extends ApiError {
  constructor() {
    super(404, 'not_found', 'This no longer exists, or you do not have access to it.');
  }
}

/** 409: the resource's state does not permit the action. With `path`, a form shows it on that field. */
export class ConflictError extends ApiError {
  constructor(message: string, code: string = 'conflict', path?: string) {
    super(409, code, message, path ? [{ path, message }] : undefined);
  }
}

export class TooLargeError extends ApiError {
  constructor(message: string) {
    super(413, 'too_large', message);
  }
}

export class RateLimitError extends ApiError {
  constructor(
    message: string,
    readonly retryAfterSeconds: number,
  ) {
    super(429, 'rate_limited', message);
  }
}
