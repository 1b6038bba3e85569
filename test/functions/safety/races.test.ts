import { describe } from 'vitest';

import { dealSweepTasks } from '@/functions/src/services/deals/sweepTasks';
import { DAY_MS, DURATIONS, HOUR_MS, LIMITS } from '@/shared/limits';
import { test } from '@/test/functions/deals/fixtures';
import { setUpDeal, TOTAL } from '@/test/functions/money/support';
import { MAX_CONCURRENCY, raceAttempts, repeatAttempts } from '@/test/functions/safety/raceSupport';
import { assertSettledBooks } from '@/test/functions/support/moneyInvariants';
import type { TestBackend } from '@/test/functions/support/testBackend';
import { buyItem, makeOffer, playDeal } from '@/test/scenarios/deals';
import { publishOffer, publishRequest } from '@/test/scenarios/listings';
import { openDispute } from '@/test/scenarios/moderation';
import {
  approvePayPalPayment,
  payByPayPal,
  reportTransfer,
  SAMPLE_PAYOUT_METHODS,
} from '@/test/scenarios/money';

const RIVAL_COUNT = 4;
const RACE_TIMEOUT_MS = 240_000;

/** The only consistent ends of a race between a PayPal payment and the end of its deal. */
const PAYMENT_RACE_RESULTS = [
  { state: 'funded', captureCount: 1, refundedAmounts: [] },
  { state: 'cancelled', captureCount: 0, refundedAmounts: [] },
  { state: 'cancelled', captureCount: 1, refundedAmounts: ['everything'] },
];

async function readPaymentRaceResult(server: TestBackend, dealId: string) {
  server.advanceTime(DAY_MS);
  await assertSettledBooks(server);
  const { captures, refunds } = server.paypal.getRecords();
  return {
    state: (await server.readDocument('deals', dealId))?.state,
    captureCount: captures.length,
    refundedAmounts: refunds.map(({ amount }) => (amount === captures[0]?.amount ? 'everything' : amount)),
  };
}

function createRivals(server: TestBackend) {
  return Promise.all(Array.from({ length: RIVAL_COUNT }, () => server.createMember()));
}

