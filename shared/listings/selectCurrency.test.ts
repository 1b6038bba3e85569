import { expect, test } from 'vitest';

import { selectCurrency } from './selectCurrency';

test.each([
  [['EUR', 'EUR', 'USD'], 'USD'],
  [['JPY', 'EUR', 'EUR'], 'EUR'],
  [[], 'USD'],
])('preferring USD among %j selects %s', (currencies, expectedCurrency) => {
  const listings = currencies.map((currency) => ({ currency }));
  expect(selectCurrency(listings, 'USD')).toBe(expectedCurrency);
});
