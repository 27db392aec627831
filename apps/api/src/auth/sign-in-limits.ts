import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import type { RateLimit } from '../rate-limit/rate-limiter';

export const CHALLENGE_LIFETIME_MINUTES = 10;
export const MAX_ATTEMPTS_PER_CODE = 5;

export const REQUESTS_PER_EMAIL: RateLimit = {
  name: 'sign-in-request',
  maxHits: 5,
  windowMs: CHALLENGE_LIFETIME_MINUTES * millisecondsInMinute,
  message: 'We have sent 5 codes to this address. Use the latest, or try again in 10 minutes.',
};

/** Counts across codes. The link is exempt, so that guessing cannot lock the address's owner out. */
export const ATTEMPTS_PER_EMAIL: RateLimit = {
  name: 'sign-in-attempt',
  maxHits: 10,
  windowMs: millisecondsInDay,
  message: 'A wrong code was entered 10 times. Sign in with the link in the e-mail instead.',
};

/** Sized for a crew of 100 behind one site connection, with resends and typing errors. */
export const CALLS_PER_IP_ADDRESS: RateLimit = {
  name: 'sign-in-ip',
  maxHits: 1000,
  windowMs: 5 * millisecondsInMinute,
  message: 'There have been too many sign-ins from this network. Try again in 5 minutes.',
};