// The tests run concurrently, because they mostly wait for the emulator's lock timeouts.
describe('races', { concurrent: true, timeout: RACE_TIMEOUT_MS }, () => {
  test('of 20 scans, typed codes, disputes and cancellations, one wins', async ({ server, expect }) => {
    const { buyer, traveler, dealId } = await setUpDeal(server, 'in_transit');
    const { token, code } = await buyer.runCommand('issueHandoverCode', { dealId });

    const outcomes = await raceAttempts(
      repeatAttempts(
        MAX_CONCURRENCY / 4,
        () => traveler.runCommand('confirmHandoverByToken', { dealId, token }),
        () => traveler.runCommand('confirmHandoverByCode', { dealId, code }),
        () => openDispute(traveler, dealId),
        () => buyer.runCommand('cancelDeal', { dealId, confirmsRefund: true }),
      ),
    );

    expect(outcomes).toEqual({ accepted: 1, wrongDealState: MAX_CONCURRENCY - 1 });
    await assertSettledBooks(server);
  });

  test('of two scans, one releases the money', async ({ server, expect }) => {
    const { buyer, traveler, dealId } = await setUpDeal(server, 'in_transit');
    const { token } = await buyer.runCommand('issueHandoverCode', { dealId });

    const outcomes = await raceAttempts(
      repeatAttempts(2, () => traveler.runCommand('confirmHandoverByToken', { dealId, token })),
    );

    expect(outcomes).toEqual({ accepted: 1, wrongDealState: 1 });
    await assertSettledBooks(server);
  });

  test('of 20 withdrawals, one is paid', async ({ server, buyer, traveler, expect }) => {
    await playDeal(buyer, traveler, 'delivered');
    await traveler.runCommand('setPayoutMethod', SAMPLE_PAYOUT_METHODS.paypal);

    const outcomes = await raceAttempts(
      repeatAttempts(MAX_CONCURRENCY, () => traveler.runCommand('withdrawBalance', { currency: 'EUR' })),
    );

    expect(outcomes).toEqual({ accepted: 1, balanceTooLow: MAX_CONCURRENCY - 1 });
    await assertSettledBooks(server);
    expect(server.paypal.getRecords().payouts).toHaveLength(1);
  });

  test('concurrent copies of one command id run once', async ({ server, buyer, traveler, expect }) => {
    await playDeal(buyer, traveler, 'delivered');
    await traveler.runCommand('setPayoutMethod', SAMPLE_PAYOUT_METHODS.bank);

    const outcomes = await raceAttempts(
      repeatAttempts(3, () =>
        traveler.runCommand('withdrawBalance', { currency: 'EUR', amount: 1000 }, 'doubleTap'),
      ),
    );

    expect(outcomes).toEqual({ accepted: 3 });
    expect(await server.readCollection('payouts')).toHaveLength(1);
  });

  test('concurrent guesses cannot exceed the attempt limit of a code', async ({ server, expect }) => {
    const { buyer, traveler, dealId } = await setUpDeal(server, 'in_transit');
    const issued = await buyer.runCommand('issueHandoverCode', { dealId });
    const code = issued.code === '000000' ? '000001' : '000000';

    await raceAttempts(
      repeatAttempts(LIMITS.wrongAttemptsPerCode + 1, () =>
        traveler.runCommand('confirmHandoverByCode', { dealId, code }),
      ),
    );

    expect(await server.readDocument('deals', dealId)).toMatchObject({
      wrongAttemptsOnDeal: LIMITS.wrongAttemptsPerCode,
    });
  });

  test('a payment that races a cancellation funds the deal or costs nothing', async ({
    server,
    buyer,
    traveler,
    expect,
  }) => {
    const dealId = await playDeal(buyer, traveler, 'agreed');
    const paymentId = await approvePayPalPayment(buyer, dealId);

    const outcomes = await raceAttempts([
      ...repeatAttempts(2, () => buyer.runCommand('refreshPayment', { paymentId })),
      () => traveler.runCommand('cancelDeal', { dealId }),
    ]);

    const result = await readPaymentRaceResult(server, dealId);
    expect(PAYMENT_RACE_RESULTS).toContainEqual(result);
    expect(outcomes).toEqual(
      result.state === 'funded' ? { accepted: 2, dealFundedMeanwhile: 1 } : { accepted: 3 },
    );
  });

  test('a payment that races the unpaid timer funds the deal or costs nothing', async ({
    server,
    buyer,
    traveler,
    expect,
  }) => {
    const dealId = await playDeal(buyer, traveler, 'agreed');
    server.advanceTime(DURATIONS.unpaidDeal - HOUR_MS);
    const paymentId = await approvePayPalPayment(buyer, dealId);
    server.advanceTime(HOUR_MS);

    // The whole sweep would settle the payment before it ran the timer.
    const timers = dealSweepTasks.map((runTask) => () => runTask(server.backend, server.getTime()));
    await raceAttempts([() => buyer.runCommand('refreshPayment', { paymentId }), ...timers]);

    expect(PAYMENT_RACE_RESULTS).toContainEqual(await readPaymentRaceResult(server, dealId));
  });

  test('of a deletion and a payment, one wins', async ({ server, buyer, traveler, expect }) => {
    const dealId = await playDeal(buyer, traveler, 'agreed');

    const outcomes = await raceAttempts([
      () => traveler.runCommand('deleteAccount', {}),
      () => payByPayPal(buyer, dealId),
    ]);

    const result = await readPaymentRaceResult(server, dealId);
    expect(PAYMENT_RACE_RESULTS).toContainEqual(result);
    expect(outcomes).toEqual({
      accepted: 1,
      [result.state === 'funded' ? 'deletionBlocked' : 'wrongDealState']: 1,
    });
  });

  test('one acceptance gets the last item', async ({ server, traveler, expect }) => {
    const offerId = await publishOffer(traveler, { qtyAvailable: 1 });
    const proposals = [];
    for (const rival of await createRivals(server)) proposals.push(await buyItem(rival, offerId));

    const outcomes = await raceAttempts(
      proposals.map((proposal) => () => traveler.runCommand('acceptTerms', proposal)),
    );

    expect(outcomes).toEqual({ accepted: 1, offerSoldOut: RIVAL_COUNT - 1 });
  });

  test('one acceptance gets a request', async ({ server, buyer, expect }) => {
    const requestId = await publishRequest(buyer);
    const proposals = [];
    for (const rival of await createRivals(server)) proposals.push(await makeOffer(rival, requestId));

    const outcomes = await raceAttempts(
      proposals.map((proposal) => () => buyer.runCommand('acceptTerms', proposal)),
    );

    expect(outcomes).toEqual({ accepted: 1, requestTaken: RIVAL_COUNT - 1 });
  });

  test('of two confirmations of a transfer, one is booked', async ({ server, buyer, traveler, expect }) => {
    const moderator = await server.createMember({ isModerator: true });
    const transfer = await reportTransfer(buyer, await playDeal(buyer, traveler, 'agreed'));

    const outcomes = await raceAttempts(
      repeatAttempts(2, () => moderator.runCommand('confirmTransfer', { ...transfer, amount: TOTAL })),
    );

    expect(outcomes).toEqual({ accepted: 1, transferAlreadyBooked: 1 });
    await assertSettledBooks(server);
  });
});
