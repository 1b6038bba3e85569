import { resolveDayEnd, resolveLocalTime } from '@/functions/src/services/timeZones';
import type { Place } from '@/shared/places/place';
import { throwFieldRefusal } from '@/shared/refusals';
import type { Trip } from '@/shared/trips/documents';

type Itinerary = Pick<Trip, 'departAt' | 'fromLocation' | 'arriveAt' | 'toLocation'>;

/** Returns the state that the itinerary implies at `now`, and the instant at which it next changes. */
export function computeSchedule(itinerary: Itinerary, now: number): Pick<Trip, 'state' | 'timerAt'> {
  const startsAt = resolveLocalTime(itinerary.departAt, itinerary.fromLocation.timeZone);
  const endsAt = resolveDayEnd(itinerary.arriveAt, itinerary.toLocation.timeZone);
  if (now < startsAt) return { state: 'planned', timerAt: startsAt };
  if (now < endsAt) return { state: 'active', timerAt: endsAt };
  return { state: 'completed', timerAt: null };
}

/** Refuses, beside `field`, when `day` has ended in `place`. */
export function assertDayNotPassed(
  field: 'departAt' | 'arriveAt',
  day: string,
  place: Place,
  now: number,
): void {
  if (resolveDayEnd(day, place.location.timeZone) <= now)
    throwFieldRefusal(field, 'tripDayPassed', place.city);
}
