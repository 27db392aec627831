import { z } from 'zod';

const INVALID_ADDRESS = 'Enter an address such as hse.company.com';

/** Normalizes a typed or pasted address to an origin. The scheme defaults to HTTPS. */
export const serverUrlSchema = z
  .string(INVALID_ADDRESS)
  .trim()
  .regex(/^\S+$/, INVALID_ADDRESS)
  .overwrite((address) => (address.includes('://') ? address : `https://${address}`))
  .pipe(z.url({ protocol: /^https?$/, error: INVALID_ADDRESS }))
  .transform((url) => new URL(url).origin);

/** Keeps `http://` visible, so that an unencrypted server is distinguishable. */
export function formatServerUrl(serverUrl: string): string {
  return serverUrl.replace(/^https:\/\//, '');
}
