import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import { throwRefusal } from '@/shared/refusals';
import type { Trip } from '@/shared/trips/documents';
import { isTripOpen } from '@/shared/trips/states';

/** Refuses with `notFound` unless the trip belongs to `memberId`. */
export async function requireOwnTrip(unit: UnitOfWork, tripId: string, memberId: string): Promise<Trip> {
  const trip = await unit.require('trips', tripId);
  return trip.travelerId === memberId ? trip : throwRefusal('notFound');
}

export async function requireOwnOpenTrip(unit: UnitOfWork, tripId: string, memberId: string): Promise<Trip> {
  const trip = await requireOwnTrip(unit, tripId, memberId);
  return isTripOpen(trip) ? trip : throwRefusal('tripAlreadyEnded');
}
