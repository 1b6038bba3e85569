import { takeDownListing } from '@/functions/src/services/listings/takeDownListing';
import { iteratePages } from '@/functions/src/store/read';
import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { ItemOffer } from '@/shared/listings/documents';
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

/** Unlinks the offers whose destination is no longer near the trip's. They stay published. */
export async function unlinkDistantOffers(unit: UnitOfWork, trip: Trip): Promise<void> {
  for (const { id, destLocation } of await readTripOffers(unit, trip)) {
    if (!isNearDestination(trip, destLocation)) unit.update('offers', id, { tripId: null });
  }
}
