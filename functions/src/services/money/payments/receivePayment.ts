import { fundDeal } from '@/functions/src/services/deals/fundDeal';
import { notifyMember } from '@/functions/src/services/inbox/notifyMember';
import { closePendingPayments } from '@/functions/src/services/money/escrow';
import { describePayment, postEntry } from '@/functions/src/services/money/ledger/postEntry';
import {
  setPaymentStage,
  setPaymentStatus,
  summarizePayment,
} from '@/functions/src/services/money/payments/paymentState';
import { isDealPayable, syncDeal } from '@/functions/src/services/money/payments/syncDeal';
import { returnToBuyer } from '@/functions/src/services/money/refunds/returnToBuyer';
import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import { ESCROW_STATES } from '@/shared/deals/states';
import { formatAmount } from '@/shared/money/amount';
import type { Payment, RefundCause } from '@/shared/money/documents';
import { REFUND_CAUSE_LABELS } from '@/shared/money/labels';
import { creditAccount, debitAccount } from '@/shared/money/ledger';
import { getPartPaidAmount } from '@/shared/money/paymentProgress';

/** Money that has reached one of the operator's accounts. */
interface Deposit {
  /** Identifies the capture or transfer among all deposits. */
  key: string;
  amount: number;
  currency: string;
  /** The part of `amount` that the provider kept. */
  providerFee: number;
}

function returnDeposit(
  unit: UnitOfWork,
  payment: Payment,
  { key, amount, currency }: Deposit,
  cause: RefundCause,
): Promise<void> {
  return returnToBuyer(unit, payment, {
    id: `${payment.id}_${key}`,
    cause,
    source: { type: 'partPayments', holderId: payment.buyerId },
    amount,
    currency,
  });
}

async function holdInEscrow(unit: UnitOfWork, payment: Payment): Promise<Payment> {
  await postEntry(unit, 'escrow_funded', describePayment(payment), [
    debitAccount('partPayments', payment.buyerId, payment.amount + payment.fee),
    creditAccount('escrow', payment.dealId, payment.amount),
    creditAccount('fees', null, payment.fee),
  ]);
  const deal = await unit.require('deals', payment.dealId);
  if (deal.paymentId !== payment.id) await closePendingPayments(unit, deal);

  const heldPayment = setPaymentStatus(unit, payment, 'held');
  await fundDeal(
    unit,
    deal.id,
    payment.method === 'paypal' ? 'system' : 'moderator',
    summarizePayment(heldPayment),
  );
  return heldPayment;
}

async function requestTopUp(unit: UnitOfWork, payment: Payment, shortfall: number): Promise<void> {
  await syncDeal(unit, setPaymentStage(unit, payment, 'awaiting_transfer'));
  await notifyMember(unit, payment.buyerId, {
    topic: 'money',
    title: `Your transfer arrived, with ${formatAmount(shortfall, payment.currency)} still to pay`,
    body: payment.dealTitle,
    link: `/deals/${payment.dealId}/checkout`,
  });
}

/** Returns why the money can neither fund the deal nor wait for a top-up, or null when it can. */
async function findReturnCause(
  unit: UnitOfWork,
  payment: Payment,
  currency: string,
  surplus: number,
): Promise<RefundCause | null> {
  if (!(await isDealPayable(unit, payment.dealId))) {
    const { state } = await unit.require('deals', payment.dealId);
    return state === 'delivered' || ESCROW_STATES.includes(state) ? 'duplicate' : 'late';
  }
  if (payment.method === 'paypal' && (currency !== payment.currency || surplus !== 0)) return 'mismatch';
  return surplus < 0 && payment.status !== 'pending' ? 'short' : null;
}

/** Books money that arrived by any method. It funds the deal, waits for a top-up, or is owed back. */
export async function receivePayment(unit: UnitOfWork, previous: Payment, deposit: Deposit): Promise<void> {
  const { key, amount, currency, providerFee } = deposit;
  await postEntry(unit, 'payment_received', { ...describePayment(previous), key, currency }, [
    debitAccount('cash', previous.accountId, amount - providerFee),
    debitAccount('fees', null, providerFee),
    creditAccount('partPayments', previous.buyerId, amount),
  ]);
  const availableAmount = getPartPaidAmount(previous) + amount;
  const payment = unit.update('payments', previous.id, { receivedAmount: previous.receivedAmount + amount });
  const surplus = availableAmount - payment.amount - payment.fee;

  const returnCause = await findReturnCause(unit, payment, currency, surplus);
  if (returnCause) {
    await returnDeposit(unit, payment, { ...deposit, amount: availableAmount }, returnCause);
    if (payment.status !== 'pending') return;
    const message = `${REFUND_CAUSE_LABELS[returnCause]}, so the money goes back to the buyer.`;
    await syncDeal(unit, setPaymentStatus(unit, payment, 'failed', message));
  } else if (surplus < 0) {
    await requestTopUp(unit, payment, -surplus);
  } else {
    const heldPayment = await holdInEscrow(unit, payment);
    if (surplus > 0) await returnDeposit(unit, heldPayment, { ...deposit, amount: surplus }, 'excess');
  }
}
