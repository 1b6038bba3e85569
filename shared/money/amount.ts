import { INFORMAL_CURRENCY_LABELS } from '../../data/currencyLabels';
import { getLocaleSeparators, readDecimal } from '../text/decimal';
import { normalizeDigits } from '../text/digits';
import type { ParseResult } from '../text/parseResult';
import { currencySchema, formatDecimal, getMinorUnitDigits } from './currency';

const MAX_TEXT_LENGTH = 60;
/** The point in "Rs.50" or "S/.50" ends the abbreviation, whereas the one in "$.50" starts the decimals. */
const LEADING_ABBREVIATION = /^(?:\p{L}[\p{L}/]\.|\p{L}+\.(?=\s))/u;
/** Currency symbols, codes or names at either end of the text, such as "US $" or "kr.". */
const LEADING_LABEL = /^[\p{L}\p{Sc}]+(?:\s[\p{L}\p{Sc}]+)*\/?/u;
const TRAILING_LABEL = /[\p{L}\p{Sc}]+(?:[\s.][\p{L}\p{Sc}]+)*\.?$/u;
/** "12,-", "12:-" and "12/-" are whole amounts. */
const WHOLE_AMOUNT_SUFFIX = /[.,:/][-–]$/;

const formatterByCurrency = new Map<string, Intl.NumberFormat>();

function normalizeLabel(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[^\p{L}\p{Sc}]/gu, '')
    .toUpperCase();
}

function isCurrencyLabel(label: string, currency: string, locale: string): boolean {
  const informalLabels = INFORMAL_CURRENCY_LABELS[currency] ?? [];
  if (informalLabels.map(normalizeLabel).includes(normalizeLabel(label))) return true;

  return [locale, 'en', 'en-001'].some((labelLocale) =>
    (['code', 'symbol', 'narrowSymbol', 'name'] as const).some((currencyDisplay) => {
      const sample = (2).toLocaleString(labelLocale, { style: 'currency', currency, currencyDisplay });
      return normalizeLabel(sample) === normalizeLabel(label);
    }),
  );
}

/** Accepts `text` as one label ("US $") or as several ("USD $"). */
function areCurrencyLabels(text: string, currency: string, locale: string): boolean {
  return (
    isCurrencyLabel(text, currency, locale) ||
    text.split(/\s/).every((word) => isCurrencyLabel(word, currency, locale))
  );
}

/** Parses a typed amount into minor units of `currency`. `locale` is the phone's BCP 47 tag. */
export function readAmount(text: string, currency: string, locale: string): ParseResult<number> {
  const { data: currencyCode } = currencySchema.safeParse(currency);
  if (!currencyCode) return { ok: false, message: 'Choose a currency first' };
  if (text.trim().length > MAX_TEXT_LENGTH) return { ok: false, message: 'This amount is too long' };

  let numberText = normalizeDigits(text).trim();
  if (!/\d/.test(numberText)) return { ok: false, message: 'Enter an amount in digits' };

  for (const pattern of [LEADING_ABBREVIATION, LEADING_LABEL, TRAILING_LABEL]) {
    const label = pattern.exec(numberText)?.[0];
    if (label && !areCurrencyLabels(label, currencyCode, locale)) {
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
