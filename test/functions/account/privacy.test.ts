import { expect } from 'vitest';

import {
  findMarkers,
  MARKERS,
  playMemberHistory,
  settleAndDeleteAccount,
} from '@/test/functions/account/memberHistory';
import {
  listReadablePhotos,
  readThroughCommands,
  readThroughRules,
} from '@/test/functions/account/reachableData';
import { readDatabase, readDataExport } from '@/test/functions/account/readers';
import { test } from '@/test/functions/support/fixtures';

const PUBLIC_MARKERS = ['name', 'description', 'rating'];
const PUBLIC_PHOTOS = ['avatar', 'listing'];

test.for([
  { actor: 'stranger', privateMarkers: [], privatePhotos: [] },
  { actor: 'follower', privateMarkers: ['bio', 'interest'], privatePhotos: [] },
  {
    actor: 'otherParty',
    privateMarkers: ['handoverPlace', 'message', 'statement'],
    privatePhotos: ['receipt', 'chat', 'evidence'],
  },
  // The moderator reads `payoutRef` by claiming the member's bank payout.
  {
    actor: 'moderator',
    privateMarkers: ['payoutRef', 'transferRef', 'statement', 'report'],
    privatePhotos: ['receipt', 'evidence'],
  },
] as const)('$actor reaches only what that role may see of a member', async (expected, { server }) => {
  const { actors, ids, photoIds } = await playMemberHistory(server);
  const reader = actors[expected.actor];

  const readablePhotos = await listReadablePhotos(server, reader, photoIds);
  const reachedMarkers = findMarkers([
    await readThroughRules(server, reader),
    await readDataExport(server, reader),
    await readThroughCommands(reader, ids),
    server.notifications.filter(({ userId }) => userId === reader.id),
  ]);

  expect(new Set(reachedMarkers)).toEqual(new Set([...PUBLIC_MARKERS, ...expected.privateMarkers]));
  expect(readablePhotos).toEqual([...PUBLIC_PHOTOS, ...expected.privatePhotos]);
});

test('the database holds every marker except the e-mail and the payout reference', async ({ server }) => {
  await playMemberHistory(server);
  const { email, payoutRef, ...storedMarkers } = MARKERS;
  expect(findMarkers(await readDatabase(server))).toEqual(Object.keys(storedMarkers));
});

test('after deletion, no marker is left in the database or in Firebase Auth', async ({ server }) => {
  await settleAndDeleteAccount(await playMemberHistory(server));
  expect(findMarkers([await readDatabase(server), await server.backend.auth.listUsers()])).toEqual([]);
});
