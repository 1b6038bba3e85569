import { expect } from 'vitest';

import { cancelUnfundedDeals } from '@/functions/src/services/deals/cancelUnfundedDeals';
import type { CancelReason } from '@/shared/deals/documents';
import { LIMITS, MINUTE_MS } from '@/shared/limits';
import { test as dealTest } from '@/test/functions/deals/fixtures';
import { copyDocument } from '@/test/functions/support/copyDocument';
import type { TestBackend } from '@/test/functions/support/testBackend';
import { buildSampleDeal } from '@/test/samples/deal';
import { makeOffer } from '@/test/scenarios/deals';
import { publishRequest } from '@/test/scenarios/listings';
import { payByPayPal } from '@/test/scenarios/money';

const RIVAL_COUNT = 2 * LIMITS.pageSize + 1;

const test = dealTest.extend<{ requestId: string; fundedDealId: string }>({
  requestId: async ({ server, buyer, otherMember }, provide) => {
    const requestId = await publishRequest(buyer);
    const { dealId } = await makeOffer(otherMember, requestId);
    await copyDocument(server, 'deals', dealId, RIVAL_COUNT - 1);
    await provide(requestId);
  },
  fundedDealId: async ({ buyer, traveler, requestId }, provide) => {
    const proposal = await makeOffer(traveler, requestId);
    await buyer.runCommand('acceptTerms', proposal);
    await payByPayPal(buyer, proposal.dealId);
    await provide(proposal.dealId);
  },
});

async function countCancelledDeals(server: TestBackend, reason: CancelReason) {
  const deals = await server.readCollection('deals');
  return deals.filter(({ state, cancelReason }) => state === 'cancelled' && cancelReason === reason).length;
}

test('funding cancels at most one page of rivals, and the sweep the rest', async ({
  server,
  fundedDealId,
  readDeal,
}) => {
  expect(await readDeal(fundedDealId)).toMatchObject({ state: 'funded' });
  expect(await countCancelledDeals(server, 'rivalFunded')).toBeLessThanOrEqual(LIMITS.pageSize);

  await server.runSweep();
  expect(await countCancelledDeals(server, 'rivalFunded')).toBe(RIVAL_COUNT);
  expect(await server.readCollection('dealCancellations')).toEqual([]);
});

test('deleting a listing cancels several pages of deals without waiting for the sweep', async ({
  server,
  buyer,
  requestId,
}) => {
  await buyer.runCommand('deleteRequest', { requestId });
  expect(await countCancelledDeals(server, 'listingRemoved')).toBe(RIVAL_COUNT);
});

test('the sweep keeps a deal that was opened after the request reopened', async ({
  server,
  buyer,
  requestId,
  fundedDealId,
  readDeal,
}) => {
  await buyer.runCommand('cancelDeal', { dealId: fundedDealId, confirmsRefund: true });
  server.advanceTime(MINUTE_MS);
  // This id sorts after those of the copied rivals, so the sweep's last page contains it.
  const id = 'newDeal';
  await server.runUnit((unit) =>
    unit.set('deals', buildSampleDeal({ id, requestId, createdAt: unit.now, timerStartedAt: unit.now })),
  );

  await server.runSweep();
  expect(await readDeal(id)).toMatchObject({ state: 'negotiating' });
});

test('the cancellation of a member’s deals reaches every page', async ({ server }) => {
  await server.runUnit((unit) => {
    for (let index = 0; index <= LIMITS.queryLimit; index += 1)
      unit.set('deals', buildSampleDeal({ id: `deal${index}`, createdAt: unit.now }));
  });
  await server.runUnit((unit) => cancelUnfundedDeals(unit, { memberId: 'buyer' }, 'memberUnavailable'));
  await server.runSweep();
  expect(await countCancelledDeals(server, 'memberUnavailable')).toBe(LIMITS.queryLimit + 1);
});
