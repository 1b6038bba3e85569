import assert from 'node:assert/strict';

import { DAY_MS } from '@/shared/limits';
import { sumDebits } from '@/shared/money/ledger';
import { deliverWebhook, listUndeliveredWebhooks } from '@/test/functions/safety/model/environmentSteps';
import { REASON } from '@/test/functions/safety/model/generators/generator';
import type { StoreView } from '@/test/functions/safety/model/storeView';
import type { World } from '@/test/functions/safety/model/world';
import { assertSettledBooks } from '@/test/functions/support/moneyInvariants';
import type { TestBackend } from '@/test/functions/support/testBackend';
import type { TestMember } from '@/test/functions/support/testMember';

/** Longer than any timer of a generated deal. */
const ROUND_DURATION_MS = 60 * DAY_MS;
/** A timer opens a dispute, a moderator decides it, and PayPal confirms the refund. */
const ROUND_COUNT = 3;

function finishPayPalRecords({ paypal }: TestBackend) {
  const { captures, refunds, disputes, payouts } = paypal.getRecords();
  paypal.clearQueues();
  for (const { id, status } of captures) if (status === 'PENDING') paypal.resolveCapture(id, 'COMPLETED');
  for (const { id, status } of refunds) if (status === 'PENDING') paypal.resolveRefund(id, 'COMPLETED');
  for (const { id, status } of disputes) if (status === 'open') paypal.resolveChargeback(id, 'lost');
  for (const { id, status } of payouts)
    if (status === 'PENDING' || status === 'ONHOLD') paypal.setPayoutStatus(id, 'SUCCESS');
}

async function emptyModeratorQueues(server: TestBackend, moderator: TestMember) {
  for (const { id: paymentId, stage } of await server.readCollection('payments'))
    if (stage === 'awaiting_moderator')
      await moderator.runCommand('rejectTransfer', { paymentId, reason: REASON });
  for (const { id: disputeId, status } of await server.readCollection('disputes'))
    if (status === 'open')
      await moderator.runCommand('decideDispute', { disputeId, decision: 'refund', reason: REASON });
}

function assertNothingIsPending(store: StoreView) {
  const pendingDocuments = [
    ...store.list('deals').filter(({ isActive }) => isActive),
    ...store
      .list('payments')
      .filter(({ status, nextCheckAt }) => status === 'pending' || nextCheckAt !== null),
    ...store.list('refunds').filter(({ status }) => status === 'pending'),
    ...store
      .list('payouts')
      .filter(({ status, needsModerator }) => ['pending', 'unclaimed'].includes(status) && !needsModerator),
    ...store.list('chargebacks').filter(({ status }) => status === 'open'),
    ...store.list('accountDeletions').filter(({ resumeAt }) => resumeAt !== null),
    ...store.list('moderationJobs'),
    ...store.list('dealCancellations'),
    ...store.list('locks'),
    ...store.list('handoverSecrets'),
  ];
  assert.deepEqual(pendingDocuments, [], `Still pending: ${JSON.stringify(pendingDocuments)}`);
}

/** A chargeback costs the operator more than the fee only if the money had already reached a member's balance. */
function assertLossesAreExplained(store: StoreView) {
  for (const { id, status, fee } of store.list('payments')) {
    const entries = store.list('ledgerEntries').filter(({ paymentId }) => paymentId === id);
    const loss = sumDebits(
      entries.flatMap(({ lines }) => lines),
      'losses',
    );
    const wasCredited = status === 'released' || entries.some(({ kind }) => kind === 'refund_credited');
    assert(loss >= 0 && (wasCredited || loss <= fee), `Payment ${id}: unexplained loss of ${loss}`);
  }
}

/** Ends the faults, and asserts that timers, PayPal and a moderator finish everything without any party's help. */
export async function settleWorld(world: World) {
  const { server } = world;
  const moderator = await server.createMember({ id: 'impartialModerator', isModerator: true });
  finishPayPalRecords(server);
  for (let round = 0; round < ROUND_COUNT; round += 1) {
    for (const webhook of listUndeliveredWebhooks(world)) await deliverWebhook(webhook, world);
    await emptyModeratorQueues(server, moderator);
    finishPayPalRecords(server);
    server.advanceTime(ROUND_DURATION_MS);
    assert.deepEqual(await server.runSweep(), { failureCount: 0 });
  }
  await assertSettledBooks(server);
  world.store = (await world.store.readChanges(server)).store;
  assertNothingIsPending(world.store);
  assertLossesAreExplained(world.store);
}
