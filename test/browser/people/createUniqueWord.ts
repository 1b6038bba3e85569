import { randomBytes } from 'node:crypto';

/** Returns a word that no other test's data contains. */
export function createUniqueWord() {
  return `q${randomBytes(3).toString('hex')}`;
}
