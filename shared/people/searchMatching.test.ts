import { expect, test } from 'vitest';

import { buildRequestDocument } from '../../test/support/listingDocuments';
import type { ItemRequest } from '../listings/documents';
import { type ListingFilters, NO_FILTERS } from '../listings/filters';
import { buildListingMatchKeys, buildSearchMatchKeys, matchesSearch } from './searchMatching';

/** Applies the index and then the predicate, as the trigger does. */
function isAlerted(overrides: Partial<ItemRequest>, query: string, filters?: Partial<ListingFilters>) {
  const listing = buildRequestDocument(overrides);
  const criteria = { query, filters: { ...NO_FILTERS, ...filters } };
  const isCandidate = buildSearchMatchKeys(criteria).some((key) =>
    buildListingMatchKeys(listing).includes(key),
  );
  return isCandidate && matchesSearch(listing, criteria);
}

test.for([
  { query: 'CREME', title: 'Crème de marrons' },
  { query: 'headphones sony', title: 'Sony wireless headphones' },
  { query: 'headph', title: 'Sony wireless headphones' },
  { query: 'bags', title: 'Leather bag' },
  { query: 'boxes', title: 'Bento box' },
  { query: 'shoe', title: 'Running shoes' },
  { query: 'wh-1000xm5', title: 'Sony WH1000XM5' },
  { query: 'xm5', title: 'Sony WH-1000XM5' },
  { query: 'case for the ipad', title: 'iPad case' },
  { query: '抹茶', title: '宇治抹茶セット' },
])('$query matches $title', ({ query, title }) => {
  expect(isAlerted({ title }, query)).toBe(true);
});

test.for([
  { query: 'sony headphones', title: 'Bose headphones' },
  { query: 'ipad', title: 'iPod classic' },
  { query: 'playstation', title: 'Wooden playset' },
  { query: 'matcha', title: 'Matchbox car' },
  { query: 'matcha', title: 'Match ball' },
  { query: 'shoes', title: 'Running shorts' },
  { query: 'iphone 15', title: 'iPhone 16' },
  { query: '???', title: 'Leather bag' },
])('$query does not match $title', ({ query, title }) => {
  expect(isAlerted({ title }, query)).toBe(false);
});

test.for<Partial<ListingFilters>>([
  { kind: 'request' },
  { category: 'food', destCountry: 'PT' },
  { kind: 'request', category: 'food', originCountry: 'JP', destCountry: 'PT' },
  { price: { currency: 'EUR', min: null, max: 10_000 } },
])('a search without a query matches by the filters %o', (filters) => {
  expect(isAlerted({}, '', filters)).toBe(true);
});

test('an origin filter matches a request from anywhere', () => {
  expect(isAlerted({ originCountry: null }, '', { originCountry: 'FR' })).toBe(true);
});

test('a price above the maximum does not match', () => {
  expect(isAlerted({ itemPrice: 10_001 }, '', { price: { currency: 'EUR', min: null, max: 10_000 } })).toBe(
    false,
  );
});

test('the index excludes a search for another destination', () => {
  const [matchKey] = buildSearchMatchKeys({ query: '', filters: { ...NO_FILTERS, destCountry: 'PE' } });
  expect(buildListingMatchKeys(buildRequestDocument())).not.toContain(matchKey);
});
