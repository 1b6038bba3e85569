import { collection, getDocs, limit, query, type QueryConstraint, where } from 'firebase/firestore';
import { expect, test } from 'vitest';

import { LIMITS } from '@/shared/limits';
import { buildReadOnlyAccess, MEMBERS, setUpRulesEnvironment } from '@/test/rules/support/rulesEnvironment';

const { findAllowedActors, findDocumentAccess } = setUpRulesEnvironment();

function findListReaders(collectionName: string, ...constraints: QueryConstraint[]) {
  return findAllowedActors((firestore) =>
    getDocs(query(collection(firestore, collectionName), ...constraints)),
  );
}

test('members read a trip, and not even its traveler writes it directly', async () => {
  const access = await findDocumentAccess('trips/trip1', { travelerId: 'owner', isHidden: false });
  expect(access).toEqual(buildReadOnlyAccess(MEMBERS));
});

test('only its traveler reads a hidden trip', async () => {
  const access = await findDocumentAccess('trips/trip2', { travelerId: 'owner', isHidden: true });
  expect(access).toEqual(buildReadOnlyAccess(['owner']));
});

test('members list the trips that are not hidden', async () => {
  expect(await findListReaders('trips', where('isHidden', '==', false), limit(LIMITS.queryLimit))).toEqual(
    MEMBERS,
  );
});

test('only the traveler lists their trips without filtering on isHidden', async () => {
  expect(
    await findListReaders('trips', where('travelerId', '==', 'owner'), limit(LIMITS.queryLimit)),
  ).toEqual(['owner']);
});

test('nobody lists trips above the query limit', async () => {
  expect(
    await findListReaders('trips', where('isHidden', '==', false), limit(LIMITS.queryLimit + 1)),
  ).toEqual([]);
});

test('no client gets or writes an invitation', async () => {
  const access = await findDocumentAccess('tripInvitations/request1_trip1', { ownerId: 'owner' });
  expect(access).toEqual(buildReadOnlyAccess([]));
});

test('only the buyer lists their invitations', async () => {
  const readers = await findListReaders(
    'tripInvitations',
    where('ownerId', '==', 'owner'),
    limit(LIMITS.queryLimit),
  );
  expect(readers).toEqual(['owner']);
});

test('nobody lists invitations without a limit', async () => {
  expect(await findListReaders('tripInvitations', where('ownerId', '==', 'owner'))).toEqual([]);
});
