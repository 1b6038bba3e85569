import type { CategoryId } from '../../data/categories';
import type { PaymentMethod, PaymentStage, PaymentStatus } from '../money/documents';

export const DEAL_STATES = [
  'negotiating',
  'agreed',
  'funded',
  'purchased',
  'in_transit',
  'delivered',
  'cancelled',
  'disputed',
  'refunded',
] as const;
export type DealState = (typeof DEAL_STATES)[number];

/** Each action has one row in flow.ts and one description in events.ts. */
export const DEAL_ACTIONS = [
  'propose',
  'accept',
  'reject',
  'cancel',
  'startPayment',
  'fund',
  'cancelWithRefund',
  'uploadProof',
  'markInTransit',
  'proposeMeeting',
  'acceptMeeting',
  'dismissMeeting',
  'issueHandoverCode',
  'allowCodes',
  'confirmHandover',
  'rate',
  'openDispute',
  'addStatement',
  'concede',
  'proposeDisputeWithdrawal',
  'dismissDisputeWithdrawal',
  'withdrawDispute',
  'decideRefund',
  'decideRelease',
  'loseChargeback',
] as const;
export type DealAction = (typeof DEAL_ACTIONS)[number];

export type DealRole = 'buyer' | 'traveler';
/** `system` is a timer, a payment provider's event or the consequence of another command. */
export type DealActor = DealRole | 'moderator' | 'system';

/** Why the system cancelled a deal. */
export type CancelReason =
  | 'inactive'
  | 'unpaid'
  | 'notPurchased'
  | 'rivalFunded'
  | 'soldOut'
  | 'listingRemoved'
  | 'requestExpired'
  | 'tripCancelled'
  | 'tripCompleted'
  | 'memberUnavailable';

export interface DealEvent {
  action: DealAction;
  actor: DealActor;
  at: number;
}

/** A meeting time that replaces the handover time for the timers, but not in the terms. */
export interface MeetingTime {
  localTime: string;
  at: number;
}

/** What the two parties negotiate. */
export interface DealTerms {
  itemPrice: number;
  reward: number;
  handoverPlace: string;
  /** The typed wall-clock time in the destination city, "YYYY-MM-DDTHH:mm". */
  handoverLocalTime: string;
  /** The instant that the server derives from `handoverLocalTime`. */
  handoverAt: number;
}

/** The deal's own copy of the listing, which later edits of the listing do not change. */
export interface DealItem {
  title: string;
  description: string;
  category: CategoryId;
  productUrl: string | null;
  photoId: string | null;
  quantity: number;
  currency: string;
  /** The weight of all units together. */
  weightGrams: number;
  originCountry: string | null;
  destCity: string;
  destCountry: string;
  destTimeZone: string;
}

/** A summary of the funding Payment or, before funding, of the latest attempt. */
export interface DealPaymentSummary {
  paymentId: string | null;
  paymentMethod: PaymentMethod | null;
  paymentStatus: PaymentStatus | null;
  paymentStage: PaymentStage | null;
  /** The provider's message after a failed attempt. */
  paymentMessage: string | null;
  /** When pay-to details were first shown or a capture first went pending. It extends the timer once. */
  paymentStartedAt: number | null;
  /** True while a reported transfer awaits a moderator. It pauses the timer. */
  isAwaitingModerator: boolean;
  hasOpenChargeback: boolean;
}

/** Computed from the rest of the deal on every write, so that queries can filter on them. */
interface DerivedDealFields {
  total: number;
  /** False once the deal is delivered, cancelled or refunded. */
  isActive: boolean;
  /** The parties of an active deal who have a step to take. */
  turnMemberIds: string[];
  /** The parties of an active deal who have none. */
  waitingMemberIds: string[];
  /** When the sweep next acts on this deal. */
  timerAt: number | null;
}

/** A deal without its derived fields. Its terms are those of the first proposal until a proposal is accepted. */
export interface DealFields extends DealTerms, DealItem, DealPaymentSummary {
  id: string;
  buyerId: string;
  travelerId: string;
  /** Both parties, for rules and `array-contains` queries. */
  memberIds: string[];
  requestId: string | null;
  offerId: string | null;
  tripId: string | null;
  state: DealState;
  timeline: DealEvent[];
  lastProposalId: string | null;
  lastProposedBy: DealRole;
  /** A copy of the last proposal while it awaits an answer. */
  pendingProposal: (DealTerms & { id: string }) | null;
  /** The photo id of the receipt. */
  proofUrl: string | null;
  meeting: MeetingTime | null;
  pendingMeeting: (MeetingTime & { proposedBy: DealRole }) | null;
  /** Wrong six-digit codes since the buyer last allowed codes. */
  wrongAttemptsOnDeal: number;
  /** Wrong six-digit codes since the current code was issued. */
  wrongAttemptsOnCode: number;
  /** The latest dispute. */
  disputeId: string | null;
  stateBeforeDispute: DealState | null;
  /** Who has given a statement in the latest dispute. */
  statementsBy: DealActor[];
  /** Who has proposed to withdraw the open dispute. */
  disputeWithdrawalBy: DealActor | null;
  cancelReason: CancelReason | null;
  ratedBy: DealActor[];
  /** No timer counts from an earlier instant than this one. */
  timerStartedAt: number;
  /** The start of the current pause of the timer. */
  timerPausedAt: number | null;
  /** The total length of the current timer's finished pauses. */
  timerPausedMs: number;
  createdAt: number;
  updatedAt: number;
}

export interface Deal extends DealFields, DerivedDealFields {}

export interface TermProposal extends DealTerms {
  id: string;
  dealId: string;
  memberIds: string[];
  proposerId: string;
  previousProposalId: string | null;
  status: 'pending' | 'accepted' | 'superseded' | 'rejected';
  createdAt: number;
}

/** The id is the deal's id and the author's role, such as "abc_buyer". */
export interface Rating {
  id: string;
  dealId: string;
  fromId: string;
  toId: string;
  /** The role that the rated member had in the deal. */
  toRole: DealRole;
  stars: number;
  text: string;
  createdAt: number;
}

/** The hashes of a deal's current handover token and code. No client reads it. The id is the deal's. */
export interface HandoverSecret {
  id: string;
  /** The buyer. */
  ownerId: string;
  tokenHash: string;
  codeHash: string;
  expiresAt: number;
  /** The hashes that refreshes have replaced, newest first. */
  replacedHashes: string[];
}

export type DealSelector =
  { requestId: string } | { offerId: string } | { tripId: string } | { memberId: string };

/** The rest of a cancellation of more unfunded deals than fit in one page. No client reads it. */
export interface DealCancellation {
  id: string;
  selector: DealSelector;
  reason: CancelReason;
  /** The id of the last deal of the previous page, or "" before the first page. */
  afterId: string;
  createdAt: number;
}

export interface DealCollections {
  dealCancellations: DealCancellation;
  handoverSecrets: HandoverSecret;
  deals: Deal;
  termProposals: TermProposal;
  ratings: Rating;
}
