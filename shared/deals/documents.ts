import type { PaymentMethod, PaymentStatus } from '../money/documents';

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
  category: string;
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
  /** The provider's message after a failed attempt. */
  paymentMessage: string | null;
  /** When pay-to details were first shown or a capture first went pending. It extends the timer once. */
  paymentStartedAt: number | null;
  /** True while a reported transfer awaits a moderator. It pauses the timer. */
  isAwaitingModerator: boolean;
  hasOpenChargeback: boolean;
}

export interface Deal extends DealTerms, DealItem, DealPaymentSummary {
  id: string;
  buyerId: string;
  travelerId: string;
  /** Both parties, for rules and `array-contains` queries. */
  memberIds: string[];
  requestId: string | null;
  offerId: string | null;
  tripId: string | null;
  total: number;
  state: DealState;
  /** The photo id of the receipt. */
  proofUrl: string | null;
  /** When the sweep next acts on this deal. */
  timerAt: number | null;
  createdAt: number;
  updatedAt: number;
}

export interface TermProposal extends DealTerms {
  id: string;
  dealId: string;
  memberIds: string[];
  proposerId: string;
  status: 'pending' | 'accepted' | 'superseded' | 'rejected';
  createdAt: number;
}

export interface Rating {
  id: string;
  dealId: string;
  fromId: string;
  toId: string;
  /** The role that the rated member had in the deal. */
  toRole: 'buyer' | 'traveler';
  stars: number;
  text: string;
  createdAt: number;
}

export interface DealCollections {
  deals: Deal;
  termProposals: TermProposal;
  ratings: Rating;
}
