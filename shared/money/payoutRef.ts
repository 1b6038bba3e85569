import * as z from 'zod';

import { normalizeEmail } from '../account/normalizeEmail';
import { normalizeDigits } from '../text/digits';
import type { ParseResult } from '../text/parseResult';
import type { PaymentMethod } from './documents';
import { readBankAccount } from './payoutRefBank';
import { readCryptoAddress } from './payoutRefCrypto';

const MAX_TEXT_LENGTH = 200;
/** The limit of `receiver` in PayPal's Payouts API. */
const MAX_EMAIL_LENGTH = 127;
const MASK = '••••';

const emailSchema = z.email();

function readPayPalEmail(text: string): ParseResult<string> {
  const email = normalizeEmail(text);
  if (email.length > MAX_EMAIL_LENGTH) {
    return { ok: false, message: `PayPal takes e-mail addresses of up to ${MAX_EMAIL_LENGTH} characters` };
  }
  return emailSchema.safeParse(email).success
    ? { ok: true, value: email }
    : { ok: false, message: 'Enter the e-mail address of your PayPal account, like name@example.com' };
}

/** Validates a typed or pasted payout destination and normalizes it. Normalizing is idempotent. */
export function readPayoutRef(method: PaymentMethod, text: string): ParseResult<string> {
  const trimmedText = text.trim();
  if (trimmedText.length > MAX_TEXT_LENGTH) {
    return { ok: false, message: `Payout details can have at most ${MAX_TEXT_LENGTH} characters` };
  }
  const normalizedText = normalizeDigits(trimmedText.normalize('NFKC')).trim();
  switch (method) {
    case 'paypal':
      return readPayPalEmail(normalizedText);
    case 'bank':
      return readBankAccount(normalizedText);
    case 'crypto':
      return readCryptoAddress(normalizedText);
  }
}

/** Masks a value returned by `readPayoutRef`, leaving enough for its owner to recognize it. */
export function maskPayoutRef(method: PaymentMethod, reference: string): string {
  switch (method) {
    case 'paypal': {
      const atIndex = reference.indexOf('@');
      return reference.slice(0, Math.min(1, atIndex - 1)) + MASK + reference.slice(atIndex);
    }
    case 'bank': {
      const accountNumber = reference.slice(reference.lastIndexOf(' ') + 1);
      const visibleLength = Math.min(4, Math.floor(accountNumber.length / 2));
      return `${MASK} ${accountNumber.slice(-visibleLength)}`;
    }
    case 'crypto':
      return reference.slice(0, 6) + MASK + reference.slice(-4);
  }
}
