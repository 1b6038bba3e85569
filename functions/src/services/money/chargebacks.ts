import type { Backend } from '@/functions/src/backend';
import { applyDealAction } from '@/functions/src/services/deals/applyDealAction';
import { notifyMember } from '@/functions/src/services/inbox/notifyMember';
import { refundEscrow } from '@/functions/src/services/money/escrow';
import { syncDeal } from '@/functions/src/services/money/payments/syncDeal';
import { recordReversals, type Reversals } from '@/functions/src/services/money/refunds/reversals';
import type { PayPalDispute } from '@/functions/src/services/paypal/types';
import { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { Chargeback } from '@/shared/money/booksDocuments';
import type { Payment } from '@/shared/money/documents';

const PARTY_NOTICES = {
  open: 'The payment is being disputed at PayPal. Do not buy or hand over the item for now',
  won: 'PayPal closed the dispute. The deal goes on',
};

function isLostBeforeRelease(payment: Payment): boolean {
  const isLost = Object.keys(payment.lostDisputes).length > 0 || payment.reversedAmount >= payment.amount;
  return isLost && payment.status === 'held' && payment.openDisputeIds.length === 0;
}

/** Books what PayPal has taken back. Before release, that counts as the deal's refund. */
export async function applyReversals(
  unit: UnitOfWork,
  paymentId: string,
  reversals: Reversals,
): Promise<void> {
  const payment = await recordReversals(unit, paymentId, reversals);
  if (!isLostBeforeRelease(payment)) return syncDeal(unit, payment);
  const summary = await refundEscrow(unit, await unit.require('deals', payment.dealId));
  await applyDealAction(unit, payment.dealId, 'loseChargeback', 'system', summary);
}

async function buildChargeback(
  unit: UnitOfWork,
  payment: Payment,
  { disputeId, ...dispute }: PayPalDispute,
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

/** Applies PayPal's current record of a dispute. The sweep reads an open one again, which corrects a stale read. */
export function applyDispute(
  backend: Backend,
  now: number,
  paymentId: string,
  dispute: PayPalDispute,
): Promise<void> {
  return UnitOfWork.run(backend, now, async (unit) => {
    const { disputeId, status, amount } = dispute;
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
    await applyReversals(unit, paymentId, { lostDisputes: status === 'lost' ? { [disputeId]: amount } : {} });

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
