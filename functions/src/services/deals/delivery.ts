import { applyDealAction, assertActionAllowed } from '@/functions/src/services/deals/applyDealAction';
import { requirePartyDeal } from '@/functions/src/services/deals/partyDeal';
import { resolveFutureTime } from '@/functions/src/services/deals/resolveTerms';
import { attachPhotos } from '@/functions/src/services/photos/attachments';
import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { EmptyResult } from '@/shared/commands/definition';
import type { CommandInput } from '@/shared/commands/table';
import { throwRefusal } from '@/shared/refusals';

export async function uploadProof(
  unit: UnitOfWork,
  memberId: string,
  { dealId, photoId }: CommandInput<'uploadProof'>,
): Promise<EmptyResult> {
  const { deal, role } = await requirePartyDeal(unit, dealId, memberId);
  assertActionAllowed(unit, deal, 'uploadProof', role);
  await Promise.all([
    applyDealAction(unit, dealId, 'uploadProof', role, { proofUrl: photoId }),
    attachPhotos(unit, [photoId], {
      ownerId: memberId,
      documentPath: `deals/${dealId}`,
      audience: { memberIds: deal.memberIds, includesModerators: true },
    }),
  ]);
  return {};
}

export async function markInTransit(
  unit: UnitOfWork,
  memberId: string,
  { dealId }: CommandInput<'markInTransit'>,
): Promise<EmptyResult> {
  const { role } = await requirePartyDeal(unit, dealId, memberId);
  await applyDealAction(unit, dealId, 'markInTransit', role);
  return {};
}

export async function proposeMeeting(
  unit: UnitOfWork,
  memberId: string,
  { dealId, localTime }: CommandInput<'proposeMeeting'>,
): Promise<EmptyResult> {
  const { deal, role } = await requirePartyDeal(unit, dealId, memberId);
  const at = resolveFutureTime(unit, deal, 'localTime', localTime);
  await applyDealAction(unit, dealId, 'proposeMeeting', role, {
    pendingMeeting: { localTime, at, proposedBy: role },
  });
  return {};
}

export async function answerMeeting(
  unit: UnitOfWork,
  memberId: string,
  { dealId, localTime, isAccepted }: CommandInput<'answerMeeting'>,
): Promise<EmptyResult> {
  const { deal, role } = await requirePartyDeal(unit, dealId, memberId);
  if (deal.pendingMeeting?.localTime !== localTime) throwRefusal('proposalNotPending');
  await applyDealAction(unit, dealId, isAccepted ? 'acceptMeeting' : 'dismissMeeting', role);
  return {};
}
