import { expect, test } from 'vitest';

import { buildSampleDeal, HANDOVER_AT, OPENED_AT } from '../../test/samples/deal';
import { DAY_MS, HOUR_MS } from '../limits';
import { deriveDeal } from './deriveDeal';
import { describeTimer } from './describeTimer';
import { type Deal, DEAL_STATES, type DealEvent } from './documents';
import { getDealTimer } from './timer';
import { getTransitionChanges } from './transition';

function applyEvent(deal: Deal, event: DealEvent) {
  return deriveDeal({ ...deal, ...getTransitionChanges(deal, event) }, event.at);
}

test.each([
  ['negotiating', 'cancel', OPENED_AT + 30 * DAY_MS],
  ['agreed', 'cancel', OPENED_AT + 72 * HOUR_MS],
  ['funded', 'cancelWithRefund', HANDOVER_AT + 14 * DAY_MS],
  ['purchased', 'openDispute', HANDOVER_AT + 30 * DAY_MS],
  ['in_transit', 'openDispute', HANDOVER_AT + 30 * DAY_MS],
] as const)('the timer of state %s takes action %s', (state, action, at) => {
  expect(getDealTimer(buildSampleDeal({ state }))).toMatchObject({ action, at });
});

test.each(['disputed', 'delivered', 'cancelled', 'refunded'] as const)('state %s has no timer', (state) => {
  expect(getDealTimer(buildSampleDeal({ state }))).toBeNull();
});

test.each(DEAL_STATES)('state %s has a timer description exactly when it has a timer', (state) => {
  const deal = buildSampleDeal({ state });
  expect(describeTimer(deal) === null).toBe(deal.timerAt === null);
});

test('a started payment moves the unpaid timer to 10 days after its start', () => {
  const deal = buildSampleDeal({ state: 'agreed', paymentStartedAt: OPENED_AT + DAY_MS });
  expect(deal.timerAt).toBe(OPENED_AT + 11 * DAY_MS);
});

test('no timer runs while a moderator is awaited', () => {
  expect(buildSampleDeal({ state: 'agreed', isAwaitingModerator: true }).timerAt).toBeNull();
});

test('no timer runs while a chargeback is open', () => {
  expect(buildSampleDeal({ state: 'funded', hasOpenChargeback: true }).timerAt).toBeNull();
});

test('a pause moves the timer by its length', () => {
  const pausedDeal = buildSampleDeal({ state: 'funded', hasOpenChargeback: true });
  const resumedDeal = deriveDeal({ ...pausedDeal, hasOpenChargeback: false }, OPENED_AT + 40 * DAY_MS);
  expect(resumedDeal.timerAt).toBe(HANDOVER_AT + (14 + 40) * DAY_MS);
});

test('a wait for a moderator before funding does not move the timer of the funded deal', () => {
  const pausedDeal = buildSampleDeal({ state: 'agreed', isAwaitingModerator: true });
  const fundedDeal = applyEvent(
    { ...pausedDeal, isAwaitingModerator: false },
    { action: 'fund', actor: 'moderator', at: OPENED_AT + 2 * DAY_MS },
  );
  expect(fundedDeal.timerAt).toBe(HANDOVER_AT + 14 * DAY_MS);
});

test('withdrawing a dispute restarts the timer of the restored state', () => {
  const at = HANDOVER_AT + 45 * DAY_MS;
  const deal = buildSampleDeal({ state: 'disputed', stateBeforeDispute: 'in_transit' });
  expect(applyEvent(deal, { action: 'withdrawDispute', actor: 'buyer', at }).timerAt).toBe(at + 30 * DAY_MS);
});

test('withdrawing a dispute before the handover time does not shorten the timer', () => {
  const deal = buildSampleDeal({ state: 'disputed', stateBeforeDispute: 'funded' });
  expect(applyEvent(deal, { action: 'withdrawDispute', actor: 'buyer', at: OPENED_AT }).timerAt).toBe(
    HANDOVER_AT + 14 * DAY_MS,
  );
});
