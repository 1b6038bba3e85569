import { cancelUnfundedDeals } from '@/functions/src/services/deals/cancelUnfundedDeals';
import { syncListingPhotos } from '@/functions/src/services/listings/listingPhotos';
import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { Listing, ListingKind } from '@/shared/listings/documents';
import { LISTING_COLLECTIONS } from '@/shared/listings/listing';

/** Removes a listing in any state, releases its photos and cancels its unfunded deals. It is idempotent. */
export async function takeDownListing(unit: UnitOfWork, kind: ListingKind, id: string): Promise<Listing> {
  const { photos } = await unit.require(LISTING_COLLECTIONS[kind], id);
  const listing =
    kind === 'request'
      ? unit.update('requests', id, { state: 'deleted', photos: [], keywords: [], timerAt: null })
      : unit.update('offers', id, { state: 'removed', photos: [], keywords: [] });
  await Promise.all([
    cancelUnfundedDeals(unit, kind === 'request' ? { requestId: id } : { offerId: id }, 'listingRemoved'),
    syncListingPhotos(unit, listing, photos),
  ]);
  return listing;
}
