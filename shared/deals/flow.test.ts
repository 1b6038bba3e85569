import { describe, expect, test } from 'vitest';

import { buildSampleDeal, HANDOVER_AT, OPENED_AT, SAMPLE_TERMS } from '../../test/samples/deal';
import { DAY_MS } from '../limits';
import { DEAL_ACTIONS, DEAL_STATES, type DealAction, type DealActor, type DealState } from './documents';
import { findActionRefusal, getNextState, isActionAllowed } from './flow';

/** The state that each allowed action leads to. An action that is not listed must be refused. */
type Outcomes = Partial<Record<DealAction, DealState>>;

const ACTORS: DealActor[] = ['buyer', 'traveler', 'moderator', 'system'];

function listMeetingOutcomes(state: DealState): Outcomes {
  return { proposeMeeting: state, acceptMeeting: state, dismissMeeting: state };
}

const EXPECTED_OUTCOMES: Record<DealState, Partial<Record<DealActor, Outcomes>>> = {
  negotiating: {
    buyer: { propose: 'negotiating', accept: 'agreed', reject: 'negotiating', cancel: 'cancelled' },
    traveler: { propose: 'negotiating', accept: 'agreed', reject: 'negotiating', cancel: 'cancelled' },
    system: { cancel: 'cancelled' },
  },
  agreed: {
    buyer: { startPayment: 'agreed', cancel: 'cancelled' },
    traveler: { cancel: 'cancelled' },
    moderator: { fund: 'funded' },
    system: { fund: 'funded', cancel: 'cancelled' },
  },
  funded: {
    buyer: { cancelWithRefund: 'cancelled', openDispute: 'disputed', ...listMeetingOutcomes('funded') },
    traveler: {
      uploadProof: 'purchased',
      cancelWithRefund: 'cancelled',
      openDispute: 'disputed',
      ...listMeetingOutcomes('funded'),
    },
    system: { cancelWithRefund: 'cancelled', loseChargeback: 'refunded' },
  },
  purchased: {
    buyer: { openDispute: 'disputed', ...listMeetingOutcomes('purchased') },
    traveler: { markInTransit: 'in_transit', openDispute: 'disputed', ...listMeetingOutcomes('purchased') },
    system: { openDispute: 'disputed', loseChargeback: 'refunded' },
  },
  in_transit: {
    buyer: {
      issueHandoverCode: 'in_transit',
      allowCodes: 'in_transit',
      ...listMeetingOutcomes('in_transit'),
    },
    traveler: { confirmHandover: 'delivered', openDispute: 'disputed', ...listMeetingOutcomes('in_transit') },
    system: { openDispute: 'disputed', loseChargeback: 'refunded' },
  },
  disputed: {
    buyer: { addStatement: 'disputed', proposeDisputeWithdrawal: 'disputed' },
    traveler: { addStatement: 'disputed', proposeDisputeWithdrawal: 'disputed', concede: 'refunded' },
    moderator: { decideRefund: 'refunded', decideRelease: 'delivered' },
    system: { loseChargeback: 'refunded' },
  },
  delivered: { buyer: { rate: 'delivered' }, traveler: { rate: 'delivered' } },
  cancelled: {},
  refunded: {},
};

/** Builds a deal before its handover time, with locked codes and with the other party's proposals pending. */
function buildDealAwaiting(actor: DealActor, state: DealState) {
  const proposedBy = actor === 'buyer' ? 'traveler' : 'buyer';
  return buildSampleDeal({
    state,
    lastProposedBy: proposedBy,
    pendingProposal: { ...SAMPLE_TERMS, id: 'proposal' },
    pendingMeeting: { localTime: '2027-03-12T18:00', at: HANDOVER_AT + DAY_MS, proposedBy },
    wrongAttemptsOnDeal: 20,
  });
}

describe.each(DEAL_STATES)('in state %s', (state) => {
  test.each(ACTORS)('the %s may take exactly the expected actions', (actor) => {
    const deal = buildDealAwaiting(actor, state);
    const allowedActions = DEAL_ACTIONS.filter((action) => isActionAllowed(deal, action, actor, OPENED_AT));
    const outcomes = Object.fromEntries(allowedActions.map((action) => [action, getNextState(deal, action)]));
    expect(outcomes).toEqual(EXPECTED_OUTCOMES[state][actor] ?? {});
  });
});

test.each([
  ['accept', 'negotiating'],
  ['reject', 'negotiating'],
  ['acceptMeeting', 'in_transit'],
] as const)('%s is refused for the proposer', (action, state) => {
  const deal = buildDealAwaiting('buyer', state);
  expect(findActionRefusal(deal, action, 'traveler', OPENED_AT)?.code).toBe('ownProposal');
});

test.each([
  ['accept', 'negotiating'],
  ['reject', 'negotiating'],
  ['acceptMeeting', 'funded'],
  ['dismissMeeting', 'funded'],
  ['withdrawDispute', 'disputed'],
  ['dismissDisputeWithdrawal', 'disputed'],
] as const)('%s is refused when nothing is proposed', (action, state) => {
  expect(findActionRefusal(buildSampleDeal({ state }), action, 'buyer', OPENED_AT)?.code).toBe(
    'proposalNotPending',
  );
});

test.each([
  ['cancelWithRefund', 'funded', 'buyer'],
  ['cancelWithRefund', 'funded', 'system'],
  ['issueHandoverCode', 'in_transit', 'buyer'],
  ['confirmHandover', 'in_transit', 'traveler'],
  ['concede', 'disputed', 'traveler'],
  ['decideRefund', 'disputed', 'moderator'],
  ['decideRelease', 'disputed', 'moderator'],
] as const)('an open chargeback refuses %s in state %s by the %s', (action, state, actor) => {
  const deal = buildSampleDeal({ state, hasOpenChargeback: true });
  expect(findActionRefusal(deal, action, actor, OPENED_AT)?.code).toBe('dealLockedByChargeback');
});

describe('the buyer’s dispute of an in_transit deal', () => {
  const disputeTime = HANDOVER_AT + 14 * DAY_MS;

  test('is allowed from exactly 14 days after the handover time', () => {
    const deal = buildSampleDeal({ state: 'in_transit' });
    expect(findActionRefusal(deal, 'openDispute', 'buyer', disputeTime - 1)?.code).toBe('disputeTooEarly');
    expect(findActionRefusal(deal, 'openDispute', 'buyer', disputeTime)).toBeNull();
  });

  test('is not delayed by a new meeting time', () => {
    const deal = buildSampleDeal({
      state: 'in_transit',
      meeting: { localTime: '2027-03-21T18:00', at: HANDOVER_AT + 10 * DAY_MS },
    });
    expect(isActionAllowed(deal, 'openDispute', 'buyer', disputeTime)).toBe(true);
  });
});

describe('a proposed withdrawal of a dispute', () => {
  const deal = buildSampleDeal({
    state: 'disputed',
    stateBeforeDispute: 'purchased',
    disputeWithdrawalBy: 'buyer',
  });

  test('can be completed by the other party only', () => {
    expect(ACTORS.filter((actor) => isActionAllowed(deal, 'withdrawDispute', actor, OPENED_AT))).toEqual([
      'traveler',
    ]);
  });

  test('can be dismissed by either party', () => {
    expect(
      ACTORS.filter((actor) => isActionAllowed(deal, 'dismissDisputeWithdrawal', actor, OPENED_AT)),
    ).toEqual(['buyer', 'traveler']);
  });

  test('leads to the state before the dispute', () => {
    expect(getNextState(deal, 'withdrawDispute')).toBe('purchased');
  });
});
