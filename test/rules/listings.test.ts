import {
  collection,
  doc,
  getDocs,
  limit,
  query,
  type QueryConstraint,
  setDoc,
  where,
} from 'firebase/firestore';
import { describe, expect, test } from 'vitest';

import { LIMITS } from '@/shared/limits';
import { buildReadOnlyAccess, MEMBERS, setUpRulesEnvironment } from '@/test/rules/support/rulesEnvironment';

const rules = setUpRulesEnvironment();

function findListAccess(collectionName: string, ...constraints: QueryConstraint[]) {
  return rules.findAllowedActors((firestore) =>
    getDocs(query(collection(firestore, collectionName), ...constraints)),
  );
}

describe.each([
  { name: 'requests', ownerField: 'buyerId', availableState: 'open', removedState: 'deleted' },
  { name: 'offers', ownerField: 'travelerId', availableState: 'active', removedState: 'removed' },
])('$name', ({ name, ownerField, availableState, removedState }) => {
  const listing = { [ownerField]: 'owner', state: availableState, isHidden: false };
  const isVisible = where('isHidden', '==', false);
  const isAvailable = where('state', '==', availableState);

  test('members read a published listing, and nobody writes it', async () => {
    expect(await rules.findDocumentAccess(`${name}/published`, listing)).toEqual(
      buildReadOnlyAccess(MEMBERS),
    );
  });

  test.each([{ isHidden: true }, { state: removedState }])(
    'only the owner and moderators read one with %j',
    async (changes) => {
      const access = await rules.findDocumentAccess(`${name}/unpublished`, { ...listing, ...changes });
      expect(access).toEqual(buildReadOnlyAccess(['owner', 'moderator']));
    },
  );

  test('members list available listings', async () => {
    expect(await findListAccess(name, isAvailable, isVisible, limit(20))).toEqual(MEMBERS);
  });

  test('only the owner lists all of their listings', async () => {
    expect(await findListAccess(name, where(ownerField, '==', 'owner'), limit(20))).toEqual(['owner']);
  });

  test.each([
    ['hidden listings', [isAvailable, limit(20)]],
    ['removed listings', [isVisible, where('state', '==', removedState), limit(20)]],
    ['more than 100 listings', [isAvailable, isVisible, limit(101)]],
  ])('nobody runs a query that could return %s', async (_, constraints) => {
    expect(await findListAccess(name, ...constraints)).toEqual([]);
  });
});

describe('savedListings', () => {
  const listingPath = 'requests/AbCdEfGhIjKlMnOpQr01';
  const savedListings = { id: 'owner', ownerId: 'owner', listingPaths: [listingPath, 'offers/b2'] };

  function canOwnerWrite(changes: object) {
    return rules.isAllowed('owner', (firestore) =>
      setDoc(doc(firestore, 'savedListings/owner'), { ...savedListings, ...changes }),
    );
  }

  test('only the owner writes them', async () => {
    const access = await rules.findDocumentAccess('savedListings/owner', savedListings);
    expect(access).toEqual({ get: [], create: ['owner'], update: ['owner'], delete: [] });
  });

  test('the token of a deleted account cannot write them', async ({ onTestFinished }) => {
    await rules.seedDocument('users/owner', null);
    onTestFinished(() => rules.seedDocument('users/owner', { role: 'member' }));
    expect(await canOwnerWrite({})).toBe(false);
  });

  test('only the owner lists them', async () => {
    expect(await findListAccess('savedListings', where('ownerId', '==', 'owner'), limit(1))).toEqual([
      'owner',
    ]);
  });

  test('nobody lists them above the query limit', async () => {
    const constraints = [where('ownerId', '==', 'owner'), limit(LIMITS.queryLimit + 1)];
    expect(await findListAccess('savedListings', ...constraints)).toEqual([]);
  });

  test.each([0, LIMITS.savedListingCount])('accepts %i paths', async (pathCount) => {
    expect(await canOwnerWrite({ listingPaths: Array(pathCount).fill(listingPath) })).toBe(true);
  });

  test.each([
    ['an unknown field', { note: 'x' }],
    ['another id', { id: 'stranger' }],
    ['another owner', { ownerId: 'stranger' }],
    ['paths that are not a list', { listingPaths: listingPath }],
    ['a path of another collection', { listingPaths: ['deals/a1'] }],
    ['a path that is not text', { listingPaths: [{ path: listingPath }] }],
    ['an oversized path', { listingPaths: [`offers/${'a'.repeat(10_000)}`] }],
    ['too many paths', { listingPaths: Array(LIMITS.savedListingCount + 1).fill(listingPath) }],
  ])('refuses %s', async (_, changes) => {
    expect(await canOwnerWrite(changes)).toBe(false);
  });
});
