import { applyDealAction } from '@/functions/src/services/deals/applyDealAction';
import { requirePartyDeal } from '@/functions/src/services/deals/partyDeal';
import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { EmptyResult } from '@/shared/commands/definition';
import type { CommandInput } from '@/shared/commands/table';
import { throwRefusal } from '@/shared/refusals';

/** A refund costs the buyer the processor's fee, so a cancellation confirmed before funding never causes one. */
export async function cancelDeal(
  unit: UnitOfWork,
  memberId: string,
  { dealId, confirmsRefund }: CommandInput<'cancelDeal'>,
): Promise<EmptyResult> {
  const { deal, role } = await requirePartyDeal(unit, dealId, memberId);
  const isFunded = deal.state === 'funded';
  if (isFunded && !confirmsRefund) throwRefusal('dealFundedMeanwhile');
  await applyDealAction(unit, dealId, isFunded ? 'cancelWithRefund' : 'cancel', role);
  return {};
}
