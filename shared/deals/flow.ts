import { createRefusal, type Refusal } from '../refusals';
import type { Deal, DealAction, DealActor, DealState } from './documents';
import {
  checkCodesLocked,
  checkDisputeTime,
  checkMeetingProposed,
  checkMeetingProposedByOtherParty,
  checkNoChargeback,
  checkNotRated,
  checkProposedTimeInFuture,
  checkTermsProposedByOtherParty,
  checkWithdrawalNotProposed,
  checkWithdrawalProposed,
  checkWithdrawalProposedByOtherParty,
  type DealGuard,
} from './guards';
import { DELIVERY_STATES, ESCROW_STATES, UNFUNDED_STATES } from './states';

interface FlowRow {
  from: readonly DealState[];
  actors: DealActor[];
  guards?: DealGuard[];
  /** Omitted when the action keeps the state. */
  to?: DealState | 'stateBeforeDispute';
}

/** The whole deal flow. The server enforces it, and the screens read it to decide which buttons to show. */
export const DEAL_FLOW: Record<DealAction, FlowRow> = {
  // Negotiation
  propose: { from: ['negotiating'], actors: ['buyer', 'traveler'] },
  accept: {
    from: ['negotiating'],
    actors: ['buyer', 'traveler'],
    guards: [checkTermsProposedByOtherParty, checkProposedTimeInFuture],
    to: 'agreed',
  },
  reject: { from: ['negotiating'], actors: ['buyer', 'traveler'], guards: [checkTermsProposedByOtherParty] },
  cancel: { from: UNFUNDED_STATES, actors: ['buyer', 'traveler', 'system'], to: 'cancelled' },

  // Payment
  startPayment: { from: ['agreed'], actors: ['buyer'] },
  fund: { from: ['agreed'], actors: ['moderator', 'system'], to: 'funded' },
  cancelWithRefund: {
    from: ['funded'],
    actors: ['buyer', 'traveler', 'system'],
    guards: [checkNoChargeback],
    to: 'cancelled',
  },
  loseChargeback: { from: ESCROW_STATES, actors: ['system'], to: 'refunded' },

  // Delivery
  uploadProof: { from: ['funded'], actors: ['traveler'], to: 'purchased' },
  markInTransit: { from: ['purchased'], actors: ['traveler'], to: 'in_transit' },
  proposeMeeting: { from: DELIVERY_STATES, actors: ['buyer', 'traveler'] },
  acceptMeeting: {
    from: DELIVERY_STATES,
    actors: ['buyer', 'traveler'],
    guards: [checkMeetingProposedByOtherParty, checkProposedTimeInFuture],
  },
  dismissMeeting: { from: DELIVERY_STATES, actors: ['buyer', 'traveler'], guards: [checkMeetingProposed] },

  // Handover
  issueHandoverCode: { from: ['in_transit'], actors: ['buyer'], guards: [checkNoChargeback] },
  allowCodes: { from: ['in_transit'], actors: ['buyer'], guards: [checkCodesLocked] },
  confirmHandover: {
    from: ['in_transit'],
    actors: ['traveler'],
    guards: [checkNoChargeback],
    to: 'delivered',
  },
  rate: { from: ['delivered'], actors: ['buyer', 'traveler'], guards: [checkNotRated] },

  // Dispute
  openDispute: {
    from: DELIVERY_STATES,
    actors: ['buyer', 'traveler', 'system'],
    guards: [checkDisputeTime],
    to: 'disputed',
  },
  addStatement: { from: ['disputed'], actors: ['buyer', 'traveler'] },
  concede: { from: ['disputed'], actors: ['traveler'], guards: [checkNoChargeback], to: 'refunded' },
  proposeDisputeWithdrawal: {
    from: ['disputed'],
    actors: ['buyer', 'traveler'],
    guards: [checkWithdrawalNotProposed],
  },
  dismissDisputeWithdrawal: {
    from: ['disputed'],
    actors: ['buyer', 'traveler'],
    guards: [checkWithdrawalProposed],
  },
  withdrawDispute: {
    from: ['disputed'],
    actors: ['buyer', 'traveler'],
    guards: [checkWithdrawalProposedByOtherParty],
    to: 'stateBeforeDispute',
  },
  decideRefund: { from: ['disputed'], actors: ['moderator'], guards: [checkNoChargeback], to: 'refunded' },
  decideRelease: { from: ['disputed'], actors: ['moderator'], guards: [checkNoChargeback], to: 'delivered' },
};

/** Returns why `actor` may not take `action` at `now`, or null when the flow allows it. */
export function findActionRefusal(
  deal: Deal,
  action: DealAction,
  actor: DealActor,
  now: number,
): Refusal | null {
  const { from, actors, guards = [] } = DEAL_FLOW[action];
  if (!actors.includes(actor)) return createRefusal('wrongDealActor');
  if (!from.includes(deal.state)) return createRefusal('wrongDealState', deal.state);
  return guards.map((guard) => guard(deal, actor, now)).find((refusal) => refusal !== null) ?? null;
}

export function isActionAllowed(deal: Deal, action: DealAction, actor: DealActor, now: number): boolean {
  return findActionRefusal(deal, action, actor, now) === null;
}

export function getNextState(deal: Deal, action: DealAction): DealState {
  const { to } = DEAL_FLOW[action];
  return (to === 'stateBeforeDispute' ? deal.stateBeforeDispute : to) ?? deal.state;
}
