import { getLocaleSeparators, readDecimal } from '../text/decimal';
import { normalizeDigits } from '../text/digits';
import type { ParseResult } from '../text/parseResult';
import { currencySchema, formatDecimal, getMinorUnitDigits } from './currency';

const MAX_TEXT_LENGTH = 60;
/** A currency symbol, code or name at either end of the text. "Rs. 5" and "5 kr." end theirs with a point. */
const LEADING_LABEL = /^[\p{L}\p{Sc}]+(?:\.(?=\s))?/u;
const TRAILING_LABEL = /[\p{L}\p{Sc}]+\.?$/u;
/** "12,-" is how a whole amount is written in much of Europe. */
const WHOLE_AMOUNT_SUFFIX = /[.,][-–]$/;

const formatterByCurrency = new Map<string, Intl.NumberFormat>();

function normalizeLabel(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[^\p{L}\p{Sc}]/gu, '')
    .toUpperCase();
}

function isCurrencyLabel(label: string, currency: string, locale: string): boolean {
  return [locale, 'en', 'en-001'].some((labelLocale) =>
    (['code', 'symbol', 'narrowSymbol', 'name'] as const).some((currencyDisplay) => {
      const sample = (2).toLocaleString(labelLocale, { style: 'currency', currency, currencyDisplay });
      return normalizeLabel(sample) === normalizeLabel(label);
    }),
  );
}

/** Parses a typed amount into minor units of `currency`. `locale` is the phone's BCP 47 tag. */
export function readAmount(text: string, currency: string, locale: string): ParseResult<number> {
  const { data: currencyCode } = currencySchema.safeParse(currency);
  if (!currencyCode) return { ok: false, message: 'Choose a currency first' };
  if (text.trim().length > MAX_TEXT_LENGTH) return { ok: false, message: 'This amount is too long' };

  let numberText = normalizeDigits(text).trim();
  if (!/\d/.test(numberText)) return { ok: false, message: 'Enter an amount in digits' };

  for (const pattern of [LEADING_LABEL, TRAILING_LABEL]) {
    const label = pattern.exec(numberText)?.[0];
    if (label && !isCurrencyLabel(label, currencyCode, locale)) {
      return {
        ok: false,
        message: `This amount is in ${currencyCode}. Remove “${label}” or change the currency`,
      };
    }
    numberText = numberText.replace(pattern, '').trim();
  }
  return readDecimal(numberText.replace(WHOLE_AMOUNT_SUFFIX, ''), getMinorUnitDigits(currencyCode), locale);
}

/** Formats minor units for display, with the ISO 4217 number of decimals: "€1,199.00", "¥1,500". */
export function formatAmount(minorUnits: number, currency: string): string {
  const digits = getMinorUnitDigits(currency);
  let formatter = formatterByCurrency.get(currency);
  if (!formatter) {
    const fractionOptions = { minimumFractionDigits: digits, maximumFractionDigits: digits };
    formatter = new Intl.NumberFormat('en', { style: 'currency', currency, ...fractionOptions });
    formatterByCurrency.set(currency, formatter);
  }
  return formatter.format(minorUnits / 10 ** digits);
}

/** Formats minor units to prefill a text field, so that `readAmount` returns the same value in `locale`. */
export function formatAmountInput(minorUnits: number, currency: string, locale: string): string {
  return formatDecimal(minorUnits, currency).replace('.', getLocaleSeparators(locale).decimal);
}
