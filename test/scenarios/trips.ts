import { addDays, getUtcDay } from '@/shared/calendar/day';
import type { TripInput } from '@/shared/trips/commands';
import { LISBON, TOKYO } from '@/test/scenarios/places';
import type { CommandClient } from '@/test/support/commandClient';

/** Defaults to 20 kg from Tokyo to Lisbon, departing 5 days and arriving 6 days after the system time. */
export function createTripInput(overrides: Partial<TripInput> = {}): TripInput {
  const today = getUtcDay(Date.now());
  return {
    from: TOKYO,
    to: LISBON,
    departAt: addDays(today, 5),
    arriveAt: addDays(today, 6),
    capacityKg: 20,
    note: '',
    ...overrides,
  };
}

export async function publishTrip(traveler: CommandClient, overrides?: Partial<TripInput>): Promise<string> {
  const { tripId } = await traveler.runCommand('publishTrip', createTripInput(overrides));
  return tripId;
}
