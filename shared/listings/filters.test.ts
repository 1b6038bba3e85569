import { expect, test } from 'vitest';

import { buildOfferDocument, buildRequestDocument } from '../../test/support/listingDocuments';
import {
  describeFilters,
  listingFiltersSchema,
  matchesFilters,
  NO_FILTERS,
  priceRangeSchema,
} from './filters';

const offer = buildOfferDocument({
  category: 'home',
  originCountry: 'JP',
  destCountry: 'PT',
  price: 4000,
  currency: 'EUR',
});

test.each([
  [{}, true],
  [{ kind: 'offer', category: 'home', originCountry: 'JP', destCountry: 'PT' }, true],
  [{ kind: 'request' }, false],
  [{ category: 'food' }, false],
  [{ originCountry: 'PT' }, false],
  [{ destCountry: 'JP' }, false],
  [{ price: { currency: 'EUR', min: 4000, max: 4000 } }, true],
  [{ price: { currency: 'EUR', min: 4001 } }, false],
  [{ price: { currency: 'EUR', max: 3999 } }, false],
  [{ price: { currency: 'USD' } }, false],
])('filters %j match the offer: %s', (filters, isMatch) => {
  expect(matchesFilters(offer, listingFiltersSchema.parse(filters))).toBe(isMatch);
});

test('a request from anywhere matches any origin', () => {
  const request = buildRequestDocument({ originCountry: null });
  expect(matchesFilters(request, { ...NO_FILTERS, originCountry: 'PE' })).toBe(true);
});

test('refuses a maximum below the minimum', () => {
  const { error } = priceRangeSchema.safeParse({ currency: 'EUR', min: 200, max: 100 });
  expect(error?.issues).toMatchObject([
    { path: ['max'], message: 'The maximum cannot be below the minimum' },
  ]);
});

test.each([
  [null, null, 'EUR'],
  [1000, null, 'From €10.00'],
  [null, 5000, 'Up to €50.00'],
  [1000, 5000, '€10.00 – €50.00'],
])('describes the price range %j to %j as %j', (min, max, expectedText) => {
  expect(describeFilters({ ...NO_FILTERS, price: { currency: 'EUR', min, max } }).price).toBe(expectedText);
});
