import { normalizeDigits } from './digits';
import type { ParseResult } from './parseResult';

const MAX_TEXT_LENGTH = 40;
/** Groups of three, or the Indian groups of two before a last group of three, with one separator throughout. */
const GROUPED_INTEGER = /^[1-9]\d{0,2}([., ])(?:(?:\d{3}\1)*|(?:\d{2}\1)+)\d{3}$/;
const ONE_MARK_BEFORE_THREE_DIGITS = /^[1-9]\d{0,2}[.,]\d{3}$/;

interface DecimalParts {
  integer: string;
  fraction: string;
}

function normalizeNumberText(text: string): string {
  return normalizeDigits(text)
    .replace(/[．。٫]/g, '.')
    .replace(/[，、،٬]/g, ',')
    .replace(/[\s'’]+/g, ' ')
    .trim();
}

/** Reads the separators from a formatted sample, because Hermes on iOS lacks `formatToParts`. */
export function getLocaleSeparators(locale: string): { group: string; decimal: string } {
  const separators = normalizeNumberText((1234567.5).toLocaleString(locale)).replace(/\d/g, '');
  return { group: separators.slice(-2, -1), decimal: separators.slice(-1) };
}

/** The last mark is the decimal separator unless it also occurs earlier, which makes it a group separator. */
function splitAtDecimalSeparator(text: string): DecimalParts {
  const markIndex = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  const isDecimalSeparator = markIndex >= 0 && text.indexOf(text.charAt(markIndex)) === markIndex;
  if (!isDecimalSeparator) return { integer: text, fraction: '' };
  return { integer: text.slice(0, markIndex).trim(), fraction: text.slice(markIndex + 1).trim() };
}

function scaleParts({ integer, fraction }: DecimalParts, fractionDigits: number): ParseResult<number> {
  const isWellFormed = (/^\d*$/.test(integer) || GROUPED_INTEGER.test(integer)) && /^\d*$/.test(fraction);
  if (!isWellFormed) return { ok: false, message: 'Check the points, commas and spaces in this number' };

  const significantFraction = fraction.replace(/0+$/, '');
  if (significantFraction.length > fractionDigits) {
    const message =
      fractionDigits === 0
        ? 'Use a whole number, with no decimals'
        : `Use at most ${fractionDigits} decimals`;
    return { ok: false, message };
  }

  const value = Number(integer.replace(/\D/g, '') + significantFraction.padEnd(fractionDigits, '0'));
  return Number.isSafeInteger(value)
    ? { ok: true, value }
    : { ok: false, message: 'This number is too large' };
}

/**
 * Parses a typed, non-negative decimal into an integer scaled by 10^`fractionDigits`. It never rounds.
 * `locale` matters only for one mark before three digits ("1.199"), which is a group separator in some locales.
 */
export function readDecimal(typedText: string, fractionDigits: number, locale: string): ParseResult<number> {
  if (typedText.trim().length > MAX_TEXT_LENGTH) return { ok: false, message: 'This number is too long' };
  const text = normalizeNumberText(typedText).replace(/ ?([.,]) ?/g, '$1');
  if (/^[-−–－]/.test(text)) return { ok: false, message: 'This number cannot be negative' };
  if (/[^\d., ]/.test(text)) return { ok: false, message: 'Use digits only, with no letters or signs' };
  if (!/\d/.test(text)) return { ok: false, message: 'Enter a number' };

  const parts = splitAtDecimalSeparator(text);
  if (!ONE_MARK_BEFORE_THREE_DIGITS.test(text)) return scaleParts(parts, fractionDigits);

  const mark = text.charAt(parts.integer.length);
  if (mark === getLocaleSeparators(locale).group)
    return scaleParts({ integer: text, fraction: '' }, fractionDigits);
  if (fractionDigits >= 3) return scaleParts(parts, fractionDigits);

  const asInteger = parts.integer + parts.fraction;
  const asDecimal = [parts.integer, parts.fraction.slice(0, fractionDigits)].filter(Boolean).join(mark);
  return { ok: false, message: `Did you mean ${asInteger} or ${asDecimal}? Type it that way` };
}
