import { notifyMember } from '@/functions/src/services/inbox/notifyMember';
import { describePayout, getEntryId, postEntry } from '@/functions/src/services/money/ledger/postEntry';
import { canHoldBalance } from '@/functions/src/services/money/memberAccount';
import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import { formatAmount } from '@/shared/money/amount';
import type { Payout } from '@/shared/money/documents';
import { creditAccount, debitAccount, type EntryKind } from '@/shared/money/ledger';

/** Books that the money has left the operator's account. Idempotent. */
export async function dispatchPayout(unit: UnitOfWork, payout: Payout, providerFee: number): Promise<void> {
  if (await unit.get('ledgerEntries', getEntryId('payout_dispatched', payout.id))) return;
  await postEntry(unit, 'payout_dispatched', describePayout(payout), [
    creditAccount('cash', payout.accountId, payout.amount + providerFee),
    debitAccount('dispatched', null, payout.amount),
    debitAccount('fees', null, providerFee),
  ]);
}

/** Books that a dispatched payout has reached the member. */
export async function completePayout(unit: UnitOfWork, payout: Payout): Promise<void> {
  await postEntry(unit, 'payout_completed', describePayout(payout), [
    debitAccount('withdrawing', payout.ownerId, payout.amount + payout.fee),
    creditAccount('dispatched', null, payout.amount),
    creditAccount('fees', null, payout.fee),
  ]);
  unit.update('payouts', payout.id, { status: 'sent', needsModerator: false, nextCheckAt: null });
  unit.delete('payoutSecrets', payout.id);
  await notifyMember(unit, payout.ownerId, {
    topic: 'money',
    title: `${formatAmount(payout.amount, payout.currency)} was sent to you`,
    body: `It went to ${payout.maskedRef}.`,
    link: '/wallet',
  });
}

async function reverseEntry(unit: UnitOfWork, payout: Payout, kind: EntryKind): Promise<void> {
  const entry = await unit.get('ledgerEntries', getEntryId(kind, payout.id));
  if (!entry) return;
  const lines = entry.lines.map((line) => ({ ...line, amount: -line.amount }));
  await postEntry(unit, kind, { ...describePayout(payout), key: `${payout.id}_reversed` }, lines);
}

/** Undoes a payout whose failure or return is confirmed. The member gets back its amount and its fee. */
export async function failPayout(unit: UnitOfWork, payout: Payout, message: string): Promise<void> {
  const { id, ownerId, method, accountId, currency } = payout;
  const amount = payout.amount + payout.fee;
  const hasAccount = await canHoldBalance(unit, ownerId);
  await reverseEntry(unit, payout, 'payout_completed');
  await reverseEntry(unit, payout, 'payout_dispatched');
  await postEntry(unit, 'payout_failed', describePayout(payout), [
    debitAccount('withdrawing', ownerId, amount),
    creditAccount(hasAccount ? 'releasable' : 'owedBack', ownerId, amount),
  ]);
  unit.update('payouts', id, { status: 'failed', message, needsModerator: false, nextCheckAt: null });
  unit.delete('payoutSecrets', id);

  if (hasAccount) {
    const title = `${formatAmount(amount, currency)} is back in your wallet`;
    await notifyMember(unit, ownerId, { topic: 'money', title, body: message, link: '/wallet' });
    return;
  }
  unit.set('refunds', {
    id,
    ownerId,
    cause: 'failed_payout',
    paymentId: null,
    dealId: null,
    method,
    accountId,
    reference: payout.providerRef,
    amount,
    currency,
    status: 'awaiting_moderator',
    providerIssue: null,
    needsModerator: true,
    nextCheckAt: null,
    createdAt: unit.now,
  });
}
