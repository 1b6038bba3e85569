import type { BooksCollections } from './booksDocuments';
import type { EntryKind } from './ledger';
import type { OperatorSettings, ReceivingAccount } from './operatorSettings';

export const PAYMENT_METHODS = ['paypal', 'bank', 'crypto'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];
export type PaymentStatus = 'pending' | 'held' | 'released' | 'refunded' | 'failed';

/** What a pending Payment waits for. The first three are PayPal's, the last two a transfer's. */
export type PaymentStage =
  'awaiting_approval' | 'capturing' | 'capture_pending' | 'awaiting_transfer' | 'awaiting_moderator';

/** The id of the only document in `operatorSettings`. */
export const OPERATOR_SETTINGS_ID = 'current';

/** A record whose outcome the sweep reads from PayPal. */
export interface PolledDocument {
  id: string;
  /** Null when there is nothing to wait for. */
  nextCheckAt: number | null;
  createdAt: number;
}

/** Money that PayPal gave back to the payer without a refund by Valisa. */
interface PaymentReversals {
  openDisputeIds: string[];
  /** Amounts by PayPal's dispute id. */
  lostDisputes: Record<string, number>;
  /** Amounts by PayPal's refund id. A lost dispute also appears here, under another id. */
  externalRefunds: Record<string, number>;
  /** The keys of `lostDisputes` that were won on appeal. Absent until PayPal has taken money back. */
  overturnedDisputeIds?: string[];
  /** The total that the ledger has recorded, less what appeals have recovered. */
  reversedAmount: number;
  /** The part of `reversedAmount` that has counted as a refund. */
  offsetAmount: number;
}

/** One attempt to pay a deal into escrow. Both parties read it. */
export interface Payment extends PolledDocument, PaymentReversals {
  dealId: string;
  dealTitle: string;
  buyerId: string;
  memberIds: string[];
  method: PaymentMethod;
  /** The operator's account that receives the money. */
  accountId: string;
  /** PayPal's order id, or the unique reference that Valisa gave a transfer. */
  providerRef: string | null;
  /** Set once PayPal's capture has completed. */
  captureId: string | null;
  /** Where PayPal's return function sends the buyer. */
  returnUrl: string | null;
  /** The deal total. The buyer pays `fee` on top. */
  amount: number;
  fee: number;
  /** Everything that has arrived for this attempt, including what was returned. */
  receivedAmount: number;
  currency: string;
  status: PaymentStatus;
  /** Null unless `status` is `pending`. */
  stage: PaymentStage | null;
  /** Why the attempt failed. */
  message: string | null;
  events: { at: number; type: PaymentStatus | PaymentStage }[];
}

/** The part of a bank or crypto Payment that the traveler cannot read. The id is the Payment's. */
export interface Transfer {
  id: string;
  ownerId: string;
  travelerId: string;
  /** The pay-to details as the buyer saw them. */
  account: ReceivingAccount;
  /** The bank's reference or the transaction hash, as the buyer reported it. */
  reportedRef: string | null;
  /** True when `reportedRef` was also reported for another Payment. Anyone can read a hash off a blockchain. */
  isContested: boolean;
  /** The moderator's reason for refusing the latest report. */
  rejectionReason: string | null;
}

export type RefundCause =
  'deal' | 'late' | 'duplicate' | 'excess' | 'short' | 'mismatch' | 'appeal' | 'failed_payout';

/** What refunds and payouts have in common. */
interface OutgoingMoney extends PolledDocument {
  ownerId: string;
  method: PaymentMethod;
  /** The operator's account that sends the money. */
  accountId: string;
  /** What the member receives. */
  amount: number;
  currency: string;
  /** The error code with which PayPal last refused it for now. */
  providerIssue: string | null;
  /** True while it is in the moderators' "Money out" queue. */
  needsModerator: boolean;
}

/** Money owed back to a member. */
export interface Refund extends OutgoingMoney {
  cause: RefundCause;
  /** Null when the cause is `failed_payout`. */
  paymentId: string | null;
  dealId: string | null;
  /** Identifies the money's arrival on the operator's statement. */
  reference: string | null;
  /**
   * `pending` is owed through PayPal, `returned` went back the way it came, `credited` became releasable,
   * and `awaiting_moderator` belongs to a deleted account.
   */
  status: 'pending' | 'returned' | 'credited' | 'awaiting_moderator';
}

export interface Balance {
  /** In escrow on the member's deals, in either role. */
  held: number;
  releasable: number;
  owedBack: number;
  /** Payouts in flight, with their fees. */
  withdrawing: number;
}

export const EMPTY_BALANCE: Balance = { held: 0, releasable: 0, owedBack: 0, withdrawing: 0 };

/** The id is the member's. */
export interface Wallet {
  id: string;
  /** By currency. */
  balances: Record<string, Balance>;
}

/** What one ledger entry changed in one member's wallet. */
export interface StatementLine {
  id: string;
  ownerId: string;
  kind: EntryKind;
  currency: string;
  changes: Balance;
  dealId: string | null;
  description: string;
  createdAt: number;
}

/** The id is the member's. */
export interface PayoutMethod {
  id: string;
  method: PaymentMethod;
  /** For crypto, the operator's account whose asset and network the member chose. */
  accountId: string | null;
  maskedRef: string;
  /** When withdrawals to it may start. Null for the member's first method, which has no delay. */
  usableAt: number | null;
}

/** An encrypted payout reference. The id is the member's, or that of an unfinished payout. */
export interface PayoutSecret {
  id: string;
  ownerId: string;
  keyVersion: number;
  /** `iv`, `ciphertext` and `authTag` are in base64. */
  iv: string;
  ciphertext: string;
  authTag: string;
}

export interface Payout extends OutgoingMoney {
  accountName: string;
  maskedRef: string;
  /** Taken from the member's balance on top of `amount`. */
  fee: number;
  /** `unclaimed` means that PayPal waits for the receiver to accept it. */
  status: 'pending' | 'unclaimed' | 'sent' | 'failed';
  /** True when a moderator decides the outcome: bank, crypto, or a PayPal payout that PayPal never confirmed. */
  isManual: boolean;
  claimedBy: string | null;
  /** PayPal's batch id, or the reference that the moderator entered. */
  providerRef: string | null;
  /** Why it failed. */
  message: string | null;
}

export interface MoneyCollections extends BooksCollections {
  /** A copy of the deployed settings, for the app. They contain nothing that Checkout does not show. */
  operatorSettings: { id: string; settings: OperatorSettings };
  payments: Payment;
  transfers: Transfer;
  refunds: Refund;
  wallets: Wallet;
  statementLines: StatementLine;
  payoutMethods: PayoutMethod;
  payoutSecrets: PayoutSecret;
  payouts: Payout;
}
