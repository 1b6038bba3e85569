import { createHmac, randomInt } from 'node:crypto';

import { createToken, hashToken } from '@/functions/src/services/tokens';
import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import { HANDOVER_CODE_LENGTH } from '@/shared/deals/commands';
import type { Deal, HandoverSecret } from '@/shared/deals/documents';
import { DURATIONS } from '@/shared/limits';
import { throwRefusal } from '@/shared/refusals';

/** Two hashes for each refresh. An older token or code is treated as wrong rather than as expired. */
const MAX_REPLACED_HASH_COUNT = 100;

/** A code has only a million values, so its hash is keyed, and bound to its deal. */
export function hashCode(unit: UnitOfWork, dealId: string, code: string): string {
  const key = Buffer.from(unit.backend.settings.handoverCodeKey, 'base64');
  return createHmac('sha256', key).update(`${dealId}:${code}`).digest('hex');
}

/** Stores the hashes of a new token and code in place of `previous`, and returns the two secrets. */
export function replaceHandoverSecret(
  unit: UnitOfWork,
  deal: Deal,
  previous: HandoverSecret | null,
): { token: string; code: string } {
  const token = createToken();
  const code = String(randomInt(10 ** HANDOVER_CODE_LENGTH)).padStart(HANDOVER_CODE_LENGTH, '0');
  const replacedHashes = previous ? [previous.tokenHash, previous.codeHash, ...previous.replacedHashes] : [];
  unit.set('handoverSecrets', {
    id: deal.id,
    ownerId: deal.buyerId,
    tokenHash: hashToken(token),
    codeHash: hashCode(unit, deal.id, code),
    expiresAt: unit.now + DURATIONS.handoverCode,
    replacedHashes: replacedHashes.slice(0, MAX_REPLACED_HASH_COUNT),
  });
  return { token, code };
}

/** Compares `hash` with one field of `secret`. Refuses when `secret` is missing or expired, or `hash` was replaced. */
export function matchesHandoverSecret(
  unit: UnitOfWork,
  secret: HandoverSecret | null,
  field: 'tokenHash' | 'codeHash',
  hash: string,
): boolean {
  if (!secret) throwRefusal('handoverCodeNotIssued');
  const isMatch = secret[field] === hash;
  if (secret.expiresAt <= unit.now || (!isMatch && secret.replacedHashes.includes(hash)))
    throwRefusal('handoverCodeExpired');
  return isMatch;
}
