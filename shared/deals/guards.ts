import { DURATIONS, LIMITS } from '../limits';
import { createRefusal, type Refusal } from '../refusals';
import type { Deal, DealActor } from './documents';

/** A condition of a flow row. Returns null when it holds. */
export type DealGuard = (deal: Deal, actor: DealActor, now: number) => Refusal | null;

/** Returns when the buyer may dispute an `in_transit` deal. A new meeting time does not move it. */
export function getBuyerDisputeTime(deal: Deal): number {
  return deal.handoverAt + DURATIONS.buyerDisputeAfterHandover;
}

export function areCodesLocked(deal: Deal): boolean {
  return deal.wrongAttemptsOnDeal >= LIMITS.wrongAttemptsPerDeal;
}

export function isCodeVoided(deal: Deal): boolean {
  return deal.wrongAttemptsOnCode >= LIMITS.wrongAttemptsPerCode;
}

function checkProposedByOtherParty(proposedBy: DealActor | null, actor: DealActor): Refusal | null {
  if (proposedBy === null) return createRefusal('proposalNotPending');
  return proposedBy === actor ? createRefusal('ownProposal') : null;
}

export function checkTermsProposedByOtherParty(deal: Deal, actor: DealActor): Refusal | null {
  return checkProposedByOtherParty(deal.pendingProposal ? deal.lastProposedBy : null, actor);
}

export function checkMeetingProposedByOtherParty(deal: Deal, actor: DealActor): Refusal | null {
  return checkProposedByOtherParty(deal.pendingMeeting?.proposedBy ?? null, actor);
}

export function checkWithdrawalProposedByOtherParty(deal: Deal, actor: DealActor): Refusal | null {
  return checkProposedByOtherParty(deal.disputeWithdrawalBy, actor);
}

export function checkMeetingProposed(deal: Deal): Refusal | null {
  return deal.pendingMeeting ? null : createRefusal('proposalNotPending');
}

export function checkWithdrawalProposed(deal: Deal): Refusal | null {
  return deal.disputeWithdrawalBy ? null : createRefusal('proposalNotPending');
}

export function checkWithdrawalNotProposed(deal: Deal): Refusal | null {
  return deal.disputeWithdrawalBy ? createRefusal('disputeWithdrawalProposed') : null;
}

export function checkProposedTimeInFuture(deal: Deal, _actor: DealActor, now: number): Refusal | null {
  const proposedAt = deal.pendingMeeting?.at ?? deal.pendingProposal?.handoverAt ?? now;
  return proposedAt > now ? null : createRefusal('handoverTimePassed', deal.destCity);
}

export function checkNoChargeback(deal: Deal): Refusal | null {
  return deal.hasOpenChargeback ? createRefusal('dealLockedByChargeback') : null;
}

export function checkDisputeTime(deal: Deal, actor: DealActor, now: number): Refusal | null {
  // The timer of a `funded` deal refunds it instead.
  if (actor === 'system' && deal.state === 'funded') return createRefusal('wrongDealState', deal.state);
  const isTooEarly = deal.state === 'in_transit' && actor === 'buyer' && now < getBuyerDisputeTime(deal);
  return isTooEarly ? createRefusal('disputeTooEarly') : null;
}

export function checkCodesLocked(deal: Deal): Refusal | null {
  return areCodesLocked(deal) ? null : createRefusal('handoverCodesNotLocked');
}

export function checkNotRated(deal: Deal, actor: DealActor): Refusal | null {
  return deal.ratedBy.includes(actor) ? createRefusal('dealAlreadyRated') : null;
}
