import type { Backend } from '@/functions/src/backend';
import { applyDealAction } from '@/functions/src/services/deals/applyDealAction';
import { notifyMember } from '@/functions/src/services/inbox/notifyMember';
import { refundEscrow } from '@/functions/src/services/money/escrow';
import { syncDeal } from '@/functions/src/services/money/payments/syncDeal';
import { returnToBuyer } from '@/functions/src/services/money/refunds/returnToBuyer';
import {
  hasLostDispute,
  recordReversals,
  type Reversals,
} from '@/functions/src/services/money/refunds/reversals';
import type { PayPalDispute } from '@/functions/src/services/paypal/types';
import { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { Chargeback } from '@/shared/money/booksDocuments';
import type { Payment } from '@/shared/money/documents';

const PARTY_NOTICES = {
  open: 'The payment is being disputed at PayPal. Do not buy or hand over the item for now',
  won: 'PayPal closed the dispute. The deal goes on',
};

function isLostBeforeRelease(payment: Payment): boolean {
  const isLost = hasLostDispute(payment) || payment.reversedAmount >= payment.amount;
  return isLost && payment.status === 'held' && payment.openDisputeIds.length === 0;
}

/** An appeal undoes a chargeback that has counted as the buyer's refund, so that refund is owed again. */
async function reopenOverturnedRefund(
  unit: UnitOfWork,
  { id, offsetAmount, reversedAmount }: Payment,
): Promise<void> {
  const amount = offsetAmount - reversedAmount;
  if (amount <= 0) return;
  const payment = unit.update('payments', id, { offsetAmount: reversedAmount });
  await returnToBuyer(unit, payment, {
    id: `${id}_${unit.createId()}`,
    cause: 'appeal',
    source: { type: 'losses', holderId: null },
    amount,
  });
}

/** Books what PayPal has taken back or reinstated. Before release, a loss counts as the deal's refund. */
export async function applyReversals(
  unit: UnitOfWork,
  paymentId: string,
  reversals: Reversals,
): Promise<void> {
  const payment = await recordReversals(unit, paymentId, reversals);
  await reopenOverturnedRefund(unit, payment);
  if (!isLostBeforeRelease(payment)) return syncDeal(unit, payment);
  const summary = await refundEscrow(unit, await unit.require('deals', payment.dealId));
  await applyDealAction(unit, payment.dealId, 'loseChargeback', 'system', summary);
}

async function buildChargeback(
  unit: UnitOfWork,
  payment: Payment,
  { disputeId, hasLostDecision, ...dispute }: PayPalDispute,
): Promise<Chargeback> {
  const { title, itemPrice, quantity, reward, total, proofUrl, timeline } = await unit.require(
    'deals',
    payment.dealId,
  );
  return {
    ...dispute,
    id: disputeId,
    paymentId: payment.id,
    terms: { title, itemPrice, quantity, reward, total },
    receiptPhotoId: proofUrl,
    releasedAt: payment.events.find(({ type }) => type === 'released')?.at ?? null,
    scannedAt: timeline.find(({ action }) => action === 'confirmHandover')?.at ?? null,
    nextCheckAt: dispute.status === 'open' ? unit.now : null,
    createdAt: unit.now,
  };
}

function getDisputeReversals(
  payment: Payment,
  { disputeId, status, amount, hasLostDecision }: PayPalDispute,
): Reversals {
  const bookedAmount = payment.lostDisputes[disputeId];
  if (status === 'open' || (!hasLostDecision && bookedAmount === undefined)) return {};
  const otherIds = (payment.overturnedDisputeIds ?? []).filter((id) => id !== disputeId);
  if (status === 'lost') return { lostDisputes: { [disputeId]: amount }, overturnedDisputeIds: otherIds };
  // The loss is recorded too, because the appeal's event can overtake the reversal's.
  return {
    lostDisputes: { [disputeId]: bookedAmount ?? amount },
    overturnedDisputeIds: [...otherIds, disputeId],
  };
}

/** Applies PayPal's current record of a dispute. The sweep reads an open one again, which corrects a stale read. */
export function applyDispute(
  backend: Backend,
  now: number,
  paymentId: string,
  dispute: PayPalDispute,
): Promise<void> {
  return UnitOfWork.run(backend, now, async (unit) => {
    const { disputeId, status } = dispute;
    const [payment, previous] = await Promise.all([
      unit.require('payments', paymentId),
      unit.get('chargebacks', disputeId),
    ]);
    const chargeback = await buildChargeback(unit, payment, dispute);
    unit.set('chargebacks', { ...chargeback, createdAt: previous?.createdAt ?? now });
    if (previous?.status === status) return;

    const otherDisputeIds = payment.openDisputeIds.filter((id) => id !== disputeId);
    unit.update('payments', paymentId, {
      openDisputeIds: status === 'open' ? [...otherDisputeIds, disputeId] : otherDisputeIds,
    });
    await applyReversals(unit, paymentId, getDisputeReversals(payment, dispute));

    if (payment.status !== 'held' || status === 'lost') return;
    for (const memberId of payment.memberIds) {
      await notifyMember(unit, memberId, {
        topic: 'money',
        title: PARTY_NOTICES[status],
        body: payment.dealTitle,
        link: `/deals/${payment.dealId}`,
      });
    }
  });
}
