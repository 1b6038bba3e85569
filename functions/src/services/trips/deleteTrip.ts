import { requireOwnTrip } from '@/functions/src/services/trips/ownTrip';
import { takeDownTripOffers } from '@/functions/src/services/trips/tripOffers';
import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { EmptyResult } from '@/shared/commands/definition';
import type { CommandInput } from '@/shared/commands/table';
import { buildTripDealsQuery } from '@/shared/deals/queries';
import { throwRefusal } from '@/shared/refusals';
import type { Trip } from '@/shared/trips/documents';

async function assertNoActiveDeal(unit: UnitOfWork, trip: Trip): Promise<void> {
  const activeDeals = await unit.query({ ...buildTripDealsQuery(trip.travelerId, trip.id), limit: 1 });
  if (activeDeals.length > 0) throwRefusal('tripHasActiveDeal');
}

export async function deleteTrip(
  unit: UnitOfWork,
  memberId: string,
  { tripId }: CommandInput<'deleteTrip'>,
): Promise<EmptyResult> {
  const trip = await requireOwnTrip(unit, tripId, memberId);
  await Promise.all([assertNoActiveDeal(unit, trip), takeDownTripOffers(unit, trip)]);
  unit.delete('trips', tripId);
  return {};
}
