import { requirePartyDeal } from '@/functions/src/services/deals/partyDeal';
import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import { getListingOwnerId, isListingRemoved, LISTING_COLLECTIONS } from '@/shared/listings/listing';
import type { ReportCase, ReportTarget } from '@/shared/moderation/documents';
import { throwRefusal } from '@/shared/refusals';

export type TargetDetails = Pick<ReportCase, 'memberIds' | 'content'>;

/** Reads what a report is about. A target that `reporterId` cannot see is refused as `notFound`. */
export async function readReportTarget(
  unit: UnitOfWork,
  reporterId: string,
  { targetType, targetId }: ReportTarget,
): Promise<TargetDetails> {
  if (targetType === 'deal') {
    const { deal } = await requirePartyDeal(unit, targetId, reporterId);
    return {
      memberIds: [deal.buyerId, deal.travelerId],
      content: { title: deal.title, description: deal.description, photoIds: [] },
    };
  }

  if (targetType === 'user') {
    if (targetId === reporterId) throwRefusal('ownReportTarget');
    await unit.require('users', targetId);
    return { memberIds: [targetId], content: null };
  }

  const listing = await unit.require(LISTING_COLLECTIONS[targetType], targetId);
  const ownerId = getListingOwnerId(listing);
  if (ownerId === reporterId) throwRefusal('ownReportTarget');
  if (listing.isHidden || isListingRemoved(listing)) throwRefusal('notFound');
  return {
    memberIds: [ownerId],
    content: { title: listing.title, description: listing.description, photoIds: listing.photos },
  };
}
