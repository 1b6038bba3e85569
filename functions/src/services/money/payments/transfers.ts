import { hash } from 'node:crypto';

import { notifyMember } from '@/functions/src/services/inbox/notifyMember';
import { getEntryId } from '@/functions/src/services/money/ledger/postEntry';
import { failPayment } from '@/functions/src/services/money/payments/failPayment';
import { setPaymentStage } from '@/functions/src/services/money/payments/paymentState';
import { receivePayment } from '@/functions/src/services/money/payments/receivePayment';
import { isDealPayable, syncDeal } from '@/functions/src/services/money/payments/syncDeal';
import { writeAuditEntry } from '@/functions/src/services/moderation/auditLog';
import { assertNoConflictOfInterest } from '@/functions/src/services/moderation/conflictOfInterest';
import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { EmptyResult } from '@/shared/commands/definition';
import type { CommandInput } from '@/shared/commands/table';
import { formatAmount } from '@/shared/money/amount';
import type { Payment } from '@/shared/money/documents';
import { PAYMENT_FAILURE_MESSAGES } from '@/shared/money/labels';
import { buildTransfersByReportQuery } from '@/shared/money/queries';
import { readTransferRef } from '@/shared/money/transferRef';
import { throwFieldRefusal, throwRefusal } from '@/shared/refusals';

const NO_REPORT = { reportedRef: null, isContested: false, rejectionReason: null };

/** Refuses a PayPal Payment as `notFound`, since it has no transfer. */
async function requireTransferPayment(unit: UnitOfWork, paymentId: string): Promise<Payment> {
  const [payment] = await Promise.all([
    unit.require('payments', paymentId),
    unit.require('transfers', paymentId),
  ]);
  return payment;
}

/** Normalizes a transfer's id and derives its ledger key. Refuses a transfer that the ledger already has. */
async function identifyNewTransfer(
  unit: UnitOfWork,
  payment: Payment,
  text: string,
): Promise<{ transferRef: string; key: string }> {
  const parsed = readTransferRef(payment.method, text);
  if (!parsed.ok) throwFieldRefusal('transferRef', 'invalidInput', parsed.message);
  const key = hash('sha256', `${payment.accountId}/${parsed.value}`);
  if (await unit.get('ledgerEntries', getEntryId('payment_received', key)))
    throwRefusal('transferAlreadyBooked');
  return { transferRef: parsed.value, key };
}

export async function reportTransfer(
  unit: UnitOfWork,
  memberId: string,
  input: CommandInput<'reportTransfer'>,
): Promise<EmptyResult> {
  const payment = await requireTransferPayment(unit, input.paymentId);
  if (payment.buyerId !== memberId) throwRefusal('notFound');
  if (payment.status !== 'pending') throwRefusal('transferClosed');
  const { transferRef } = await identifyNewTransfer(unit, payment, input.transferRef);
  const duplicates = (await unit.query(buildTransfersByReportQuery(transferRef))).filter(
    ({ id }) => id !== payment.id,
  );
  for (const duplicate of duplicates) unit.update('transfers', duplicate.id, { isContested: true });
  unit.update('transfers', payment.id, {
    ...NO_REPORT,
    reportedRef: transferRef,
    isContested: duplicates.length > 0,
  });
  await syncDeal(unit, setPaymentStage(unit, payment, 'awaiting_moderator'));
  return {};
}

/** Books a transfer that has arrived, whatever the state of its Payment and whether or not the buyer reported it. */
export async function confirmTransfer(
  unit: UnitOfWork,
  moderatorId: string,
  input: CommandInput<'confirmTransfer'>,
): Promise<EmptyResult> {
  const payment = await requireTransferPayment(unit, input.paymentId);
  assertNoConflictOfInterest(moderatorId, payment.memberIds);
  const { key, transferRef } = await identifyNewTransfer(unit, payment, input.transferRef);
  unit.update('transfers', payment.id, NO_REPORT);
  await receivePayment(unit, payment, {
    key,
    amount: input.amount,
    currency: payment.currency,
    providerFee: 0,
  });
  writeAuditEntry(unit, {
    action: 'confirmTransfer',
    moderatorId,
    memberIds: [payment.buyerId],
    subjectPath: `payments/${payment.id}`,
    summary: `${formatAmount(input.amount, payment.currency)} for ${payment.providerRef}`,
    // A full hash would identify the buyer's wallet, and the audit log outlives their account.
    reason: `Matched the transaction ending in ${transferRef.slice(-4)} on the statement`,
  });
  return {};
}

/** Refuses a reported transfer. A Payment that is partly paid stays pending, so that the buyer can top it up. */
export async function rejectTransfer(
  unit: UnitOfWork,
  moderatorId: string,
  { paymentId, reason }: CommandInput<'rejectTransfer'>,
): Promise<EmptyResult> {
  const payment = await requireTransferPayment(unit, paymentId);
  assertNoConflictOfInterest(moderatorId, payment.memberIds);
  if (payment.stage !== 'awaiting_moderator') throwRefusal('transferNotReported');

  unit.update('transfers', paymentId, { ...NO_REPORT, rejectionReason: reason });
  const canTopUp = payment.receivedAmount > 0 && (await isDealPayable(unit, payment.dealId));
  const updatedPayment = canTopUp
    ? setPaymentStage(unit, payment, 'awaiting_transfer')
    : await failPayment(unit, payment, PAYMENT_FAILURE_MESSAGES.notFound);
  await syncDeal(unit, updatedPayment);
  await notifyMember(unit, payment.buyerId, {
    topic: 'money',
    title: 'We could not confirm your transfer',
    body: payment.dealTitle,
    link: `/deals/${payment.dealId}/checkout`,
  });
  writeAuditEntry(unit, {
    action: 'rejectTransfer',
    moderatorId,
    memberIds: [payment.buyerId],
    subjectPath: `payments/${paymentId}`,
    summary: payment.providerRef,
    reason,
  });
  return {};
}
