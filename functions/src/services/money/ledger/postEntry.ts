import { applyEntryToWallet } from '@/functions/src/services/money/ledger/wallets';
import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { Payment, Payout } from '@/shared/money/documents';
import { type EntryKind, type LedgerEntry, type LedgerLine, sumAmounts } from '@/shared/money/ledger';

/** What an entry is about. */
export interface EntrySubject extends Omit<LedgerEntry, 'id' | 'kind' | 'lines' | 'createdAt'> {
  /** Identifies the movement among the entries of one kind. */
  key: string;
  /** The members whose wallets the entry can change. */
  memberIds: string[];
}

export function describePayment(payment: Payment): EntrySubject {
  return {
    key: payment.id,
    memberIds: payment.memberIds,
    currency: payment.currency,
    dealId: payment.dealId,
    paymentId: payment.id,
    payoutId: null,
    description: payment.dealTitle,
    reference: payment.captureId ?? payment.providerRef,
  };
}

export function describePayout(payout: Payout): EntrySubject {
  return {
    key: payout.id,
    memberIds: [payout.ownerId],
    currency: payout.currency,
    dealId: null,
    paymentId: null,
    payoutId: payout.id,
    description: 'Withdrawal',
    reference: payout.providerRef,
  };
}

export function getEntryId(kind: EntryKind, key: string): string {
  return `${key}_${kind}`;
}

/** The only writer of the ledger and of wallets. Throws if `lines` are unbalanced or were posted before. */
export async function postEntry(
  unit: UnitOfWork,
  kind: EntryKind,
  { key, memberIds, ...subject }: EntrySubject,
  lines: LedgerLine[],
): Promise<void> {
  const id = getEntryId(kind, key);
  if (sumAmounts(lines) !== 0 || !lines.every(({ amount }) => Number.isSafeInteger(amount))) {
    throw new Error(`The lines of ledger entry ${id} must be integers that sum to zero`);
  }
  // The wallets are only preloaded here, so that all reads share a round trip.
  const [existingEntry] = await Promise.all([
    unit.get('ledgerEntries', id),
    ...memberIds.map((memberId) => unit.get('wallets', memberId)),
  ]);
  if (existingEntry) throw new Error(`Ledger entry ${id} already exists`);

  const nonZeroLines = lines.filter(({ amount }) => amount !== 0);
  const entry: LedgerEntry = { ...subject, id, kind, lines: nonZeroLines, createdAt: unit.now };
  unit.set('ledgerEntries', entry);
  unit.set('unsummarizedEntries', { id });
  for (const memberId of memberIds) await applyEntryToWallet(unit, entry, memberId);
}
