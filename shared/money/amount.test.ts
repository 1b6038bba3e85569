import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { formatAmount, formatAmountInput, readAmount } from './amount';
import { CURRENCY_CODES } from './currency';

const LOCALES = ['en-US', 'de-DE', 'fr-FR', 'pt-BR', 'es-ES', 'de-CH', 'en-IN', 'ar-EG', 'ja-JP'];

describe.each(LOCALES)('readAmount in %s', (locale) => {
  test.each([
    ['12,50', 'EUR', 1250],
    ['1.199,00', 'EUR', 119900],
    ['1 199,00', 'EUR', 119900],
    ['1\u202f199,00', 'EUR', 119900],
    ['1,199.00', 'EUR', 119900],
    ['1’199.00', 'CHF', 119900],
    [' €12.5 ', 'EUR', 1250],
    ['12,50 eur', 'EUR', 1250],
    ['US$ 12', 'USD', 1200],
    ['$12', 'CAD', 1200],
    ['R$ 12,50', 'BRL', 1250],
    ['12,-', 'EUR', 1200],
    ['199:-', 'SEK', 19900],
    ['Rs 499/-', 'INR', 49900],
    ['US $20.00', 'USD', 2000],
    ['USD $20', 'USD', 2000],
    ['20 dollars', 'USD', 2000],
    ['120 TL', 'TRY', 12000],
    ['1500円', 'JPY', 1500],
    ['S/ 45.90', 'PEN', 4590],
    ['S/.45', 'PEN', 4500],
    ['kr.50', 'DKK', 5000],
    ['$.5', 'USD', 50],
    ['1,00,000', 'INR', 10000000],
    ['١٢٥', 'USD', 12500],
    ['١٢٫٥', 'USD', 1250],
    ['１２５', 'USD', 12500],
    ['￥１５００', 'JPY', 1500],
    ['1500.00', 'JPY', 1500],
    ['19.99', 'USD', 1999],
    ['0', 'USD', 0],
  ])('reads "%s" %s as %i minor units', (text, currency, expected) => {
    expect(readAmount(text, currency, locale)).toEqual({ ok: true, value: expected });
  });

  test.each([
    ['', 'USD', 'Enter an amount'],
    ['NaN', 'USD', 'in digits'],
    ['1e3', 'USD', 'no letters'],
    ['12²', 'USD', 'digits only'],
    ['-5', 'USD', 'negative'],
    ['12.3.4', 'USD', 'points, commas'],
    ['12 50', 'USD', 'spaces'],
    ['12.3456', 'USD', 'at most 2 decimals'],
    ['0.199', 'USD', 'at most 2 decimals'],
    ['1500.5', 'JPY', 'whole number'],
    ['$12', 'EUR', 'is in EUR'],
    ['US $12', 'CAD', 'is in CAD'],
    ['5k USD', 'USD', 'is in USD'],
    ['5k', 'USD', 'Remove “k”'],
    ['9'.repeat(20), 'USD', 'too large'],
    ['12', 'ZZZ', 'currency'],
  ])('refuses "%s" %s', (text, currency, cause) => {
    expect(readAmount(text, currency, locale)).toEqual({
      ok: false,
      message: expect.stringContaining(cause),
    });
  });
});

describe('one mark before three digits', () => {
  test.each([
    ['1.199', 'EUR', 'de-DE'],
    ['1.199', 'EUR', 'es-ES'],
    ['1,199', 'USD', 'en-US'],
  ])('"%s" %s is a thousand where %s groups with that mark', (text, currency, locale) => {
    expect(readAmount(text, currency, locale)).toEqual({ ok: true, value: 119900 });
  });

  test('asks which was meant where the locale groups with another mark', () => {
    expect(readAmount('1.199', 'EUR', 'en-US')).toEqual({
      ok: false,
      message: 'Did you mean 1199 or 1.19? Type it that way',
    });
  });

  test('is a decimal in a currency with three decimals', () => {
    expect(readAmount('12.345', 'KWD', 'en-US')).toEqual({ ok: true, value: 12345 });
  });
});

test('a prefilled amount reads back unchanged in every currency and locale', async () => {
  const property = fc.property(
    fc.nat(100_000_000),
    fc.constantFrom(...CURRENCY_CODES),
    fc.constantFrom(...LOCALES),
    (value, currency, locale) => {
      expect(readAmount(formatAmountInput(value, currency, locale), currency, locale)).toEqual({
        ok: true,
        value,
      });
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 1000 });
});

test('arbitrary text gives a non-negative safe integer or a message', async () => {
  const numberLikeText = fc.string({ unit: fc.constantFrom(...'0123456789.,  -e$€١٢５') });
  const property = fc.property(fc.oneof(numberLikeText, fc.string({ unit: 'binary' })), (text) => {
    const result = readAmount(text, 'USD', 'en-US');
    return result.ok ? Number.isSafeInteger(result.value) && result.value >= 0 : result.message.length > 0;
  });
  await fc.assert(property, { seed: 2, numRuns: 3000 });
});

test.each([
  [1500, 'JPY', '¥1,500'],
  [119900, 'EUR', '€1,199.00'],
  [99050, 'HUF', 'HUF\u00a0990.50'],
  [12345, 'KWD', 'KWD\u00a012.345'],
])('formatAmount shows %i %s as %s', (minorUnits, currency, expected) => {
  expect(formatAmount(minorUnits, currency)).toBe(expected);
});
