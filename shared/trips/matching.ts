import { LIMITS } from '../limits';
import type { ItemRequest } from '../listings/documents';
import { computeDistanceKm } from '../places/distance';
import type { PlaceLocation } from '../places/place';
import type { Trip } from './documents';
import { isTripOpen } from './states';
import { getRemainingGrams } from './weight';

/** Returns the weight of all the request's units together. */
export function getRequestGrams({ unitWeightGrams, quantity }: ItemRequest): number {
  return unitWeightGrams * quantity;
}

export function isNearDestination(trip: Pick<Trip, 'toLocation'>, location: PlaceLocation): boolean {
  return computeDistanceKm(trip.toLocation, location) <= LIMITS.nearbyDistanceKm;
}

/** True when the trip starts in the listing's origin country and ends at or near its destination. */
function matchesRoute(
  trip: Pick<Trip, 'fromCountry' | 'toLocation'>,
  listing: Pick<ItemRequest, 'originCountry' | 'destLocation'>,
): boolean {
  return (
    (listing.originCountry === null || listing.originCountry === trip.fromCountry) &&
    isNearDestination(trip, listing.destLocation)
  );
}

/** True when the trip's traveler can carry the request now. Blocks between the two members are not checked. */
export function isTripMatch(trip: Trip, request: ItemRequest): boolean {
  const areBothAvailable =
    isTripOpen(trip) && !trip.isHidden && request.state === 'open' && !request.isHidden;
  return (
    areBothAvailable &&
    trip.travelerId !== request.buyerId &&
    matchesRoute(trip, request) &&
    trip.arriveAt <= request.deadline &&
    getRequestGrams(request) <= getRemainingGrams(trip)
  );
}
