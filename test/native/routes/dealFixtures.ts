import type { Deal, DealFields, DealState, TermProposal } from '@/shared/deals/documents';
import type { Payment } from '@/shared/money/documents';
import { buildSampleDeal, OPENED_AT, SAMPLE_TERMS } from '@/test/samples/deal';

// One deal per state. A deal, its proposal and its payment all use the state as their id.

function buildDeal(state: DealState, overrides: Partial<DealFields> = {}): Deal {
  return buildSampleDeal({
    id: state,
    state,
    tripId: 'trip',
    photoId: 'buyer_photo',
    productUrl: 'https://shop.example/matcha',
    lastProposalId: state,
    timeline: [{ action: 'propose', actor: 'traveler', at: OPENED_AT }],
    ...overrides,
  });
}

function buildPaidDeal(state: DealState, overrides: Partial<DealFields> = {}): Deal {
  return buildDeal(state, { paymentId: state, paymentMethod: 'paypal', paymentStatus: 'held', ...overrides });
}

function buildProposal({ id, memberIds, state }: Deal): TermProposal {
  return {
    ...SAMPLE_TERMS,
    id,
    dealId: id,
    memberIds,
    proposerId: 'traveler',
    previousProposalId: null,
    status: state === 'negotiating' ? 'pending' : 'accepted',
    createdAt: OPENED_AT,
  };
}

function buildPayments(deal: Deal): Payment[] {
  const { paymentId, paymentMethod, paymentStatus } = deal;
  if (!paymentId || !paymentMethod || !paymentStatus) return [];
  return [
    {
      id: paymentId,
      dealId: deal.id,
      dealTitle: deal.title,
      buyerId: deal.buyerId,
      memberIds: deal.memberIds,
      method: paymentMethod,
      accountId: paymentMethod === 'bank' ? 'bank-eur' : 'paypal',
      providerRef: 'VAL7K2M9Q4X',
      captureId: null,
      returnUrl: null,
      amount: deal.total,
      fee: 0,
      receivedAmount: paymentStatus === 'pending' ? 0 : deal.total,
      currency: deal.currency,
      status: paymentStatus,
      stage: deal.paymentStage,
      message: null,
      events: [{ at: OPENED_AT, type: paymentStatus }],
      openDisputeIds: [],
      lostDisputes: {},
      externalRefunds: {},
      reversedAmount: 0,
      offsetAmount: 0,
      nextCheckAt: null,
      createdAt: OPENED_AT,
    },
  ];
}

const RECEIPT = { proofUrl: 'traveler_receipt' };

export const DISPUTED_DEAL = buildPaidDeal('disputed', {
  ...RECEIPT,
  disputeId: 'dispute',
  stateBeforeDispute: 'purchased',
});

export const DEALS = [
  buildDeal('negotiating', { pendingProposal: { ...SAMPLE_TERMS, id: 'negotiating' } }),
  buildDeal('agreed'),
  buildDeal('agreed', {
    id: 'transferring',
    paymentId: 'transferring',
    paymentMethod: 'bank',
    paymentStatus: 'pending',
    paymentStage: 'awaiting_moderator',
    paymentStartedAt: OPENED_AT,
    isAwaitingModerator: true,
  }),
  buildPaidDeal('funded'),
  buildPaidDeal('purchased', RECEIPT),
  buildPaidDeal('in_transit', RECEIPT),
  buildPaidDeal('delivered', { ...RECEIPT, paymentStatus: 'released' }),
  buildDeal('cancelled'),
  DISPUTED_DEAL,
  buildPaidDeal('refunded', { paymentStatus: 'refunded' }),
];
export const PROPOSALS = DEALS.map(buildProposal);
export const PAYMENTS = DEALS.flatMap(buildPayments);
