import { getCachedDealParties } from '@/functions/src/services/deals/partyCache';
import { readRecipient } from '@/functions/src/services/inbox/notifyMember';
import type { UnitOfWork } from '@/functions/src/store/unitOfWork';

const COLLECTION_BY_ID_FIELD = {
  dealId: 'deals',
  requestId: 'requests',
  offerId: 'offers',
  tripId: 'trips',
  photoId: 'photos',
  photos: 'photos',
} as const;

function listIds(fieldValue: unknown): string[] {
  return [fieldValue].flat().filter((id) => typeof id === 'string');
}

/**
 * Reads the documents that `input` names, and what notifying a deal's other party needs.
 * The handler then finds them in `unit` instead of spending a round trip on each.
 */
export function preloadDocuments(
  unit: UnitOfWork,
  memberId: string,
  input: Record<string, unknown>,
): Promise<unknown> {
  const otherPartyIds = listIds(input.dealId)
    .flatMap(getCachedDealParties)
    .filter((partyId) => partyId !== memberId);
  return Promise.all([
    ...Object.entries(COLLECTION_BY_ID_FIELD).flatMap(([field, collection]) =>
      listIds(input[field]).map((id) => unit.get(collection, id)),
    ),
    ...otherPartyIds.map((partyId) => readRecipient(unit, partyId)),
  ]);
}
