import { expect, test } from 'vitest';

import { resolveSort } from './exploreCriteria';
import { NO_FILTERS } from './filters';

const ANY_EUR_PRICE = { currency: 'EUR', min: null, max: null };

test.each([
  { sort: null, query: '', price: null, expectedSort: 'newest' },
  { sort: null, query: 'tea', price: null, expectedSort: 'bestMatch' },
  { sort: null, query: '', price: { ...ANY_EUR_PRICE, max: 5000 }, expectedSort: 'lowestPrice' },
  { sort: 'newest', query: 'tea', price: null, expectedSort: 'newest' },
  { sort: 'bestMatch', query: ' ', price: null, expectedSort: 'newest' },
  { sort: 'highestReward', query: 'tea', price: ANY_EUR_PRICE, expectedSort: 'highestReward' },
  { sort: 'highestReward', query: '', price: null, expectedSort: 'newest' },
] as const)(
  'sort $sort with query $query and price $price resolves to $expectedSort',
  ({ sort, query, price, expectedSort }) => {
    expect(resolveSort({ sort, query, filters: { ...NO_FILTERS, price } })).toBe(expectedSort);
  },
);
