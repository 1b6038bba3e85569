import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { Deal, DealRole } from '@/shared/deals/documents';
import { getDealRole } from '@/shared/deals/roles';
import { throwRefusal } from '@/shared/refusals';

/** Reads a deal with the role that `memberId` has in it. Another member's deal is refused as `notFound`. */
export async function requirePartyDeal(
  unit: UnitOfWork,
  dealId: string,
  memberId: string,
): Promise<{ deal: Deal; role: DealRole }> {
  const deal = await unit.require('deals', dealId);
  return { deal, role: getDealRole(deal, memberId) ?? throwRefusal('notFound') };
}
