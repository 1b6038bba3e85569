import * as dineroCurrencies from 'dinero.js/currencies';
import * as z from 'zod';

/** Still in dinero.js, but withdrawn from ISO 4217. */
const WITHDRAWN_CODES = ['BGN'];
/** dinero.js counts MGA and MRU in fifths; ISO 4217 gives both two decimal digits. */
const NON_DECIMAL_CURRENCY_DIGITS = 2;

const minorUnitDigitsByCode = new Map<string, number>(
  Object.values(dineroCurrencies)
    .filter(({ code }) => !WITHDRAWN_CODES.includes(code))
    .map(({ code, base, exponent }) => [code, base === 10 ? exponent : NON_DECIMAL_CURRENCY_DIGITS]),
);

export const CURRENCY_CODES = [...minorUnitDigitsByCode.keys()];

export function isCurrencyCode(code: string): boolean {
  return minorUnitDigitsByCode.has(code);
}

export const currencySchema = z
  .string('Choose a currency')
  .trim()
  .toUpperCase()
  .refine(isCurrencyCode, { message: 'Choose a currency from the list', abort: true });

export function getMinorUnitDigits(currency: string): number {
  const digits = minorUnitDigitsByCode.get(currency);
  if (digits === undefined) throw new RangeError(`currency is not an ISO 4217 code: "${currency}"`);
  return digits;
}

/** Formats minor units as a locale-independent decimal string: 1250 EUR is "12.50". */
export function formatDecimal(minorUnits: number, currency: string): string {
  const digits = getMinorUnitDigits(currency);
  return (minorUnits / 10 ** digits).toFixed(digits);
}
