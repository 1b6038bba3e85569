import { expect, vi } from 'vitest';

import { syncSuspensionBatch } from '@/functions/src/services/moderation/suspensions/syncSuspensionBatch';
import { LIMITS } from '@/shared/limits';
import { REASON, test } from '@/test/functions/moderation/fixtures';
import { requireDocument } from '@/test/functions/money/support';
import type { TestBackend } from '@/test/functions/support/testBackend';
import { playDeal } from '@/test/scenarios/deals';
import { publishOffer, publishRequest } from '@/test/scenarios/listings';
import { suspendMember } from '@/test/scenarios/moderation';
import { publishTrip } from '@/test/scenarios/trips';

vi.mock('@/functions/src/services/moderation/suspensions/syncSuspensionBatch', { spy: true });

function failNextBatch() {
  vi.mocked(syncSuspensionBatch).mockRejectedValueOnce(new Error('Injected failure'));
}

async function copyDocument(
  server: TestBackend,
  collection: 'requests' | 'deals',
  id: string,
  copyCount: number,
) {
  const document = await requireDocument(server, collection, id);
  await server.runUnit((unit) => {
    for (let index = 0; index < copyCount; index += 1)
      unit.set(collection, { ...document, id: `copy${index}` });
  });
}

test.for([
  ['requests', publishRequest],
  ['offers', publishOffer],
  ['trips', publishTrip],
] as const)(
  '%s are hidden for as long as the suspension lasts',
  async ([collection, publish], { server, moderator, otherMember, buyer }) => {
    await publish(buyer);
    await suspendMember(moderator, otherMember, buyer.id);
    expect(await server.readCollection(collection)).toMatchObject([{ isHidden: true }]);
    await moderator.runCommand('liftSuspension', { memberId: buyer.id, reason: REASON });
    expect(await server.readCollection(collection)).toMatchObject([{ isHidden: false }]);
  },
);

test('another member’s listing stays visible', async ({ server, moderator, otherMember, buyer }) => {
  await publishRequest(otherMember);
  await suspendMember(moderator, otherMember, buyer.id);
  expect(await server.readCollection('requests')).toMatchObject([{ isHidden: false }]);
});

test.for(['negotiating', 'agreed'] as const)(
  'a deal that is %s is cancelled and its request stays available',
  async (state, { server, moderator, otherMember, buyer, traveler, readDeal }) => {
    const dealId = await playDeal(buyer, traveler, state);
    await suspendMember(moderator, otherMember, traveler.id);
    expect(await readDeal(dealId)).toMatchObject({ state: 'cancelled', cancelReason: 'memberUnavailable' });
    expect(await server.readCollection('requests')).toMatchObject([{ state: 'open' }]);
  },
);

test('more than one page of listings is hidden', async ({ server, moderator, otherMember, buyer }) => {
  await copyDocument(server, 'requests', await publishRequest(buyer), LIMITS.queryLimit);
  await suspendMember(moderator, otherMember, buyer.id);
  const requests = await server.readCollection('requests');
  expect(requests.filter(({ isHidden }) => isHidden)).toHaveLength(LIMITS.queryLimit + 1);
});

test('more than one page of deals is cancelled', async ({
  server,
  moderator,
  otherMember,
  buyer,
  traveler,
}) => {
  await copyDocument(server, 'deals', await playDeal(buyer, traveler, 'negotiating'), LIMITS.pageSize);
  await suspendMember(moderator, otherMember, traveler.id);
  const deals = await server.readCollection('deals');
  expect(deals.filter(({ state }) => state === 'cancelled')).toHaveLength(LIMITS.pageSize + 1);
});

test('a completed job leaves nothing for the sweep', async ({ server, moderator, otherMember, buyer }) => {
  await publishRequest(buyer);
  await suspendMember(moderator, otherMember, buyer.id);
  expect(await server.readCollection('moderationJobs')).toEqual([]);
});

test('the sweep resumes an interrupted suspension', async ({
  server,
  moderator,
  otherMember,
  buyer,
  traveler,
  readDeal,
}) => {
  const dealId = await playDeal(buyer, traveler, 'agreed');
  failNextBatch();
  await suspendMember(moderator, otherMember, buyer.id);
  expect(await readDeal(dealId)).toMatchObject({ state: 'agreed' });

  await server.runSweep();
  expect(await readDeal(dealId)).toMatchObject({ state: 'cancelled' });
  expect(await server.readCollection('requests')).toMatchObject([{ isHidden: true }]);
});

test('the sweep resumes an interrupted lift', async ({ server, moderator, otherMember, buyer }) => {
  await publishRequest(buyer);
  await suspendMember(moderator, otherMember, buyer.id);
  failNextBatch();
  await moderator.runCommand('liftSuspension', { memberId: buyer.id, reason: REASON });
  expect(await server.readCollection('requests')).toMatchObject([{ isHidden: true }]);

  await server.runSweep();
  expect(await server.readCollection('requests')).toMatchObject([{ isHidden: false }]);
});

test('an interrupted suspension that has been lifted cancels nothing', async ({
  server,
  moderator,
  otherMember,
  buyer,
  traveler,
  readDeal,
}) => {
  const dealId = await playDeal(buyer, traveler, 'agreed');
  failNextBatch();
  await suspendMember(moderator, otherMember, buyer.id);
  failNextBatch();
  await moderator.runCommand('liftSuspension', { memberId: buyer.id, reason: REASON });

  await server.runSweep();
  expect(await readDeal(dealId)).toMatchObject({ state: 'agreed' });
});
