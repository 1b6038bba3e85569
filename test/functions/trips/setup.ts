import type { TripInput } from '@/shared/trips/commands';
import type { TestBackend } from '@/test/functions/support/testBackend';
import { playDeal } from '@/test/scenarios/deals';
import { createTripInput, publishTrip } from '@/test/scenarios/trips';

export const DEAL_WEIGHT_GRAMS = 3000;

export function setServerTime(server: TestBackend, isoInstant: string) {
  server.advanceTime(Date.parse(isoInstant) - server.getTime());
}

/** Creates a buyer, a traveler and the traveler's trip. */
export async function setUpTrip(server: TestBackend, overrides?: Partial<TripInput>) {
  const [buyer, traveler] = await Promise.all([server.createMember(), server.createMember()]);
  const input = createTripInput(overrides);
  const tripId = await publishTrip(traveler, input);
  return {
    buyer,
    traveler,
    tripId,
    readTrip: () => server.readDocument('trips', tripId),
    editTrip: (changes: Partial<TripInput>) =>
      traveler.runCommand('editTrip', { ...input, ...changes, tripId }),
    addDeal: (state: Parameters<typeof playDeal>[2]) =>
      playDeal(buyer, traveler, state, {
        terms: { tripId },
        request: { unitWeightGrams: DEAL_WEIGHT_GRAMS },
      }),
  };
}

export function findNotifications(server: TestBackend, title: string) {
  return server.notifications.filter(({ event }) => event.title.includes(title));
}
