import { InvalidFieldError, NotVisibleError } from '../common/errors';
import type { Grant } from './grant';

/** An authenticated session. */
export interface Caller {
  sessionId: string;
  authId: string;
  /** Null if the caller is not in the requested organization, or `isOrganizationAmbiguous`. */
  grant: Grant | null;
  /** The request named no organization, and the caller belongs to several. */
  isOrganizationAmbiguous: boolean;
}

export function requireGrant({ grant, isOrganizationAmbiguous }: Caller): Grant {
  if (isOrganizationAmbiguous) {
    const message =
      'X-Organization-Id is required when the caller belongs to several organizations';
    throw new InvalidFieldError('X-Organization-Id', message);
  }
  if (!grant) throw new NotVisibleError();
  return grant;
}
