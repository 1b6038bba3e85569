import type { PolledDocument } from './documents';
import type { LedgerEntry, LedgerLine } from './ledger';

/** The running totals of one currency's ledger. The id is the currency. */
export interface CurrencyBooks {
  id: string;
  /** One line per account type, and for `cash` one per account of the operator. */
  totals: LedgerLine[];
  /** What has reached members through payouts. */
  paidOut: number;
  updatedAt: number;
}

/** An amount on which the ledger disagrees with another record. */
export interface Difference {
  subject: 'escrow' | 'partPayments' | 'owedBack' | 'withdrawing' | 'paypal';
  ledgerAmount: number;
  recordedAmount: number;
}

/** A payment or payout to compare with the ledger and PayPal. It has that id, and is deleted once all agree. */
export interface Reconciliation extends PolledDocument {
  collection: 'payments' | 'payouts';
  lastEntryId: string;
  currency: string;
  description: string;
  reference: string | null;
  differences: Difference[];
  hasDifferences: boolean;
}

/** A dispute that the payer opened at PayPal, with the evidence to answer it. The id is PayPal's. */
export interface Chargeback extends PolledDocument {
  paymentId: string;
  captureId: string;
  amount: number;
  currency: string;
  /** PayPal's reason code. */
  reason: string;
  status: 'open' | 'won' | 'lost';
  terms: { title: string; itemPrice: number; quantity: number; reward: number; total: number };
  receiptPhotoId: string | null;
  releasedAt: number | null;
  /** When the traveler scanned the buyer's QR or typed the code. Null after a release by a moderator. */
  scannedAt: number | null;
}

export interface BooksCollections {
  ledgerEntries: LedgerEntry;
  /** The entries that `books` does not include yet. The id is the entry's. */
  unsummarizedEntries: { id: string };
  books: CurrencyBooks;
  reconciliations: Reconciliation;
  chargebacks: Chargeback;
}
