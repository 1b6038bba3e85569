import { normalizeDigits } from '../text/digits';
import type { ParseResult } from '../text/parseResult';
import type { PaymentMethod } from './documents';

const MIN_BANK_REF_LENGTH = 4;
const MAX_BANK_REF_LENGTH = 64;
/** Also matches inside a block explorer's link. */
const TRANSACTION_HASH = /(?:^|\/)(?:0x)?([\da-f]{64})(?:$|[/?#])/;

/** "VAL" and three groups of four characters of Crockford base 32. */
const PAYMENT_REFERENCE = /VAL([\dA-HJKMNP-TV-Z]{4})([\dA-HJKMNP-TV-Z]{4})([\dA-HJKMNP-TV-Z]{4})/;

/** Keeps only letters and digits, in upper case. */
export function normalizeReference(text: string): string {
  return normalizeDigits(text.normalize('NFKC'))
    .replace(/[^\p{L}\d]/gu, '')
    .toUpperCase();
}

function readTransactionHash(text: string): ParseResult<string> {
  const compactText = normalizeDigits(text.normalize('NFKC')).replace(/\s/g, '').toLowerCase();
  const hash = TRANSACTION_HASH.exec(compactText)?.[1];
  return hash
    ? { ok: true, value: hash }
    : { ok: false, message: 'A transaction hash has 64 characters, 0–9 and A–F. Copy it from the wallet' };
}

/** Normalizes the id that a bank or a blockchain gave a transfer, so that each transfer has one spelling. */
export function readTransferRef(method: PaymentMethod, text: string): ParseResult<string> {
  if (method === 'crypto') return readTransactionHash(text);
  const value = normalizeReference(text);
  return value.length >= MIN_BANK_REF_LENGTH && value.length <= MAX_BANK_REF_LENGTH
    ? { ok: true, value }
    : {
        ok: false,
        message: `A transaction number has ${MIN_BANK_REF_LENGTH} to ${MAX_BANK_REF_LENGTH} letters or digits`,
      };
}

/** Finds Valisa's payment reference in text from a statement, where banks change its case and separators. */
export function findPaymentReference(text: string): string | null {
  const groups = PAYMENT_REFERENCE.exec(normalizeReference(text));
  return groups && ['VAL', ...groups.slice(1)].join('-');
}
