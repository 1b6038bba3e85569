import type { Backend } from '@/functions/src/backend';
import { iteratePages } from '@/functions/src/store/read';
import { UnitOfWork } from '@/functions/src/store/unitOfWork';
import { DURATIONS } from '@/shared/limits';
import { type LedgerEntry, type LedgerLine, sumCredits } from '@/shared/money/ledger';
import { buildUnsummarizedEntriesQuery } from '@/shared/money/queries';

/** Keeps one total per account type, and for `cash` one per account of the operator. */
function addLines(totals: LedgerLine[], lines: LedgerLine[]): LedgerLine[] {
  const totalsByAccount = new Map<string, LedgerLine>();
  for (const line of [...totals, ...lines]) {
    const holderId = line.type === 'cash' ? line.holderId : null;
    const key = `${line.type}/${holderId}`;
    const amount = (totalsByAccount.get(key)?.amount ?? 0) + line.amount;
    totalsByAccount.set(key, { type: line.type, holderId, amount });
  }
  return [...totalsByAccount.values()];
}

function queueReconciliation(unit: UnitOfWork, entry: LedgerEntry): void {
  const subjectId = entry.paymentId ?? entry.payoutId;
  if (!subjectId) return;
  unit.set('reconciliations', {
    id: subjectId,
    collection: entry.paymentId ? 'payments' : 'payouts',
    lastEntryId: entry.id,
    currency: entry.currency,
    description: entry.description,
    reference: entry.reference,
    differences: [],
    hasDifferences: false,
    nextCheckAt: unit.now,
    createdAt: unit.now,
  });
}

/**
 * Adds entries to their currency's totals, and queues what they concern for reconciliation.
 * Each entry is counted once because its marker is deleted in the same transaction. A time cursor
 * would miss an entry that commits after a later one.
 */
async function summarizeEntries(unit: UnitOfWork, entryIds: string[]): Promise<void> {
  const markers = await Promise.all(entryIds.map((id) => unit.get('unsummarizedEntries', id)));
  const entries = await Promise.all(
    markers.filter((marker) => marker !== null).map(({ id }) => unit.require('ledgerEntries', id)),
  );
  for (const entry of entries) {
    const books = await unit.get('books', entry.currency);
    const paidOut = entry.kind === 'payout_completed' ? sumCredits(entry.lines, 'dispatched') : 0;
    unit.set('books', {
      id: entry.currency,
      totals: addLines(books?.totals ?? [], entry.lines),
      paidOut: (books?.paidOut ?? 0) + paidOut,
      updatedAt: unit.now,
    });
    unit.delete('unsummarizedEntries', entry.id);
    queueReconciliation(unit, entry);
  }
}

/** Brings the totals up to date at a cost that follows the number of new entries. The next call continues a backlog. */
export async function updateBooks(backend: Backend, now: number): Promise<void> {
  const deadline = Date.now() + DURATIONS.serverCommandTimeout;
  for await (const markers of iteratePages(backend.firestore, buildUnsummarizedEntriesQuery())) {
    const entryIds = markers.map(({ id }) => id);
    await UnitOfWork.run(backend, now, (unit) => summarizeEntries(unit, entryIds));
    if (Date.now() > deadline) return;
  }
}
