import { expect, test } from 'vitest';

import * as queries from '@/shared/deals/queries';
import { LIMITS } from '@/shared/limits';
import { buildReadOnlyAccess, MEMBERS, setUpRulesEnvironment } from '@/test/rules/support/rulesEnvironment';

const { findQueryReaders, findDocumentAccess } = setUpRulesEnvironment();

const PARTIES = ['owner', 'otherParty'] as const;
const PARTY_FIELDS = { ownerId: 'owner', buyerId: 'owner', travelerId: 'otherParty', memberIds: PARTIES };

test.each(['deals', 'termProposals'])(
  'only the two parties read a document in %s, and nobody writes it',
  async (name) => {
    expect(await findDocumentAccess(`${name}/id1`, PARTY_FIELDS)).toEqual(buildReadOnlyAccess(PARTIES));
  },
);

test('nobody reads or writes a handover secret', async () => {
  expect(await findDocumentAccess('handoverSecrets/id1', PARTY_FIELDS)).toEqual(buildReadOnlyAccess([]));
});

test('nobody writes a rating directly', async () => {
  expect(await findDocumentAccess('ratings/id1', { fromId: 'owner', toId: 'otherParty' })).toEqual(
    buildReadOnlyAccess([]),
  );
});

test.each([
  ['my turn', queries.buildMyTurnDealsQuery('owner')],
  ['waiting', queries.buildWaitingDealsQuery('owner')],
  ['past', queries.buildPastDealsQuery('owner')],
  ['by request', queries.buildRequestDealsQuery('owner', 'request1')],
  ['by trip', queries.buildTripDealsQuery('owner', 'trip1')],
])('only the member runs their "%s" deal query', async (_name, spec) => {
  expect(await findQueryReaders(spec)).toEqual(['owner']);
});

test('members list another member’s ratings', async () => {
  expect(await findQueryReaders(queries.buildMemberRatingsQuery('owner'))).toEqual(MEMBERS);
});

test.each(['deals', 'termProposals', 'handoverSecrets'] as const)('nobody lists all of %s', async (name) => {
  expect(await findQueryReaders({ collection: name, where: [], limit: 1 })).toEqual([]);
});

test('nobody lists deals beyond the query limit', async () => {
  expect(
    await findQueryReaders({ ...queries.buildPastDealsQuery('owner'), limit: LIMITS.queryLimit + 1 }),
  ).toEqual([]);
});

test('nobody lists ratings beyond the query limit', async () => {
  expect(
    await findQueryReaders({ ...queries.buildMemberRatingsQuery('owner'), limit: LIMITS.queryLimit + 1 }),
  ).toEqual([]);
});
