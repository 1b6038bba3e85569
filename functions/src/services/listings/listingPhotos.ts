import { attachPhotos, detachPhotos } from '@/functions/src/services/photos/attachments';
import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { Listing } from '@/shared/listings/documents';
import { getListingOwnerId, getListingPath } from '@/shared/listings/listing';

/** Attaches the photos that `listing` has gained since `previousPhotoIds`, and detaches those it has lost. */
export async function syncListingPhotos(
  unit: UnitOfWork,
  listing: Listing,
  previousPhotoIds: string[],
): Promise<void> {
  const documentPath = getListingPath(listing);
  const addedIds = listing.photos.filter((photoId) => !previousPhotoIds.includes(photoId));
  const removedIds = previousPhotoIds.filter((photoId) => !listing.photos.includes(photoId));
  await Promise.all([
    attachPhotos(unit, addedIds, { ownerId: getListingOwnerId(listing), documentPath, audience: 'public' }),
    detachPhotos(unit, removedIds, documentPath),
  ]);
}
