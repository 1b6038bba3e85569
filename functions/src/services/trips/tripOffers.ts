import { cancelUnfundedDeals } from '@/functions/src/services/deals/cancelUnfundedDeals';
import { notifyMember } from '@/functions/src/services/inbox/notifyMember';
import { setOfferStock } from '@/functions/src/services/listings/reservations';
import { takeDownListing } from '@/functions/src/services/listings/takeDownListing';
import { iteratePages } from '@/functions/src/store/read';
import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { ItemOffer } from '@/shared/listings/documents';
import { getListingPath } from '@/shared/listings/listing';
import type { Trip } from '@/shared/trips/documents';
import { isNearDestination } from '@/shared/trips/matching';
import { buildTripOffersQuery } from '@/shared/trips/queries';

async function readTripOffers(unit: UnitOfWork, trip: Trip): Promise<ItemOffer[]> {
  const offers: ItemOffer[] = [];
  for await (const page of iteratePages(
    unit.backend.firestore,
    buildTripOffersQuery(trip.travelerId, trip.id),
  )) {
    offers.push(...(await Promise.all(page.map(({ id }) => unit.require('offers', id)))));
  }
  return offers;
}

export async function takeDownTripOffers(unit: UnitOfWork, trip: Trip): Promise<void> {
  for (const { id } of await readTripOffers(unit, trip)) await takeDownListing(unit, 'offer', id);
}

/** Agreed deals continue, since a handover usually follows the arrival day. */
async function closeOffer(unit: UnitOfWork, offer: ItemOffer): Promise<void> {
  await cancelUnfundedDeals(unit, { offerId: offer.id }, 'tripCompleted');
  if (offer.state === 'soldout') return;

  setOfferStock(unit, offer.id, 0);
  await notifyMember(unit, offer.travelerId, {
    topic: 'deals',
    title: 'Your item is no longer for sale',
    body: `The trip for “${offer.title}” is over. You can post it again.`,
    link: `/${getListingPath(offer)}`,
  });
}

/** Marks the offers of a completed trip as `soldout` rather than `removed`, so that they can be posted again. */
export async function closeTripOffers(unit: UnitOfWork, trip: Trip): Promise<void> {
  for (const offer of await readTripOffers(unit, trip)) await closeOffer(unit, offer);
}

/** Unlinks the offers whose destination is no longer near the trip's. They stay published. */
export async function unlinkDistantOffers(unit: UnitOfWork, trip: Trip): Promise<void> {
  for (const { id, destLocation } of await readTripOffers(unit, trip)) {
    if (!isNearDestination(trip, destLocation)) unit.update('offers', id, { tripId: null });
  }
}
