import type { Listing } from '../listings/documents';
import { deriveDeal } from './deriveDeal';
import type { Deal, DealItem, DealTerms } from './documents';

export type DealOrigin = Pick<
  Deal,
  'buyerId' | 'travelerId' | 'requestId' | 'offerId' | 'tripId' | 'lastProposedBy'
>;

export function copyListingItem(listing: Listing, quantity: number): DealItem {
  return {
    title: listing.title,
    description: listing.description,
    category: listing.category,
    productUrl: listing.kind === 'request' ? listing.productUrl : null,
    photoId: listing.photos[0] ?? null,
    quantity,
    currency: listing.currency,
    weightGrams: listing.unitWeightGrams * quantity,
    originCountry: listing.originCountry,
    destCity: listing.destCity,
    destCountry: listing.destCountry,
    destTimeZone: listing.destLocation.timeZone,
  };
}

/** Returns a `negotiating` deal that is about to receive its first proposal. */
export function buildNewDeal(fields: { id: string } & DealOrigin & DealItem & DealTerms, now: number): Deal {
  return deriveDeal(
    {
      ...fields,
      memberIds: [fields.buyerId, fields.travelerId],
      state: 'negotiating',
      timeline: [],
      lastProposalId: null,
      pendingProposal: null,
      paymentId: null,
      paymentMethod: null,
      paymentStatus: null,
      paymentStage: null,
      paymentMessage: null,
      paymentStartedAt: null,
      isAwaitingModerator: false,
      hasOpenChargeback: false,
      proofUrl: null,
      meeting: null,
      pendingMeeting: null,
      wrongAttemptsOnDeal: 0,
      wrongAttemptsOnCode: 0,
      disputeId: null,
      stateBeforeDispute: null,
      statementsBy: [],
      disputeWithdrawalBy: null,
      cancelReason: null,
      ratedBy: [],
      timerStartedAt: now,
      timerPausedAt: null,
      timerPausedMs: 0,
      createdAt: now,
      updatedAt: now,
    },
    now,
  );
}
