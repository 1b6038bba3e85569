import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';

import type { CommandPayload } from '@/shared/commands/table';
import type { PaymentMethod } from '@/shared/money/documents';
import type { CommandClient } from '@/test/support/commandClient';

type ApprovalDecision = 'completed' | 'refused' | 'pending';

export const SAMPLE_PAYOUT_METHODS = {
  paypal: { method: 'paypal', reference: 'kenji.payouts@example.com' },
  bank: { method: 'bank', reference: 'PT50000201231234567890154' },
  crypto: {
    method: 'crypto',
    accountId: 'eurc-base',
    reference: '0xfB6916095ca1df60bB79Ce92cE3Ea74c37c5d359',
  },
} satisfies Record<PaymentMethod, CommandPayload<'setPayoutMethod'>>;

/** Returns a value that is valid both as a bank's transaction number and as a transaction hash. */
export function createTransferRef() {
  return randomBytes(32).toString('hex');
}

/** Starts a PayPal payment and decides on the stand-in's approval page, without returning to the app. */
export async function approvePayPalPayment(
  buyer: CommandClient,
  dealId: string,
  decision: ApprovalDecision = 'completed',
) {
  const { paymentId, approvalUrl } = await buyer.runCommand('startPayment', { dealId, method: 'paypal' });
  assert(approvalUrl, `Payment ${paymentId} has no approval URL`);
  // An order that is already approved leads straight to the return function, which in-process tests do not serve.
  if (!new URL(approvalUrl).pathname.endsWith('/checkoutnow')) return paymentId;
  const response = await fetch(approvalUrl, {
    method: 'POST',
    body: new URLSearchParams({ decision }),
    redirect: 'manual',
  });
  assert.equal(response.status, 303);
  return paymentId;
}

/** Pays an `agreed` deal. Resolves to the Payment's id once PayPal's outcome is booked. */
export async function payByPayPal(buyer: CommandClient, dealId: string, decision?: ApprovalDecision) {
  const paymentId = await approvePayPalPayment(buyer, dealId, decision);
  await buyer.runCommand('refreshPayment', { paymentId });
  return paymentId;
}

/** Leaves a transfer waiting for a moderator. Add `amount` to the result to get the input of `confirmTransfer`. */
export async function reportTransfer(
  buyer: CommandClient,
  dealId: string,
  method: 'bank' | 'crypto' = 'bank',
) {
  const { paymentId } = await buyer.runCommand('startPayment', { dealId, method });
  const transfer = { paymentId, transferRef: createTransferRef() };
  await buyer.runCommand('reportTransfer', transfer);
  return transfer;
}

/** Pays an `agreed` deal with a transfer of `amount` that `moderator` confirms. Resolves to the Payment's id. */
export async function payByTransfer(
  buyer: CommandClient,
  moderator: CommandClient,
  { dealId, method, amount }: { dealId: string; method?: 'bank' | 'crypto'; amount: number },
) {
  const transfer = await reportTransfer(buyer, dealId, method);
  await moderator.runCommand('confirmTransfer', { ...transfer, amount });
  return transfer.paymentId;
}

/** Sets the member's first payout method and withdraws all of `currency`. Resolves to the payout's id. */
export async function withdrawBalance(member: CommandClient, method: PaymentMethod, currency = 'EUR') {
  await member.runCommand('setPayoutMethod', SAMPLE_PAYOUT_METHODS[method]);
  const { payoutId } = await member.runCommand('withdrawBalance', { currency });
  return payoutId;
}
