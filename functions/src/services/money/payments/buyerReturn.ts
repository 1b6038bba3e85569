import { logger } from 'firebase-functions/logger';

import type { Backend } from '@/functions/src/backend';
import type { TwoPhaseHandler } from '@/functions/src/commands/handler';
import { findPaymentByOrder } from '@/functions/src/services/money/payments/findPayment';
import { rejectOrder, settleOrder } from '@/functions/src/services/money/payments/settleOrder';
import { ignoreOutage } from '@/functions/src/services/paypal/errors';
import { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { EmptyResult } from '@/shared/commands/definition';
import { PAYMENT_FAILURE_MESSAGES } from '@/shared/money/labels';
import { throwRefusal } from '@/shared/refusals';

interface BuyerReturn {
  orderId: string;
  isCancelled: boolean;
}

/** Settles the order that the buyer comes back from. Returns the app URL to open, or null for an unknown order. */
export async function handleBuyerReturn(
  backend: Backend,
  { orderId, isCancelled }: BuyerReturn,
): Promise<string | null> {
  const payment = await findPaymentByOrder(backend, orderId);
  if (!payment) return null;
  const now = await backend.getTime();
  // The buyer gets back to the app whatever fails here, since the webhook and the sweep settle the order too.
  await settleOrder(backend, now, payment.id).catch((error: unknown) =>
    logger.error('Settling on return failed', error),
  );
  if (isCancelled) {
    await UnitOfWork.run(backend, now, async (unit) => {
      const { stage } = await unit.require('payments', payment.id);
      if (stage === 'awaiting_approval')
        await rejectOrder(unit, payment.id, PAYMENT_FAILURE_MESSAGES.cancelled);
    });
  }
  return payment.returnUrl;
}

/** Lets a waiting buyer have their attempt settled before the next webhook or sweep. */
export const refreshPayment: TwoPhaseHandler<'refreshPayment', EmptyResult> = {
  async record(unit, memberId, { paymentId }) {
    const { buyerId } = await unit.require('payments', paymentId);
    return buyerId === memberId ? {} : throwRefusal('notFound');
  },
  async complete({ backend, now, input }) {
    await settleOrder(backend, now, input.paymentId).catch(ignoreOutage);
    return {};
  },
};
