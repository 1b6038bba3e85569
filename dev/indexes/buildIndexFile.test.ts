import { expect, test } from 'vitest';

import { buildIndexFile, findCompositeFields } from '@/dev/indexes/buildIndexFile';
import { listQuerySpecs } from '@/dev/indexes/querySpecs';
import indexFile from '@/firestore.indexes.json';
import { buildDueDealsQuery, buildPastDealsQuery, buildTripDealsQuery } from '@/shared/deals/queries';

// The emulator ignores composite indexes, so no other test notices a missing one.
test('firestore.indexes.json serves every query shape (`npm run indexes` rewrites it)', async () => {
  expect(indexFile).toEqual(buildIndexFile(await listQuerySpecs()));
});

test('filters with a sort need an index that ends with the sort field', () => {
  expect(findCompositeFields(buildPastDealsQuery('member'))).toEqual([
    { fieldPath: 'isActive', order: 'ASCENDING' },
    { fieldPath: 'memberIds', arrayConfig: 'CONTAINS' },
    { fieldPath: 'updatedAt', order: 'DESCENDING' },
  ]);
});

test('equality filters alone need no composite index', () => {
  expect(findCompositeFields(buildTripDealsQuery('member', 'trip'))).toBeNull();
});

test('a range on the sort field needs no composite index', () => {
  expect(findCompositeFields(buildDueDealsQuery(0))).toBeNull();
});
