import type { DealRole } from '../deals/documents';
import { DEAL_ROLES, getPartyId } from '../deals/roles';
import { LIMITS } from '../limits';
import type { Dispute } from './documents';

/** The opening reason counts as its author's statement. */
export function listRolesWithoutStatement(dispute: Dispute): DealRole[] {
  return DEAL_ROLES.filter(
    (role) => dispute.statementCounts[role] === 0 && getPartyId(dispute, role) !== dispute.openedBy,
  );
}

export function canAddStatement(dispute: Dispute, role: DealRole): boolean {
  return dispute.statementCounts[role] < LIMITS.statementsPerParty;
}
