import assert from 'node:assert/strict';

import type { Deal } from '@/shared/deals/documents';
import { ESCROW_STATES } from '@/shared/deals/states';
import { DURATIONS } from '@/shared/limits';
import { sumCredits } from '@/shared/money/ledger';
import { getPartPaidAmount } from '@/shared/money/paymentProgress';
import type { Transition } from '@/test/functions/safety/model/step';
import { getCollectionName, type StoreView } from '@/test/functions/safety/model/storeView';
import type { World } from '@/test/functions/safety/model/world';
import { assertMoneyInvariants } from '@/test/functions/support/moneyInvariants';

const WRONG_CODE_OUTCOMES = ['handoverCodeWrong', 'handoverCodeVoided', 'handoverCodesLocked'];

function omitAttemptCounters({ wrongAttemptsOnCode, wrongAttemptsOnDeal, updatedAt, ...fields }: Deal) {
  return fields;
}

/** Returns the collections in which a refusal may record its attempt. */
function listAttemptCollections({ call, outcome }: Transition): string[] {
  if (WRONG_CODE_OUTCOMES.includes(outcome)) return ['deals', 'commandReceipts', 'inboxItems'];
  if (outcome === 'paypalUnavailable') return ['deals', 'payments', 'commandReceipts'];
  return call?.name === 'uploadPhoto' ? ['rateLimitCounters'] : [];
}

function assertRefusalChangedNothing(transition: Transition) {
  const { outcome, before, after, changedPaths } = transition;
  if (outcome === 'accepted' || outcome === 'interrupted') return;
  const attemptCollections = listAttemptCollections(transition);
  const otherPaths = changedPaths.filter((path) => !attemptCollections.includes(getCollectionName(path)));
  assert.deepEqual(otherPaths, [], `Refusal "${outcome}" changed ${otherPaths.join(', ')}`);
  if (WRONG_CODE_OUTCOMES.includes(outcome))
    assert.deepEqual(
      after.list('deals').map(omitAttemptCounters),
      before.list('deals').map(omitAttemptCounters),
    );
}

/** A repeated `startPayment` may still store the id of the order that its first run failed to create. */
function assertRepeatChangedNothing({ call, before, changedPaths }: Transition) {
  if (!call || !before.versions.has(`commandReceipts/${call.actorId}_${call.name}_${call.commandId}`)) return;
  const isOrderUpdate = (path: string) =>
    call.name === 'startPayment' && getCollectionName(path) === 'payments' && before.versions.has(path);
  assert(changedPaths.every(isOrderUpdate), `A repeated command id changed ${changedPaths.join(', ')}`);
}

function assertLedgerIsAppendOnly({ before, changedPaths }: Transition) {
  for (const path of changedPaths.filter((candidate) => getCollectionName(candidate) === 'ledgerEntries'))
    assert(!before.versions.has(path), `${path} was changed or deleted`);
}

/** Decides from what the clients sent and received, without trusting the deal's own timeline. */
function isReleaseAuthorized({ issuedCodes, server }: World, { call, before }: Transition, deal: Deal) {
  if (!call) return false;
  const { name, actorId, input } = call;
  if (name === 'decideDispute') {
    const actor = before.find('users', actorId);
    const isImpartial = actor?.role === 'moderator' && !actor.suspended && !deal.memberIds.includes(actorId);
    return isImpartial && input.decision === 'release' && input.disputeId === deal.disputeId;
  }
  const latest = issuedCodes.findLast(({ dealId }) => dealId === deal.id);
  if (!latest || server.getTime() >= latest.issuedAt + DURATIONS.handoverCode) return false;
  return actorId === deal.travelerId && (input.token === latest.token || input.code === latest.code);
}

function assertDealTransitions(world: World, transition: Transition) {
  for (const previous of transition.before.list('deals')) {
    const deal = transition.after.find('deals', previous.id);
    assert(deal, `Deal ${previous.id} was deleted`);
    const label = `Deal ${deal.id} (${previous.state} to ${deal.state})`;
    if (previous.state !== 'negotiating') assert.equal(deal.total, previous.total, `${label}: total changed`);
    if (deal.state === previous.state) continue;

    assert(previous.isActive, `${label}: left a final state`);
    if (deal.state === 'delivered') {
      assert(isReleaseAuthorized(world, transition, deal), `${label}: released without authorization`);
      assert(!previous.hasOpenChargeback, `${label}: released during a chargeback`);
    }
    if (previous.state === 'agreed' && deal.state === 'funded') {
      const isActiveMember = (id: string) => transition.before.find('users', id)?.suspended === false;
      assert(deal.memberIds.every(isActiveMember), `${label}: a party is suspended or deleted`);
    }
  }
}

function assertReservations(store: StoreView) {
  for (const { id, qtyAvailable } of store.list('offers'))
    assert(qtyAvailable >= 0, `Offer ${id}: negative stock`);
  for (const { id, reservedGrams } of store.list('trips'))
    assert(reservedGrams >= 0, `Trip ${id}: negative reservedGrams`);
  const requestIds = store
    .list('deals')
    .filter(({ state }) => ['agreed', 'delivered', ...ESCROW_STATES].includes(state))
    .flatMap(({ requestId }) => requestId ?? []);
  assert.equal(new Set(requestIds).size, requestIds.length, 'A request has two agreed deals');
}

/** The stock is clamped at zero, so an oversold offer shows only in the step that agrees a deal. */
function assertStockWasTaken({ before, after }: Transition) {
  for (const { id, state, offerId, quantity } of after.list('deals')) {
    if (!offerId || state !== 'agreed' || before.find('deals', id)?.state !== 'negotiating') continue;
    const getStock = (store: StoreView) => store.find('offers', offerId)?.qtyAvailable ?? 0;
    assert.equal(getStock(before) - getStock(after), quantity, `Deal ${id}: stock taken`);
  }
}

function assertNothingIsOrphaned(store: StoreView) {
  for (const deal of store.list('deals').filter(({ isActive }) => isActive)) {
    const hasOpenDispute = store.find('disputes', deal.disputeId)?.status === 'open';
    assert.equal(hasOpenDispute, deal.state === 'disputed', `Deal ${deal.id}: open dispute`);
    const awaitsDecision = hasOpenDispute || deal.isAwaitingModerator || deal.hasOpenChargeback;
    assert(deal.timerAt !== null || awaitsDecision, `Deal ${deal.id} has no timer and awaits no decision`);
  }
  for (const { id, balances } of store.list('wallets').filter((wallet) => !store.find('users', wallet.id))) {
    const hasMoney = Object.values(balances).some(
      ({ held, releasable, withdrawing }) => held || releasable || withdrawing,
    );
    assert(!hasMoney, `Deleted member ${id} has a balance`);
  }
  const lines = store.list('ledgerEntries').flatMap((entry) => entry.lines);
  const partPaidAmount = store.list('payments').reduce((sum, payment) => sum + getPartPaidAmount(payment), 0);
  assert.equal(sumCredits(lines, 'partPayments'), partPaidAmount, 'Part payments without a pending Payment');
}

/** Asserts everything that holds after every step, whatever was interrupted. */
export async function assertInvariants(world: World, transition: Transition) {
  const { after, changedPaths } = transition;
  if (changedPaths.length === 0) return;
  assertRefusalChangedNothing(transition);
  assertRepeatChangedNothing(transition);
  assertLedgerIsAppendOnly(transition);
  assertDealTransitions(world, transition);
  assertStockWasTaken(transition);
  assertReservations(after);
  assertNothingIsOrphaned(after);
  await assertMoneyInvariants({ readCollection: async (collection) => after.list(collection) });
}
