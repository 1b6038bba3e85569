import { readFileSync } from 'node:fs';

import { expect } from 'vitest';

import { DATA_POLICY } from '@/functions/src/services/account/dataPolicy';
import {
  findMarkers,
  MARKERS,
  playMemberHistory,
  settleAndDeleteAccount,
} from '@/test/functions/account/memberHistory';
import { listCollectionsContaining, readDatabase, readDataExport } from '@/test/functions/account/readers';
import { test } from '@/test/functions/support/fixtures';

function listMissingRows(collections: string[]) {
  return collections.filter((collection) => !(collection in DATA_POLICY));
}

test('every collection in firestore.rules has a row', () => {
  const matchPaths = readFileSync('firestore.rules', 'utf8').match(/(?<=match )\/(?!databases)\S+/g) ?? [];
  const collections = matchPaths.flatMap((path) => path.match(/(?<=\/)\w+/g) ?? []);

  expect(collections).toContain('messages');
  expect(listMissingRows(collections)).toEqual([]);
});

test('every collection that a full history writes has a row', async ({ server }) => {
  await playMemberHistory(server);
  const documents = await readDatabase(server);
  expect(listMissingRows(documents.map(({ collection }) => collection))).toEqual([]);
});

test('the export withholds only secrets and the reports about the member', async ({ server }) => {
  const { member } = (await playMemberHistory(server)).actors;
  const exportedData = await readDataExport(server, member);
  const collections = listCollectionsContaining(await readDatabase(server), member.id);
  const { payoutRef, ...exportedMarkers } = MARKERS;

  expect(findMarkers(exportedData)).toEqual(Object.keys(exportedMarkers));
  // `statementLines` stands for `ledgerEntries`, and the `url` of each photo for `photoFiles`.
  expect(collections.filter((collection) => !(collection in exportedData))).toEqual([
    'downloadGrants',
    'ledgerEntries',
    'payoutSecrets',
    'photoFiles',
    'reportCases',
  ]);
});

test('after deletion, the member’s id stays only in the records of other members and the operator', async ({
  server,
}) => {
  const history = await playMemberHistory(server);
  await settleAndDeleteAccount(history);

  expect(listCollectionsContaining(await readDatabase(server), history.ids.memberId)).toEqual([
    'accountDeletions',
    'auditEntries',
    'chatSummaries',
    'deals',
    'disputes',
    'inboxItems',
    'ledgerEntries',
    'messages',
    'payments',
    'payouts',
    'photos',
    'ratings',
    'reportCases',
    'reports',
    'termProposals',
    'threads',
    'transfers',
  ]);
});
