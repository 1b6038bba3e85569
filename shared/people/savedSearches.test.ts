import { expect, test } from 'vitest';

import { LIMITS } from '../limits';
import { NO_FILTERS } from '../listings/filters';
import { findSavedSearch, findUnusedSearchId } from './savedSearches';

const search = {
  id: 'ana_0',
  ownerId: 'ana',
  query: 'Crème jar',
  filters: NO_FILTERS,
  matchKeys: [],
  createdAt: 0,
};

test('finds a saved search whatever its case, accents and spacing', () => {
  expect(findSavedSearch([search], { query: 'creme  JAR', filters: NO_FILTERS })).toBe(search);
});

test('treats the same query with another filter as another search', () => {
  expect(findSavedSearch([search], { ...search, filters: { ...NO_FILTERS, kind: 'offer' } })).toBeUndefined();
});

test('reuses the id of a removed search', () => {
  expect(findUnusedSearchId([{ id: 'ana_0' }, { id: 'ana_2' }], 'ana')).toBe('ana_1');
});

test('has no id beyond the limit', () => {
  const searches = Array.from({ length: LIMITS.savedSearchCount }, (_, index) => ({ id: `ana_${index}` }));
  expect(findUnusedSearchId(searches, 'ana')).toBeUndefined();
});
