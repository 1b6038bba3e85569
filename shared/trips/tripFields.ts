import type { TripInput } from './commands';
import type { Trip } from './documents';
import { buildTripRouteKeys } from './routeKeys';

type ServerField = 'id' | 'travelerId' | 'reservedGrams' | 'state' | 'isHidden' | 'timerAt' | 'createdAt';

/** Converts the editor's input to the stored fields. */
export function buildTripFields({ from, to, ...details }: TripInput): Omit<Trip, ServerField> {
  return {
    ...details,
    fromCity: from.city,
    fromCountry: from.country,
    fromLocation: from.location,
    toCity: to.city,
    toCountry: to.country,
    toLocation: to.location,
    routeKeys: buildTripRouteKeys(from.country, to.location),
  };
}

/** The inverse of `buildTripFields`. */
export function buildTripInput(trip: Trip): TripInput {
  return {
    from: { city: trip.fromCity, country: trip.fromCountry, location: trip.fromLocation },
    to: { city: trip.toCity, country: trip.toCountry, location: trip.toLocation },
    departAt: trip.departAt,
    arriveAt: trip.arriveAt,
    capacityKg: trip.capacityKg,
    note: trip.note,
  };
}
