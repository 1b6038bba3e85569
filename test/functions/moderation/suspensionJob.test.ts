import { describe, expect, vi } from 'vitest';

import { UnitOfWork } from '@/functions/src/store/unitOfWork';
import { LIMITS } from '@/shared/limits';
import { REASON, test as moderationTest } from '@/test/functions/moderation/fixtures';
import { copyDocument } from '@/test/functions/support/copyDocument';
import { expectRefusal } from '@/test/functions/support/fixtures';
import { playDeal } from '@/test/scenarios/deals';
import { publishOffer, publishRequest } from '@/test/scenarios/listings';
import { suspendMember } from '@/test/scenarios/moderation';
import { approvePayPalPayment, reportTransfer } from '@/test/scenarios/money';
import { publishTrip } from '@/test/scenarios/trips';

/** A batch of the job starts with a query for the member's requests. */
function failNextBatch() {
  const { query } = UnitOfWork.prototype;
  const querySpy = vi.spyOn(UnitOfWork.prototype, 'query');
  querySpy.mockImplementation(async function (this: UnitOfWork, spec) {
    if (spec.collection !== 'requests') return query.call(this, spec);
    querySpy.mockRestore();
    throw new Error('Injected failure');
  });
}

const test = moderationTest.extend<{ interruptSuspension: (memberId: string) => Promise<void> }>({
  interruptSuspension: ({ moderator, otherMember }, provide) =>
    provide(async (memberId) => {
      failNextBatch();
      await suspendMember(moderator, otherMember, memberId);
    }),
});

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
  interruptSuspension,
  buyer,
  traveler,
  readDeal,
}) => {
  const dealId = await playDeal(buyer, traveler, 'agreed');
  await interruptSuspension(buyer.id);
  expect(await readDeal(dealId)).toMatchObject({ state: 'agreed' });

  await server.runSweep();
  expect(await readDeal(dealId)).toMatchObject({ state: 'cancelled' });
  expect(await server.readCollection('requests')).toMatchObject([{ isHidden: true }]);
});

describe('while the job of a traveler’s suspension is unfinished', () => {
  test('the buyer cannot start a payment', async ({ interruptSuspension, buyer, traveler }) => {
    const dealId = await playDeal(buyer, traveler, 'agreed');
    await interruptSuspension(traveler.id);

    await expectRefusal(buyer.runCommand('startPayment', { dealId, method: 'bank' }), 'memberUnavailable');
  });

  test('an approved order is not captured', async ({ server, interruptSuspension, buyer, traveler }) => {
    const paymentId = await approvePayPalPayment(buyer, await playDeal(buyer, traveler, 'agreed'));
    await interruptSuspension(traveler.id);

    await buyer.runCommand('refreshPayment', { paymentId });
    expect(server.paypal.getRecords().captures).toEqual([]);
  });

  test('a transfer goes back to the buyer', async ({
    server,
    moderator,
    interruptSuspension,
    buyer,
    traveler,
  }) => {
    const transfer = await reportTransfer(buyer, await playDeal(buyer, traveler, 'agreed'));
    await interruptSuspension(traveler.id);

    await moderator.runCommand('confirmTransfer', { ...transfer, amount: 12_000 });
    expect(await server.readCollection('refunds')).toMatchObject([
      { cause: 'late', status: 'credited', amount: 12_000 },
    ]);
  });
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
  interruptSuspension,
  buyer,
  traveler,
  readDeal,
}) => {
  const dealId = await playDeal(buyer, traveler, 'agreed');
  await interruptSuspension(buyer.id);
  failNextBatch();
  await moderator.runCommand('liftSuspension', { memberId: buyer.id, reason: REASON });

  await server.runSweep();
  expect(await readDeal(dealId)).toMatchObject({ state: 'agreed' });
});
