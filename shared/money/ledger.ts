/** docs/money.md describes each account. */
export type AccountType =
  | 'cash'
  | 'dispatched'
  | 'escrow'
  | 'partPayments'
  | 'owedBack'
  | 'releasable'
  | 'withdrawing'
  | 'fees'
  | 'losses'
  | 'capital';

export interface LedgerAccount {
  type: AccountType;
  /** The operator's account for `cash`, the deal for `escrow`, the member for what is owed to one. */
  holderId: string | null;
}

export interface LedgerLine extends LedgerAccount {
  /** Positive for a debit, negative for a credit. */
  amount: number;
}

export type EntryKind =
  | 'payment_received'
  | 'escrow_funded'
  | 'escrow_released'
  | 'refund_opened'
  | 'refund_returned'
  | 'refund_credited'
  | 'payment_reversed'
  | 'payment_reinstated'
  | 'payout_requested'
  | 'payout_dispatched'
  | 'payout_completed'
  | 'payout_failed'
  | 'operator_transfer';

/** One movement of money. Its lines sum to zero, and it is never changed or deleted. */
export interface LedgerEntry {
  /** Derived from the movement where that has an id, so that it cannot be posted twice. */
  id: string;
  kind: EntryKind;
  currency: string;
  lines: LedgerLine[];
  dealId: string | null;
  paymentId: string | null;
  payoutId: string | null;
  /** The deal's title, or the note of an operator's transfer. */
  description: string;
  /** What identifies the movement on the provider's statement. */
  reference: string | null;
  createdAt: number;
}

export function debitAccount(type: AccountType, holderId: string | null, amount: number): LedgerLine {
  return { type, holderId, amount };
}

export function creditAccount(type: AccountType, holderId: string | null, amount: number): LedgerLine {
  return { type, holderId, amount: -amount };
}

export function sumAmounts(items: { amount: number }[]): number {
  return items.reduce((sum, { amount }) => sum + amount, 0);
}

/** Returns debits less credits on the accounts of `type`: the balance of an asset or an expense. */
export function sumDebits(lines: LedgerLine[], type: AccountType): number {
  return sumAmounts(lines.filter((line) => line.type === type));
}

/** Returns credits less debits on the accounts of `type`: the balance of a liability or of income. */
export function sumCredits(lines: LedgerLine[], type: AccountType): number {
  return 0 - sumDebits(lines, type);
}
