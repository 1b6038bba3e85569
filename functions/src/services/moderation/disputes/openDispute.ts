import { applyDealAction } from '@/functions/src/services/deals/applyDealAction';
import { requirePartyDeal } from '@/functions/src/services/deals/partyDeal';
import { attachEvidence } from '@/functions/src/services/moderation/disputes/attachEvidence';
import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { CommandInput, CommandResult } from '@/shared/commands/table';
import type { DealActor } from '@/shared/deals/documents';
import { DAY_MS, DURATIONS } from '@/shared/limits';
import { buildCaseFile } from '@/shared/moderation/caseFile';
import type { Dispute } from '@/shared/moderation/documents';

const OVERDUE_REASON = `No handover was confirmed within ${DURATIONS.purchasedAfterHandover / DAY_MS} days of when it was due.`;

async function createDispute(
  unit: UnitOfWork,
  actor: DealActor,
  fields: Pick<Dispute, 'dealId' | 'openedBy' | 'reason' | 'evidence'>,
): Promise<Dispute> {
  const id = unit.createId();
  const { disputeId: previousDisputeId } = await unit.require('deals', fields.dealId);
  const deal = await applyDealAction(unit, fields.dealId, 'openDispute', actor, { disputeId: id });
  const dispute: Dispute = {
    ...fields,
    id,
    buyerId: deal.buyerId,
    travelerId: deal.travelerId,
    memberIds: deal.memberIds,
    caseFile: buildCaseFile(deal),
    statementCounts: { buyer: 0, traveler: 0 },
    previousDisputeId,
    status: 'open',
    decision: null,
    decisionReason: null,
    createdAt: unit.now,
  };
  unit.set('disputes', dispute);
  return dispute;
}

export async function openDispute(
  unit: UnitOfWork,
  memberId: string,
  { dealId, reason, evidence }: CommandInput<'openDispute'>,
): Promise<CommandResult<'openDispute'>> {
  const { role } = await requirePartyDeal(unit, dealId, memberId);
  const dispute = await createDispute(unit, role, { dealId, openedBy: memberId, reason, evidence });
  await attachEvidence(unit, dispute, memberId, evidence);
  return { disputeId: dispute.id };
}

/** Opens the dispute that the timer of a `purchased` or `in_transit` deal ends in. */
export async function openOverdueDispute(unit: UnitOfWork, dealId: string): Promise<void> {
  await createDispute(unit, 'system', { dealId, openedBy: null, reason: OVERDUE_REASON, evidence: [] });
}
