import type { Backend } from '@/functions/src/backend';
import type { CompletionContext, TwoPhaseHandler } from '@/functions/src/commands/handler';
import { assertActionAllowed } from '@/functions/src/services/deals/applyDealAction';
import { requirePartyDeal } from '@/functions/src/services/deals/partyDeal';
import { updateDeal } from '@/functions/src/services/deals/updateDeal';
import { closePendingPayments } from '@/functions/src/services/money/escrow';
import { parseAppUrl } from '@/functions/src/services/money/payments/appUrl';
import { createPayment } from '@/functions/src/services/money/payments/createPayment';
import { isOrderReusable, rejectOrder } from '@/functions/src/services/money/payments/settleOrder';
import { arePartiesActive, syncDeal } from '@/functions/src/services/money/payments/syncDeal';
import { ignoreOutage } from '@/functions/src/services/paypal/errors';
import { readDocument } from '@/functions/src/store/read';
import { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { CommandInput, CommandResult } from '@/shared/commands/table';
import { computePaymentFee } from '@/shared/money/fees';
import { findAccount, findMethodRestriction } from '@/shared/money/methods';
import { isUnderWay } from '@/shared/money/paymentProgress';
import { throwRefusal } from '@/shared/refusals';

interface PaymentIntent {
  paymentId: string;
}

function resolveReturnUrl(appUrls: string[], requestedUrl: string | null): string {
  return parseAppUrl(requestedUrl ?? appUrls[0] ?? '', appUrls) ?? throwRefusal('returnUrlNotAllowed');
}

async function recordAttempt(
  unit: UnitOfWork,
  memberId: string,
  input: CommandInput<'startPayment'>,
): Promise<PaymentIntent> {
  const { operator, appUrls } = unit.backend.settings;
  const { method, shownFee } = input;
  const { deal, role } = await requirePartyDeal(unit, input.dealId, memberId);
  assertActionAllowed(unit, deal, 'startPayment', role);

  const restriction = findMethodRestriction(operator, method, deal.currency, deal.total);
  if (restriction) throwRefusal('methodUnavailable', restriction);
  const account = findAccount(operator, input, deal.currency) ?? throwRefusal('accountUnavailable');
  const fee = computePaymentFee(operator, method, { amount: deal.total, currency: deal.currency });
  if (shownFee !== null && shownFee !== fee) throwRefusal('feeChanged');
  const returnUrl = method === 'paypal' ? resolveReturnUrl(appUrls, input.returnUrl) : null;

  const [current, hasActiveParties] = await Promise.all([
    deal.paymentId ? unit.require('payments', deal.paymentId) : null,
    arePartiesActive(unit, deal),
  ]);
  if (!hasActiveParties) throwRefusal('memberUnavailable');
  if (current && isUnderWay(current)) throwRefusal('paymentUnderWay');
  const isSameAttempt =
    current?.status === 'pending' && current.accountId === account.id && current.fee === fee;
  if (isSameAttempt && (method !== 'paypal' || isOrderReusable(current, unit.now))) {
    unit.update('payments', current.id, { returnUrl });
    return { paymentId: current.id };
  }

  await closePendingPayments(unit, deal);
  const payment = createPayment(unit, deal, { method, accountId: account.id, fee, returnUrl });
  await updateDeal(unit, deal.id, { paymentId: payment.id });
  await syncDeal(unit, payment);
  return { paymentId: payment.id };
}

function saveOrderId(backend: Backend, now: number, paymentId: string, orderId: string): Promise<void> {
  return UnitOfWork.run(backend, now, (unit) => unit.patch('payments', paymentId, { providerRef: orderId }));
}

/** A repeated call gets the same order, because the Payment's id is the idempotency key. */
async function createOrder(
  { backend, now }: CompletionContext<'startPayment'>,
  { paymentId }: PaymentIntent,
): Promise<CommandResult<'startPayment'>> {
  const payment = await readDocument(backend.firestore, 'payments', paymentId);
  if (payment?.stage !== 'awaiting_approval') return { paymentId, approvalUrl: null };

  const returnUrl = `${backend.settings.functionsUrl}/paypalReturn`;
  const order = await backend.paypal
    .createOrder({
      paymentId,
      amount: payment.amount + payment.fee,
      currency: payment.currency,
      description: payment.dealTitle,
      returnUrl,
      cancelUrl: `${returnUrl}?cancelled=true`,
    })
    .catch(ignoreOutage);
  if (!order) throwRefusal('paypalUnavailable');
  if (order.status === 'refused') {
    await UnitOfWork.run(backend, now, (unit) => rejectOrder(unit, paymentId, order.message));
    throwRefusal('paymentFailed', order.message);
  }
  await saveOrderId(backend, now, paymentId, order.orderId);
  return { paymentId, approvalUrl: order.approvalUrl };
}

/** Starts an attempt to pay a deal, or continues the pending one if it uses the same account. */
export const startPayment: TwoPhaseHandler<'startPayment', PaymentIntent> = {
  record: recordAttempt,
  complete: createOrder,
};
