import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { Deal } from '@/shared/deals/documents';
import { buildCaseFile } from '@/shared/moderation/caseFile';

/** Closes the dispute of `deal`, which has just left the `disputed` state by any action. */
export async function resolveDispute(unit: UnitOfWork, deal: Deal): Promise<void> {
  if (!deal.disputeId) throw new Error(`Deal ${deal.id} was disputed but has no disputeId`);
  await unit.require('disputes', deal.disputeId);
  unit.update('disputes', deal.disputeId, { status: 'resolved', caseFile: buildCaseFile(deal) });
}
