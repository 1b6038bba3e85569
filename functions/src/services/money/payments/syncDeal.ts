import { updateDeal } from '@/functions/src/services/deals/updateDeal';
import { summarizePayment } from '@/functions/src/services/money/payments/paymentState';
import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { Deal } from '@/shared/deals/documents';
import { isActionAllowed } from '@/shared/deals/flow';
import type { Payment } from '@/shared/money/documents';

/** A suspension cancels unfunded deals in a later transaction, so a deal's state alone does not show it. */
export async function arePartiesActive(unit: UnitOfWork, { memberIds }: Deal): Promise<boolean> {
  const parties = await Promise.all(memberIds.map((memberId) => unit.get('users', memberId)));
  return parties.every((party) => party?.suspended === false);
}

export async function isDealPayable(unit: UnitOfWork, dealId: string): Promise<boolean> {
  const deal = await unit.require('deals', dealId);
  return isActionAllowed(deal, 'fund', 'system', unit.now) && (await arePartiesActive(unit, deal));
}

/** Copies the state of `payment` to its deal, unless another attempt has replaced it there. */
export async function syncDeal(unit: UnitOfWork, payment: Payment): Promise<void> {
  const deal = await unit.require('deals', payment.dealId);
  if (deal.paymentId !== payment.id) return;
  const extendsTimer = payment.stage === 'awaiting_transfer' || payment.stage === 'capture_pending';
  await updateDeal(unit, deal.id, {
    ...summarizePayment(payment),
    paymentStartedAt: deal.paymentStartedAt ?? (extendsTimer ? unit.now : null),
  });
}
