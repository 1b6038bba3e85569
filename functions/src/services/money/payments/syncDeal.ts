import { updateDeal } from '@/functions/src/services/deals/updateDeal';
import { summarizePayment } from '@/functions/src/services/money/payments/paymentState';
import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import { isActionAllowed } from '@/shared/deals/flow';
import type { Payment } from '@/shared/money/documents';

export async function isDealPayable(unit: UnitOfWork, dealId: string): Promise<boolean> {
  return isActionAllowed(await unit.require('deals', dealId), 'fund', 'system', unit.now);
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
