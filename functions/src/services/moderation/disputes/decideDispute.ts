import { applyDealAction } from '@/functions/src/services/deals/applyDealAction';
import { writeAuditEntry } from '@/functions/src/services/moderation/auditLog';
import { requireCaseForModerator } from '@/functions/src/services/moderation/conflictOfInterest';
import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { EmptyResult } from '@/shared/commands/definition';
import type { CommandInput } from '@/shared/commands/table';
import { formatAmount } from '@/shared/money/amount';
import { throwRefusal } from '@/shared/refusals';

export async function decideDispute(
  unit: UnitOfWork,
  moderatorId: string,
  { disputeId, decision, reason }: CommandInput<'decideDispute'>,
): Promise<EmptyResult> {
  const dispute = await requireCaseForModerator(unit, moderatorId, { collection: 'disputes', id: disputeId });
  if (dispute.status !== 'open') throwRefusal('disputeResolved');

  const action = decision === 'refund' ? 'decideRefund' : 'decideRelease';
  const deal = await applyDealAction(unit, dispute.dealId, action, 'moderator');
  unit.update('disputes', disputeId, { decision, decisionReason: reason });
  writeAuditEntry(unit, {
    action,
    moderatorId,
    memberIds: dispute.memberIds,
    subjectPath: `disputes/${disputeId}`,
    summary: `${deal.title} · ${formatAmount(deal.total, deal.currency)}`,
    reason,
  });
  return {};
}
