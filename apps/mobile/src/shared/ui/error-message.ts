import { ApiError } from '../api';

export const UNREACHABLE = new ApiError().message;

/** Words for a person. Any other error's own message is meant for a programmer. */
export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : 'Something went wrong. Try again.';
}
