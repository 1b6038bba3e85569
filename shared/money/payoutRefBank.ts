import { countrySpecs, isValidBIC, isValidIBAN } from 'ibantools';

import type { ParseResult } from '../text/parseResult';
import { LOCAL_ACCOUNT_LABELS, readLocalAccount } from './payoutRefLocalAccount';

/** Asterisks, bullets and ellipses are not separators, so a masked number such as "...6789" is refused. */
const SEPARATOR = /[\s,;:/|#&+()=_\u2010-\u2015\u2212-]|(?<!\.)\.(?!\.)/;
const LABEL_BEFORE_DIGIT = new RegExp(`\\b(${LOCAL_ACCOUNT_LABELS.join('|')})(?=\\d)`, 'g');

function splitWords(text: string): string[] {
  return text
    .toUpperCase()
    .replace(/\bA\/C\b/g, 'ACCOUNT')
    .replace(/^IBAN/, 'IBAN ')
    .replace(LABEL_BEFORE_DIGIT, '$1 ')
    .split(SEPARATOR)
    .filter(Boolean);
}

/** Returns the text that was meant as an IBAN, without labels or a BIC, or null for a local account. */
function findIbanCandidate(words: string[]): string | null {
  const valueWords = words.filter(
    (word) => !/^(?:IBAN|BIC|SWIFT|CODE|ACCOUNT|NUMBER)$/.test(word) && !isValidBIC(word),
  );
  const candidate = valueWords.join('');
  // "No." (number), "US" and "RT" start local accounts too, but only as words of their own.
  const startsWithLabel = /^(?:NO|US|RT)$/.test(valueWords[0] ?? '') && !isValidIBAN(candidate);
  return words.includes('IBAN') || (/^[A-Z]{2}\d/.test(candidate) && !startsWithLabel) ? candidate : null;
}

function readIban(iban: string): ParseResult<string> {
  if (isValidIBAN(iban)) return { ok: true, value: iban };
  const countryCode = iban.slice(0, 2);
  const expectedLength = countrySpecs[countryCode]?.chars;
  if (!expectedLength) {
    return { ok: false, message: 'An IBAN starts with the two letters of a country that uses IBANs' };
  }
  if (iban.length !== expectedLength) {
    return {
      ok: false,
      message: `An IBAN that starts with ${countryCode} has ${expectedLength} characters, but this one has ${iban.length}`,
    };
  }
  return { ok: false, message: 'This IBAN has a typo: its check digits don’t match' };
}

/** Parses an IBAN, to its electronic format, or a local account. A failed IBAN is never a local account. */
export function readBankAccount(text: string): ParseResult<string> {
  const words = splitWords(text);
  const ibanCandidate = findIbanCandidate(words);
  return ibanCandidate === null ? readLocalAccount(words) : readIban(ibanCandidate);
}
