import type { Backend } from '@/functions/src/backend';
import { getRecoveredAmount, isOwnRefund } from '@/functions/src/services/money/refunds/reversals';
import type { PayPalClient } from '@/functions/src/services/paypal/types';
import { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { Difference, Reconciliation } from '@/shared/money/booksDocuments';
import type { Payment, Payout } from '@/shared/money/documents';
import { sumAmounts, sumCredits, sumDebits } from '@/shared/money/ledger';
import { getPartPaidAmount } from '@/shared/money/paymentProgress';
import {
  buildPaymentEntriesQuery,
  buildPaymentRefundsQuery,
  buildPayoutEntriesQuery,
} from '@/shared/money/queries';

interface Comparison {
  reference: string | null;
  /** Every compared pair of amounts, equal or not. */
  pairs: Difference[];
}

/** Returns what the payment has added to the operator's PayPal balance, by PayPal's records. */
async function readCapturedNet(paypal: PayPalClient, payment: Payment): Promise<number> {
  const order = payment.providerRef ? await paypal.getOrder(payment.providerRef) : null;
  if (order?.capture?.status !== 'completed') return 0;
  const refunds = order.refunds.filter(({ status }) => status === 'completed');
  const ownAmount = sumAmounts(refunds.filter(({ requestId }) => isOwnRefund(payment.id, requestId)));
  const listedAmount = sumAmounts(refunds) - ownAmount - getRecoveredAmount(payment);
  // An order need not list a chargeback, which `reversedAmount` has from PayPal's dispute record.
  const externalAmount = Math.max(listedAmount, payment.reversedAmount);
  return order.capture.amount - (order.capture.fee ?? 0) - ownAmount - externalAmount;
}

/** Returns what the payout has taken from the operator's PayPal balance, by PayPal's records. */
async function readPayoutCost(paypal: PayPalClient, { providerRef }: Payout): Promise<number> {
  const batch = providerRef ? await paypal.getPayout(providerRef) : null;
  if (!batch?.item || batch.status === 'failed' || batch.status === 'returned') return 0;
  return batch.item.amount + batch.item.fee;
}

async function comparePayment(backend: Backend, now: number, paymentId: string): Promise<Comparison> {
  const [payment, entries, refunds] = await UnitOfWork.run(backend, now, (unit) =>
    Promise.all([
      unit.require('payments', paymentId),
      unit.query(buildPaymentEntriesQuery(paymentId)),
      unit.query(buildPaymentRefundsQuery(paymentId)),
    ]),
  );
  const lines = entries.flatMap((entry) => entry.lines);
  const owedRefunds = refunds.filter(({ status }) => status === 'pending' || status === 'awaiting_moderator');
  const pairs: Difference[] = [
    {
      subject: 'escrow',
      ledgerAmount: sumCredits(lines, 'escrow'),
      recordedAmount: payment.status === 'held' ? payment.amount : 0,
    },
    {
      subject: 'partPayments',
      ledgerAmount: sumCredits(lines, 'partPayments'),
      recordedAmount: getPartPaidAmount(payment),
    },
    {
      subject: 'owedBack',
      ledgerAmount: sumCredits(lines, 'owedBack'),
      recordedAmount: sumAmounts(owedRefunds),
    },
  ];
  if (payment.method === 'paypal') {
    const recordedAmount = await readCapturedNet(backend.paypal, payment);
    pairs.push({ subject: 'paypal', ledgerAmount: sumDebits(lines, 'cash'), recordedAmount });
  }
  return { reference: payment.captureId ?? payment.providerRef, pairs };
}

async function comparePayout(backend: Backend, now: number, payoutId: string): Promise<Comparison> {
  const [payout, entries] = await UnitOfWork.run(backend, now, (unit) =>
    Promise.all([unit.require('payouts', payoutId), unit.query(buildPayoutEntriesQuery(payoutId))]),
  );
  const lines = entries.flatMap((entry) => entry.lines);
  const isInFlight = payout.status === 'pending' || payout.status === 'unclaimed';
  const pairs: Difference[] = [
    {
      subject: 'withdrawing',
      ledgerAmount: sumCredits(lines, 'withdrawing'),
      recordedAmount: isInFlight ? payout.amount + payout.fee : 0,
    },
  ];
  if (!payout.isManual) {
    const recordedAmount = await readPayoutCost(backend.paypal, payout);
    pairs.push({ subject: 'paypal', ledgerAmount: sumCredits(lines, 'cash'), recordedAmount });
  }
  return { reference: payout.providerRef, pairs };
}

/** Compares one payment or payout with the ledger and PayPal. The sweep repeats it while they differ. */
export async function reconcileSubject(
  backend: Backend,
  now: number,
  { id, collection, lastEntryId }: Reconciliation,
): Promise<void> {
  const compareSubject = collection === 'payments' ? comparePayment : comparePayout;
  const { reference, pairs } = await compareSubject(backend, now, id);
  const differences = pairs.filter(({ ledgerAmount, recordedAmount }) => ledgerAmount !== recordedAmount);

  await UnitOfWork.run(backend, now, async (unit) => {
    const current = await unit.get('reconciliations', id);
    if (current?.lastEntryId !== lastEntryId) return;
    if (differences.length === 0) unit.delete('reconciliations', id);
    else unit.update('reconciliations', id, { reference, differences, hasDifferences: true });
  });
}
