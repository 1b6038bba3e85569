import { addDays } from '@/shared/calendar/day';
import type { listingCommands } from '@/shared/listings/commands';
import type { tripCommands } from '@/shared/trips/commands';
import { isTripOpen } from '@/shared/trips/states';
import {
  defineTarget,
  type GeneratorTable,
  targetMember,
} from '@/test/functions/safety/model/generators/generator';
import { pickFutureDay, type World } from '@/test/functions/safety/model/world';
import { buildOfferInput, buildRequestInput } from '@/test/scenarios/listings';
import { createTripInput } from '@/test/scenarios/trips';

export const targetOpenRequest = defineTarget('requests', ({ state }) => state === 'open');
export const targetActiveOffer = defineTarget('offers', ({ state }) => state === 'active');
const targetOpenTrip = defineTarget('trips', isTripOpen);

/** JPY has no minor unit, and only PayPal carries it. */
const CURRENCIES = ['EUR', 'EUR', 'EUR', 'USD', 'JPY'] as const;

export function pickOwnTripId({ store, random }: World, memberId: string) {
  const trips = store.list('trips').filter((trip) => trip.travelerId === memberId && isTripOpen(trip));
  return random.pickItem(trips)?.id ?? null;
}

function generateRequest(world: World) {
  return buildRequestInput({
    currency: world.random.pickItem(CURRENCIES),
    quantity: world.random.pickInteger(1, 3),
    deadline: pickFutureDay(world, 40),
    description: 'Unopened, with its box.',
    productUrl: 'https://shop.example.com/matcha',
    unitWeightGrams: 500,
    photos: [],
  });
}

function generateOffer(world: World, travelerId: string) {
  return buildOfferInput({
    currency: world.random.pickItem(CURRENCIES),
    qtyAvailable: world.random.pickInteger(1, 4),
    tripId: pickOwnTripId(world, travelerId),
  });
}

function generateTrip(world: World) {
  const departAt = pickFutureDay(world, 10);
  return createTripInput({ departAt, arriveAt: addDays(departAt, 1) });
}

export const listingGenerators: GeneratorTable<typeof listingCommands & typeof tripCommands> = {
  publishRequest: targetMember(6, ({ id }, world) => [id, generateRequest(world)]),
  editRequest: targetOpenRequest(1, ({ id, buyerId }, world) => [
    buyerId,
    { ...generateRequest(world), requestId: id },
  ]),
  deleteRequest: targetOpenRequest(1, ({ id, buyerId }) => [buyerId, { requestId: id }]),
  publishOffer: targetMember(4, ({ id }, world) => [id, generateOffer(world, id)]),
  editOffer: targetActiveOffer(1, ({ id, travelerId }, world) => [
    travelerId,
    {
      ...generateOffer(world, travelerId),
      offerId: id,
      previousQtyAvailable: world.random.pickInteger(0, 4),
    },
  ]),
  deleteOffer: targetActiveOffer(1, ({ id, travelerId }) => [travelerId, { offerId: id }]),
  publishTrip: targetMember(3, ({ id }, world) => [id, generateTrip(world)]),
  editTrip: targetOpenTrip(1, ({ id, travelerId }, world) => [
    travelerId,
    { ...generateTrip(world), tripId: id },
  ]),
  cancelTrip: targetOpenTrip(2, ({ id, travelerId }) => [travelerId, { tripId: id }]),
  deleteTrip: targetOpenTrip(1, ({ id, travelerId }) => [travelerId, { tripId: id }]),
  inviteTraveler: targetOpenRequest(2, ({ id, buyerId }, { random, store }) => {
    const trip = random.pickItem(store.list('trips'));
    return trip && [buyerId, { requestId: id, tripId: trip.id }];
  }),
};
