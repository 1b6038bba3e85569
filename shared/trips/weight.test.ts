import { expect, test } from 'vitest';

import { formatWeight, formatWeightInput, getRemainingGrams, readWeightGrams } from './weight';

test.each([
  ['7,5', 7500],
  ['7.5', 7500],
  [' 12 KG ', 12_000],
  ['2,5kg', 2500],
  ['3 kilos', 3000],
  ['١٢', 12_000],
  ['１２', 12_000],
  ['0,250', 250],
])('reads %j as %i grams', (text, expectedGrams) => {
  expect(readWeightGrams(text, 'en-US')).toEqual({ ok: true, value: expectedGrams });
});

test.each(['', '-5', '1e3', '20 lb', '500 g', '1.2.3', '1.23456'])('refuses %j as kilograms', (text) => {
  expect(readWeightGrams(text, 'en-US').ok).toBe(false);
});

test.each(['en-US', 'de-DE', 'fr-FR'])(
  'reads back a prefilled weight with three decimals in %s',
  (locale) => {
    expect(readWeightGrams(formatWeightInput(1255, locale), locale)).toEqual({ ok: true, value: 1255 });
  },
);

test('marks an estimated weight', () => {
  expect([formatWeight(2500), formatWeight(2500, true)]).toEqual(['2.5\u00A0kg', 'about 2.5\u00A0kg']);
});

test('computes the remaining grams without a floating-point error', () => {
  expect(getRemainingGrams({ capacityKg: 1.005, reservedGrams: 1000 })).toBe(5);
});
