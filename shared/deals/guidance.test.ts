import { expect, test } from 'vitest';

import { buildSampleDeal, HANDOVER_AT, OPENED_AT, SAMPLE_TERMS } from '../../test/samples/deal';
import { getGuidance, getMainAction } from './guidance';

const pendingProposal = { ...SAMPLE_TERMS, id: 'proposal' };

test.each([
  ['negotiating', 'accept', 'propose'],
  ['agreed', 'startPayment', null],
  ['funded', null, 'uploadProof'],
  ['purchased', null, 'markInTransit'],
  ['in_transit', 'issueHandoverCode', 'confirmHandover'],
  ['delivered', 'rate', 'rate'],
  ['disputed', 'addStatement', 'addStatement'],
  ['cancelled', null, null],
  ['refunded', null, null],
] as const)(
  'in state %s the main action is %s for the buyer and %s for the traveler',
  (state, buyerAction, travelerAction) => {
    const deal = buildSampleDeal({ state, pendingProposal });
    expect(getMainAction(deal, 'buyer', OPENED_AT)).toBe(buyerAction);
    expect(getMainAction(deal, 'traveler', OPENED_AT)).toBe(travelerAction);
  },
);

test.each([
  ['negotiating', ['buyer'], ['traveler']],
  ['agreed', ['buyer'], ['traveler']],
  ['funded', ['traveler'], ['buyer']],
  ['purchased', ['traveler'], ['buyer']],
  ['in_transit', ['buyer', 'traveler'], []],
  ['delivered', [], []],
] as const)('in state %s it is the turn of %j while %j wait', (state, turnMemberIds, waitingMemberIds) => {
  expect(buildSampleDeal({ state, pendingProposal })).toMatchObject({ turnMemberIds, waitingMemberIds });
});

test('a proposal whose handover time has passed leads to a new proposal', () => {
  const deal = buildSampleDeal({ pendingProposal });
  expect(getMainAction(deal, 'buyer', HANDOVER_AT)).toBe('propose');
  expect(getGuidance(deal, 'buyer', HANDOVER_AT).headline).toBe('The proposed handover time has passed');
});

test('a declined proposal returns the turn to its proposer', () => {
  expect(buildSampleDeal({ pendingProposal: null, lastProposedBy: 'traveler' }).turnMemberIds).toEqual([
    'traveler',
  ]);
});

test('a payment that awaits a moderator is nobody’s turn', () => {
  expect(
    buildSampleDeal({ state: 'agreed', paymentStatus: 'pending', paymentStage: 'awaiting_moderator' })
      .turnMemberIds,
  ).toEqual([]);
});

test('a proposed meeting time gives the other party a turn', () => {
  const pendingMeeting = { localTime: '2027-03-11T18:00', at: HANDOVER_AT, proposedBy: 'traveler' } as const;
  expect(buildSampleDeal({ state: 'purchased', pendingMeeting }).turnMemberIds).toContain('buyer');
});

test('a dispute is the turn of the party who has given no statement', () => {
  expect(buildSampleDeal({ state: 'disputed', statementsBy: ['buyer'] }).turnMemberIds).toEqual(['traveler']);
});

test('a deal that the system cancelled says why', () => {
  const deal = buildSampleDeal({
    state: 'cancelled',
    cancelReason: 'rivalFunded',
    timeline: [{ action: 'cancel', actor: 'system', at: OPENED_AT }],
  });
  expect(getGuidance(deal, 'traveler', OPENED_AT).advice).toBe(
    'Valisa cancelled the deal: the buyer chose another traveler.',
  );
});

test('a proposed meeting time asks the other party for an answer', () => {
  const pendingMeeting = {
    localTime: SAMPLE_TERMS.handoverLocalTime,
    at: HANDOVER_AT,
    proposedBy: 'traveler',
  } as const;
  const deal = buildSampleDeal({ state: 'funded', pendingMeeting });
  expect(getGuidance(deal, 'buyer', OPENED_AT).headline).toBe('Your turn: answer the new meeting time');
});
