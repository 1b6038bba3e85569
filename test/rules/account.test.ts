import { collection, getDocs, limit, query } from 'firebase/firestore';
import { expect, test } from 'vitest';

import { LIMITS } from '@/shared/limits';
import { buildReadOnlyAccess, MEMBERS, setUpRulesEnvironment } from '@/test/rules/support/rulesEnvironment';

const { findAllowedActors, findDocumentAccess } = setUpRulesEnvironment();

test('members read a member card, and not even its owner writes it directly', async () => {
  const access = await findDocumentAccess('users/owner', { id: 'owner', role: 'member', suspended: false });
  expect(access).toEqual(buildReadOnlyAccess(MEMBERS));
});

test('only its member reads a deletion record, and nobody removes it', async () => {
  const access = await findDocumentAccess('accountDeletions/owner', { id: 'owner' });
  expect(access).toEqual(buildReadOnlyAccess(['owner']));
});

test.each([
  { path: 'users', pageSize: LIMITS.queryLimit, expectedReaders: MEMBERS },
  { path: 'users', pageSize: LIMITS.queryLimit + 1, expectedReaders: [] },
  { path: 'accountDeletions', pageSize: 1, expectedReaders: [] },
])('$expectedReaders.length actors list $pageSize $path', async ({ path, pageSize, expectedReaders }) => {
  const readers = await findAllowedActors((firestore) =>
    getDocs(query(collection(firestore, path), limit(pageSize))),
  );
  expect(readers).toEqual(expectedReaders);
});
