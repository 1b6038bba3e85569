import { collection, getDocs, limit, query, where } from 'firebase/firestore';
import { describe, expect, test } from 'vitest';

import { LIMITS } from '@/shared/limits';
import * as queries from '@/shared/money/queries';
import { buildReadOnlyAccess, MEMBERS, setUpRulesEnvironment } from '@/test/rules/support/rulesEnvironment';

const { seedDocument, findAllowedActors, findDocumentAccess } = setUpRulesEnvironment();

const FIELDS = {
  ownerId: 'owner',
  travelerId: 'otherParty',
  memberIds: ['owner', 'otherParty'],
  method: 'bank',
};

const READERS_BY_COLLECTION = {
  operatorSettings: MEMBERS,
  payments: ['owner', 'otherParty'],
  transfers: ['owner', 'moderator'],
  wallets: ['owner'],
  payoutMethods: ['owner'],
  refunds: [],
  statementLines: [],
  payouts: [],
  books: [],
  reconciliations: [],
  chargebacks: [],
  payoutSecrets: [],
  ledgerEntries: [],
  unsummarizedEntries: [],
} as const;

const MODERATOR_COLLECTIONS = ['books', 'reconciliations', 'chargebacks'];

interface ListSpec {
  collection: string;
  where: Parameters<typeof where>[];
  limit: number;
}

function findListers(spec: ListSpec) {
  const filters = spec.where.map((filter) => where(...filter));
  return findAllowedActors((firestore) =>
    getDocs(query(collection(firestore, spec.collection), ...filters, limit(spec.limit))),
  );
}

describe.for(Object.entries(READERS_BY_COLLECTION))('%s', ([name, readers]) => {
  test('is written by no client and read only by its audience', async () => {
    expect(await findDocumentAccess(`${name}/owner`, FIELDS)).toEqual(buildReadOnlyAccess(readers));
  });

  test('is listed without a filter by no member', async () => {
    const expectedActors = MODERATOR_COLLECTIONS.includes(name) ? ['moderator'] : [];
    expect(await findListers({ collection: name, where: [], limit: 1 })).toEqual(expectedActors);
  });
});

describe.for([
  ['a statement', queries.buildStatementQuery('owner'), 'owner'],
  ['a payout history', queries.buildPayoutsQuery('owner'), 'owner'],
  ['a refund history', queries.buildRefundsQuery('owner'), 'owner'],
  ['the refunds of a deal', queries.buildDealRefundsQuery('owner', 'deal'), 'owner'],
  ['reported transfers', queries.buildReportedTransfersQuery(), 'moderator'],
  ['all transfers', queries.buildAllTransfersQuery(), 'moderator'],
  ['transfers by reference', queries.buildTransferByReferenceQuery('VAL'), 'moderator'],
  ['queued payouts', queries.buildQueuedPayoutsQuery(), 'moderator'],
  ['sent payouts', queries.buildSentManualPayoutsQuery(), 'moderator'],
  ['queued refunds', queries.buildQueuedRefundsQuery(), 'moderator'],
  ['the books', queries.buildBooksQuery(), 'moderator'],
  ['differences', queries.buildDifferencesQuery(), 'moderator'],
  ['chargebacks', queries.buildChargebacksQuery(['open']), 'moderator'],
] as const)('the query for %s', ([, spec, expectedActor]) => {
  test(`is open only to the ${expectedActor}`, async () => {
    expect(await findListers(spec)).toEqual([expectedActor]);
  });

  test('is refused above the query limit', async () => {
    expect(await findListers({ ...spec, limit: LIMITS.queryLimit + 1 })).toEqual([]);
  });
});

test('a moderator who is the traveler cannot read the transfer details', async () => {
  const access = await findDocumentAccess('transfers/own-deal', { ...FIELDS, travelerId: 'moderator' });
  expect(access).toEqual(buildReadOnlyAccess(['owner']));
});

test('a moderator can read the wallet of a suspended member', async () => {
  await seedDocument('users/suspended', { suspended: true });
  expect(await findDocumentAccess('wallets/suspended', { balances: {} })).toEqual(
    buildReadOnlyAccess(['moderator']),
  );
});
