import { expect, test } from 'vitest';

import { findPriceCapMessage } from './price';

test.each([
  [1_000_000, 'USD'],
  [10_000, 'JPY'],
  [10_000_000, 'KWD'],
])('%i minor units of %s is within the cap', (minorUnits, currency) => {
  expect(findPriceCapMessage('Price', minorUnits, currency)).toBeNull();
});

test('one minor unit above the cap is refused', () => {
  expect(findPriceCapMessage('Price', 1_000_001, 'USD')).toBe('Price can be at most 10,000 USD');
});

test('the message suggests USD or EUR where the cap is little money', () => {
  expect(findPriceCapMessage('Price', 10_001, 'JPY')).toContain('price it in USD or EUR');
});
