import type { CurrencyBooks } from './booksDocuments';
import { type AccountType, type LedgerLine, sumCredits, sumDebits } from './ledger';

const MEMBER_ACCOUNT_TYPES: AccountType[] = ['partPayments', 'owedBack', 'releasable', 'withdrawing'];

/** Cash plus `dispatched` equals `inEscrow` + `owedToMembers` + `netFees` + `capital` − `losses`. */
interface BooksSummary {
  inEscrow: number;
  owedToMembers: number;
  paidOut: number;
  /** What each of the operator's accounts should hold. */
  cashAccounts: LedgerLine[];
  /** Payouts that have left an account and not yet reached the member. */
  dispatched: number;
  /** Fees collected from members less fees paid to providers. */
  netFees: number;
  losses: number;
  capital: number;
}

export function summarizeBooks({ totals, paidOut }: CurrencyBooks): BooksSummary {
  return {
    inEscrow: sumCredits(totals, 'escrow'),
    owedToMembers: MEMBER_ACCOUNT_TYPES.reduce((sum, type) => sum + sumCredits(totals, type), 0),
    paidOut,
    cashAccounts: totals
      .filter(({ type }) => type === 'cash')
      .sort((first, second) => String(first.holderId).localeCompare(String(second.holderId))),
    dispatched: sumDebits(totals, 'dispatched'),
    netFees: sumCredits(totals, 'fees'),
    losses: sumDebits(totals, 'losses'),
    capital: sumCredits(totals, 'capital'),
  };
}
