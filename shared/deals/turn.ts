import { isAwaitingBuyer } from '../money/paymentProgress';
import type { DealFields, DealRole } from './documents';
import { DEAL_ROLES, getOtherRole } from './roles';

/** True when the buyer has paid and a moderator or PayPal has yet to confirm it. */
export function isPaymentBeingConfirmed(deal: DealFields): boolean {
  return deal.paymentStatus === 'pending' && !isAwaitingBuyer({ stage: deal.paymentStage });
}

function hasStateStep(deal: DealFields, role: DealRole): boolean {
  switch (deal.state) {
    case 'negotiating':
      // After a declined proposal, the turn returns to its proposer.
      return deal.pendingProposal ? role !== deal.lastProposedBy : role === deal.lastProposedBy;
    case 'agreed':
      return role === 'buyer' && !isPaymentBeingConfirmed(deal);
    case 'funded':
    case 'purchased':
      return role === 'traveler' && !deal.hasOpenChargeback;
    case 'in_transit':
      return !deal.hasOpenChargeback;
    case 'disputed':
      return !deal.statementsBy.includes(role) || deal.disputeWithdrawalBy === getOtherRole(role);
    default:
      return false;
  }
}

/** Returns the parties that the deal is waiting for. Rating is optional, so it is nobody's turn. */
export function getTurnRoles(deal: DealFields): DealRole[] {
  return DEAL_ROLES.filter(
    (role) => hasStateStep(deal, role) || deal.pendingMeeting?.proposedBy === getOtherRole(role),
  );
}
