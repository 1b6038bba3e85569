import { applyDealAction, assertActionAllowed } from '@/functions/src/services/deals/applyDealAction';
import { requirePartyDeal } from '@/functions/src/services/deals/partyDeal';
import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { EmptyResult } from '@/shared/commands/definition';
import type { CommandInput } from '@/shared/commands/table';
import { getOtherPartyId, getOtherRole } from '@/shared/deals/roles';
import { throwRefusal } from '@/shared/refusals';

export async function rateDeal(
  unit: UnitOfWork,
  memberId: string,
  { dealId, stars, text }: CommandInput<'rateDeal'>,
): Promise<EmptyResult> {
  const { deal, role } = await requirePartyDeal(unit, dealId, memberId);
  assertActionAllowed(unit, deal, 'rate', role);
  const [ratedUser] = await Promise.all([
    unit.get('users', getOtherPartyId(deal, memberId)),
    applyDealAction(unit, dealId, 'rate', role),
  ]);
  if (!ratedUser) throwRefusal('memberUnavailable');

  // The sum of stars is an integer, so rounding it keeps floating-point error from accumulating.
  const starSum = Math.round(ratedUser.ratingAvg * ratedUser.ratingCount) + stars;
  const ratingCount = ratedUser.ratingCount + 1;
  unit.update('users', ratedUser.id, { ratingAvg: starSum / ratingCount, ratingCount });
  unit.set('ratings', {
    id: `${dealId}_${role}`,
    dealId,
    fromId: memberId,
    toId: ratedUser.id,
    toRole: getOtherRole(role),
    stars,
    text,
    createdAt: unit.now,
  });
  return {};
}
