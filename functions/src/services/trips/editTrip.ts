import { isDeepStrictEqual } from 'node:util';

import { notifyTripBuyers } from '@/functions/src/services/trips/notifyTripBuyers';
import { requireOwnOpenTrip } from '@/functions/src/services/trips/ownTrip';
import { assertDayNotPassed, computeSchedule } from '@/functions/src/services/trips/schedule';
import { unlinkDistantOffers } from '@/functions/src/services/trips/tripOffers';
import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import { formatDay } from '@/shared/calendar/format';
import type { EmptyResult } from '@/shared/commands/definition';
import type { CommandInput } from '@/shared/commands/table';
import { buildTripDealsQuery } from '@/shared/deals/queries';
import { throwFieldRefusal } from '@/shared/refusals';
import type { Trip } from '@/shared/trips/documents';
import { buildTripFields, buildTripInput } from '@/shared/trips/tripFields';
import { getCapacityGrams } from '@/shared/trips/weight';

/** The input fields whose change is reported to the buyers. */
const ITINERARY_FIELDS = ['from', 'to', 'departAt', 'arriveAt'] as const;

function describeItinerary({ fromCity, departAt, toCity, arriveAt }: Trip): string {
  return `The trip now leaves ${fromCity} on ${formatDay(departAt)} and arrives in ${toCity} on ${formatDay(arriveAt)}.`;
}

export async function editTrip(
  unit: UnitOfWork,
  memberId: string,
  { tripId, ...input }: CommandInput<'editTrip'>,
): Promise<EmptyResult> {
  const previousTrip = await requireOwnOpenTrip(unit, tripId, memberId);
  // An active trip keeps a departure day that has passed.
  if (input.departAt !== previousTrip.departAt)
    assertDayNotPassed('departAt', input.departAt, input.from, unit.now);
  assertDayNotPassed('arriveAt', input.arriveAt, input.to, unit.now);
  // A traveler may have agreed to more than the capacity, which must not block a change of date.
  if (input.capacityKg < previousTrip.capacityKg && getCapacityGrams(input) < previousTrip.reservedGrams) {
    throwFieldRefusal('capacityKg', 'tripCapacityBelowReserved', previousTrip.reservedGrams);
  }

  const fields = buildTripFields(input);
  const trip = unit.update('trips', tripId, { ...fields, ...computeSchedule(fields, unit.now) });
  const previousInput = buildTripInput(previousTrip);
  const changedFields = ITINERARY_FIELDS.filter(
    (field) => !isDeepStrictEqual(input[field], previousInput[field]),
  );
  if (changedFields.includes('to')) await unlinkDistantOffers(unit, trip);
  if (changedFields.length > 0) {
    const notice = { title: 'Trip changed', body: describeItinerary(trip) };
    await notifyTripBuyers(unit, buildTripDealsQuery(memberId, tripId), notice);
  }
  return {};
}
