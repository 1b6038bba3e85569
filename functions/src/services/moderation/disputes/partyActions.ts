import { applyDealAction } from '@/functions/src/services/deals/applyDealAction';
import { attachEvidence } from '@/functions/src/services/moderation/disputes/attachEvidence';
import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { EmptyResult } from '@/shared/commands/definition';
import type { CommandInput } from '@/shared/commands/table';
import type { DealAction, DealRole } from '@/shared/deals/documents';
import { getDealRole } from '@/shared/deals/roles';
import { canAddStatement } from '@/shared/moderation/disputes';
import type { Dispute } from '@/shared/moderation/documents';
import { throwRefusal } from '@/shared/refusals';

type DisputeActionHandler = (
  unit: UnitOfWork,
  memberId: string,
  input: { disputeId: string },
) => Promise<EmptyResult>;

/** Refuses a resolved dispute, so that a command from a stale screen cannot act on the deal's next dispute. */
async function requireOpenPartyDispute(
  unit: UnitOfWork,
  disputeId: string,
  memberId: string,
): Promise<{ dispute: Dispute; role: DealRole }> {
  const dispute = await unit.require('disputes', disputeId);
  const role = getDealRole(dispute, memberId) ?? throwRefusal('notFound');
  if (dispute.status !== 'open') throwRefusal('disputeResolved');
  return { dispute, role };
}

export async function addDisputeStatement(
  unit: UnitOfWork,
  memberId: string,
  { disputeId, text, photoIds }: CommandInput<'addDisputeStatement'>,
): Promise<EmptyResult> {
  const { dispute, role } = await requireOpenPartyDispute(unit, disputeId, memberId);
  if (!canAddStatement(dispute, role)) throwRefusal('statementLimitReached');

  await Promise.all([
    applyDealAction(unit, dispute.dealId, 'addStatement', role),
    attachEvidence(unit, dispute, memberId, photoIds),
  ]);
  unit.update('disputes', disputeId, {
    statementCounts: { ...dispute.statementCounts, [role]: dispute.statementCounts[role] + 1 },
  });
  unit.set('disputeStatements', {
    id: unit.createId(),
    disputeId,
    ownerId: memberId,
    text,
    photoIds,
    createdAt: unit.now,
  });
  return {};
}

/** Creates the handler of a command that only applies one row of the deal flow, as the calling party. */
export function createDisputeActionHandler(action: DealAction): DisputeActionHandler {
  return async (unit, memberId, { disputeId }) => {
    const { dispute, role } = await requireOpenPartyDispute(unit, disputeId, memberId);
    await applyDealAction(unit, dispute.dealId, action, role);
    return {};
  };
}
