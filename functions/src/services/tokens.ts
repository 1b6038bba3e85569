import { hash, randomBytes } from 'node:crypto';

/** Returns 256 random bits in base64url. */
export function createToken(): string {
  return randomBytes(32).toString('base64url');
}

/** Returns the SHA-256 of `token` in hex. Only this hash is stored. */
export function hashToken(token: string): string {
  return hash('sha256', token);
}
