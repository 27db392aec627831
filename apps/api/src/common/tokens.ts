import { createHmac, hash, randomBytes, timingSafeEqual } from 'node:crypto';

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

export function hashText(text: string): string {
  return hash('sha256', text, 'base64url');
}

/** Compares in constant time, whatever the lengths. */
export function areSecretsEqual(actual: string, expected: string): boolean {
  return timingSafeEqual(hash('sha256', actual, 'buffer'), hash('sha256', expected, 'buffer'));
}

/** HMAC of `id`. `purpose` keeps a signature from being valid in another context. */
export function computeSignature(secret: string, purpose: string, id: string): Buffer {
  return createHmac('sha256', secret).update(`${purpose}:${id}`).digest();
}

/** Builds a link token for a row. It is derived on demand, so no table or job payload holds it. */
export function createSignedToken(secret: string, purpose: string, id: string): string {
  return `${id}_${computeSignature(secret, purpose, id).toString('hex')}`;
}

/** Returns the id that `token` was created for, or null if its signature is invalid. */
export function verifySignedToken(secret: string, purpose: string, token: string): string | null {
  const [id = ''] = token.split('_');
  return areSecretsEqual(token, createSignedToken(secret, purpose, id)) ? id : null;
}
