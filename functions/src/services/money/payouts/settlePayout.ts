import type { Backend } from '@/functions/src/backend';
import {
  completePayout,
  dispatchPayout,
  failPayout,
} from '@/functions/src/services/money/payouts/payoutOutcome';
import { decryptPayoutRef } from '@/functions/src/services/money/payouts/payoutSecrets';
import type {
  AcceptedPayout,
  PayoutRequest,
  PayPalPayout,
  PayPalRefusal,
} from '@/functions/src/services/paypal/types';
import { readDocument } from '@/functions/src/store/read';
import { runWithLock } from '@/functions/src/store/runWithLock';
import { UnitOfWork } from '@/functions/src/store/unitOfWork';
import { DAY_MS } from '@/shared/limits';
import { idSchema } from '@/shared/store/id';

/** PayPal forgets a `sender_batch_id` after 30 days, and a repeated request would then pay twice. */
const RETRY_PERIOD_MS = 29 * DAY_MS;

const FAILURE_MESSAGES = {
  failed: 'PayPal could not send this payout. Check your PayPal address.',
  returned: 'PayPal returned this payout because it was not accepted.',
};

/** Returns null when the payout must not be sent. Past the retry period, it hands the payout to the moderators. */
async function prepareRequest(unit: UnitOfWork, payoutId: string): Promise<PayoutRequest | null> {
  const { status, isManual, amount, currency, createdAt } = await unit.require('payouts', payoutId);
  if (status !== 'pending' || isManual) return null;
  if (unit.now >= createdAt + RETRY_PERIOD_MS) {
    unit.update('payouts', payoutId, { isManual: true, needsModerator: true, nextCheckAt: null });
    return null;
  }
  const receiverEmail = decryptPayoutRef(unit, await unit.require('payoutSecrets', payoutId));
  return { payoutId, amount, currency, receiverEmail };
}

async function applyResponse(
  unit: UnitOfWork,
  payoutId: string,
  response: AcceptedPayout | PayPalRefusal,
): Promise<void> {
  const payout = await unit.require('payouts', payoutId);
  if (payout.status !== 'pending' || payout.providerRef) return;
  if (response.status === 'accepted') {
    unit.update('payouts', payoutId, { providerRef: response.batchId, needsModerator: false });
  } else if (response.kind === 'permanent') {
    await failPayout(unit, payout, FAILURE_MESSAGES.failed);
  } else {
    // PayPal's sentence can quote the receiver, so only its error code is stored.
    unit.update('payouts', payoutId, { providerIssue: response.issue, needsModerator: true });
  }
}

/** Returns PayPal's batch id, or null when PayPal has not accepted the payout. */
async function sendPayout(backend: Backend, now: number, payoutId: string): Promise<string | null> {
  const request = await UnitOfWork.run(backend, now, (unit) => prepareRequest(unit, payoutId));
  if (!request) return null;
  const response = await backend.paypal.createPayout(request);
  await UnitOfWork.run(backend, now, (unit) => applyResponse(unit, payoutId, response));
  return response.status === 'accepted' ? response.batchId : null;
}

async function applyBatch(
  unit: UnitOfWork,
  payoutId: string,
  { status, batchId, item }: PayPalPayout,
): Promise<void> {
  const stored = await unit.get('payouts', payoutId);
  if (stored?.method !== 'paypal' || stored.status === 'failed') return;
  const payout = unit.update('payouts', payoutId, {
    providerRef: batchId,
    isManual: false,
    needsModerator: false,
  });
  if (status === 'failed' || status === 'returned') return failPayout(unit, payout, FAILURE_MESSAGES[status]);
  if (payout.status === 'sent' || !item) return;

  await dispatchPayout(unit, payout, item.fee);
  if (status === 'completed') await completePayout(unit, payout);
  else unit.update('payouts', payoutId, { status, nextCheckAt: payout.nextCheckAt ?? unit.now });
}

async function syncBatch(backend: Backend, now: number, payoutId: string, batchId: string): Promise<void> {
  const batch = await backend.paypal.getPayout(batchId);
  if (batch) await UnitOfWork.run(backend, now, (unit) => applyBatch(unit, payoutId, batch));
}

/** Brings the payout of `batchId` in line with PayPal's current record of that batch. Idempotent. */
export async function settlePayoutBatch(backend: Backend, now: number, batchId: string): Promise<void> {
  const batch = await backend.paypal.getPayout(batchId);
  // The operator's PayPal account can also hold batches that Valisa did not send.
  const payoutId = idSchema.safeParse(batch?.payoutId).data;
  if (payoutId) await runWithLock(backend, payoutId, () => syncBatch(backend, now, payoutId, batchId));
}

/** Sends a PayPal payout unless PayPal already has it, then books PayPal's outcome. Idempotent. */
export function settlePayout(backend: Backend, now: number, payoutId: string): Promise<void> {
  return runWithLock(backend, payoutId, async () => {
    const payout = await readDocument(backend.firestore, 'payouts', payoutId);
    const batchId = payout?.providerRef ?? (await sendPayout(backend, now, payoutId));
    if (batchId) await syncBatch(backend, now, payoutId, batchId);
  });
}
