import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { PayoutSecret } from '@/shared/money/documents';
import { normalizeReference } from '@/shared/money/transferRef';
import { throwRefusal } from '@/shared/refusals';

const ALGORITHM = 'aes-256-gcm';
const IV_BYTE_LENGTH = 12;
const CIPHER_OPTIONS = { authTagLength: 16 };

function getKey(unit: UnitOfWork, keyVersion: number): Buffer {
  const key = unit.backend.settings.payoutKeys[keyVersion];
  if (!key) throw new Error(`payoutKeys has no key of version ${keyVersion}`);
  return Buffer.from(key, 'base64');
}

/** Encrypts with the newest key. The owner's id is authenticated, so a secret cannot be moved to another member. */
export function savePayoutRef(
  unit: UnitOfWork,
  { id, ownerId }: Pick<PayoutSecret, 'id' | 'ownerId'>,
  reference: string,
): void {
  const keyVersion = unit.backend.settings.payoutKeys.length - 1;
  const iv = randomBytes(IV_BYTE_LENGTH);
  const cipher = createCipheriv(ALGORITHM, getKey(unit, keyVersion), iv, CIPHER_OPTIONS).setAAD(
    Buffer.from(ownerId),
  );
  const ciphertext = Buffer.concat([cipher.update(reference, 'utf8'), cipher.final()]);
  unit.set('payoutSecrets', {
    id,
    ownerId,
    keyVersion,
    iv: iv.toString('base64'),
    ciphertext: ciphertext.toString('base64'),
    authTag: cipher.getAuthTag().toString('base64'),
  });
}

export function decryptPayoutRef(unit: UnitOfWork, secret: PayoutSecret): string {
  const decipher = createDecipheriv(
    ALGORITHM,
    getKey(unit, secret.keyVersion),
    Buffer.from(secret.iv, 'base64'),
    CIPHER_OPTIONS,
  )
    .setAAD(Buffer.from(secret.ownerId))
    .setAuthTag(Buffer.from(secret.authTag, 'base64'));
  return decipher.update(secret.ciphertext, 'base64', 'utf8') + decipher.final('utf8');
}

export async function reencryptPayoutRef(unit: UnitOfWork, secretId: string): Promise<void> {
  const secret = await unit.get('payoutSecrets', secretId);
  if (secret) savePayoutRef(unit, secret, decryptPayoutRef(unit, secret));
}

/** Refuses a moderator's `text` that quotes the secret's account or address, since `text` is stored in clear. */
export async function assertNoPayoutRef(unit: UnitOfWork, secretId: string, text: string): Promise<void> {
  const secret = await unit.get('payoutSecrets', secretId);
  const accountNumber = secret && decryptPayoutRef(unit, secret).split(/\s/).at(-1);
  if (accountNumber && normalizeReference(text).includes(normalizeReference(accountNumber)))
    throwRefusal('payoutRefQuoted');
}
