import { collection, doc, getDoc, getDocs, limit, query, setDoc, where } from 'firebase/firestore';
import { describe, expect, onTestFinished, test } from 'vitest';

import { LIMITS } from '@/shared/limits';
import { NO_FILTERS } from '@/shared/listings/filters';
import { buildReadOnlyAccess, MEMBERS, setUpRulesEnvironment } from '@/test/rules/support/rulesEnvironment';

const { findAllowedActors, findDocumentAccess, isAllowed, seedDocument } = setUpRulesEnvironment();

const OWNER_USER = { id: 'owner', role: 'member', suspended: false, visibility: 'public' };
const FOLLOW = { followerId: 'otherParty', followeeId: 'owner' };

async function seedOwnerUser(changes: object | null) {
  await seedDocument('users/owner', changes && { ...OWNER_USER, ...changes });
  onTestFinished(() => seedDocument('users/owner', OWNER_USER));
}

function findListReaders(name: string, field: string, value: string, limitCount: number = LIMITS.queryLimit) {
  return findAllowedActors((firestore) =>
    getDocs(query(collection(firestore, name), where(field, '==', value), limit(limitCount))),
  );
}

describe.for(['profiles', 'followCounts'])('%s', (name) => {
  test.for([
    { user: { visibility: 'public' }, status: null, readers: MEMBERS },
    { user: { visibility: 'followers' }, status: null, readers: ['owner'] },
    { user: { visibility: 'followers' }, status: 'pending', readers: ['owner'] },
    { user: { visibility: 'followers' }, status: 'approved', readers: ['owner', 'otherParty'] },
    { user: { suspended: true }, status: 'approved', readers: ['owner'] },
  ] as const)(
    'for user $user and follow status $status, $readers read it',
    async ({ user, status, readers }) => {
      await seedOwnerUser(user);
      await seedDocument('follows/otherParty_owner', status && { ...FOLLOW, status });
      expect(await findDocumentAccess(`${name}/owner`, { id: 'owner' })).toEqual(
        buildReadOnlyAccess(readers),
      );
    },
  );
});

test.for([
  { path: 'follows/otherParty_owner', fields: FOLLOW, readers: ['owner', 'otherParty'] },
  { path: 'blocks/owner_otherParty', fields: { ownerId: 'owner', blockedId: 'otherParty' }, readers: [] },
  { path: 'blockLists/owner', fields: { id: 'owner' }, readers: ['owner'] },
  { path: 'feedEntries/owner_trip1', fields: { ownerId: 'owner' }, readers: [] },
] as const)('$readers get $path, and no client writes it', async ({ path, fields, readers }) => {
  expect(await findDocumentAccess(path, fields)).toEqual(buildReadOnlyAccess(readers));
});

test('only approved followers list the ratings of a followers-only member', async () => {
  await seedOwnerUser({ visibility: 'followers' });
  await seedDocument('follows/otherParty_owner', { ...FOLLOW, status: 'approved' });
  expect(await findListReaders('ratings', 'toId', 'owner')).toEqual(['owner', 'otherParty']);
});

test('a member gets their follow before it exists', async () => {
  expect(await isAllowed('owner', (firestore) => getDoc(doc(firestore, 'follows/owner_stranger')))).toBe(
    true,
  );
});

describe.for([
  { name: 'follows', field: 'followerId' },
  { name: 'follows', field: 'followeeId' },
  { name: 'feedEntries', field: 'ownerId' },
  { name: 'savedSearches', field: 'ownerId' },
])('a list of $name by $field', ({ name, field }) => {
  test('is read only by that member', async () => {
    expect(await findListReaders(name, field, 'owner')).toEqual(['owner']);
  });

  test('is denied above the query limit', async () => {
    expect(await findListReaders(name, field, 'owner', LIMITS.queryLimit + 1)).toEqual([]);
  });
});

test.for([
  { name: 'profiles', field: 'id' },
  { name: 'followCounts', field: 'id' },
  { name: 'blockLists', field: 'id' },
  { name: 'blocks', field: 'blockedId' },
  { name: 'feedEntries', field: 'authorId' },
])('nobody lists $name by $field', async ({ name, field }) => {
  expect(await findListReaders(name, field, 'owner')).toEqual([]);
});

describe('savedSearches', () => {
  const search = {
    id: 'owner_0',
    ownerId: 'owner',
    query: 'tea',
    filters: NO_FILTERS,
    matchKeys: ['tea'],
    createdAt: 1,
  };
  const price = { currency: 'EUR', min: 0, max: null };

  async function canCreate(changes: object) {
    const fields = { ...search, ...changes };
    const path = `savedSearches/${fields.id}`;
    await seedDocument(path, null);
    return isAllowed('owner', (firestore) => setDoc(doc(firestore, path), fields));
  }

  test('only the owner creates and deletes one, and nobody overwrites it', async () => {
    expect(await findDocumentAccess('savedSearches/owner_0', search)).toEqual({
      create: ['owner'],
      get: [],
      update: [],
      delete: ['owner'],
    });
  });

  test('accepts every filter', async () => {
    const filters = { kind: 'offer', category: 'food', originCountry: 'JP', destCountry: 'PT', price };
    expect(await canCreate({ filters })).toBe(true);
  });

  test('limits their number', async () => {
    expect(await canCreate({ id: `owner_${LIMITS.savedSearchCount - 1}` })).toBe(true);
    expect(await canCreate({ id: `owner_${LIMITS.savedSearchCount}` })).toBe(false);
  });

  test('denies a deleted account', async () => {
    await seedOwnerUser(null);
    expect(await canCreate({})).toBe(false);
  });

  test.for(
    Object.entries({
      'another member’s id': { id: 'stranger_0' },
      'an unknown field': { note: '' },
      'a long query': { query: 'a'.repeat(201) },
      'a query that is not a string': { query: ['tea'] },
      'an unknown filter': { filters: { ...NO_FILTERS, color: null } },
      'missing filters': { filters: {} },
      'an unknown kind': { filters: { ...NO_FILTERS, kind: 'trip' } },
      'a long country': { filters: { ...NO_FILTERS, destCountry: 'Portugal' } },
      'a fractional price': { filters: { ...NO_FILTERS, price: { ...price, max: 1.5 } } },
      'too many match keys': { matchKeys: ['a', 'b', 'c'] },
      'a long match key': { matchKeys: ['a'.repeat(121)] },
      'a createdAt that is not an integer': { createdAt: 'a/b' },
    }),
  )('denies %s', async ([, changes]) => {
    expect(await canCreate(changes)).toBe(false);
  });
});
