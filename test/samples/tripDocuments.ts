import type { Deal } from '@/shared/deals/documents';
import { buildNewDeal, copyListingItem } from '@/shared/deals/newDeal';
import type { ItemRequest } from '@/shared/listings/documents';
import type { Trip } from '@/shared/trips/documents';
import { buildRouteKey } from '@/shared/trips/routeKeys';
import { buildTripFields } from '@/shared/trips/tripFields';
import { LISBON, TOKYO } from '@/test/scenarios/places';

/** A planned trip with 10 kg from Tokyo to Lisbon, arriving on 2 March 2027. */
export function buildTrip(overrides: Partial<Trip> = {}): Trip {
  return {
    ...buildTripFields({
      from: TOKYO,
      to: LISBON,
      departAt: '2027-03-01',
      arriveAt: '2027-03-02',
      capacityKg: 10,
      note: '',
    }),
    id: 'trip',
    travelerId: 'traveler',
    reservedGrams: 0,
    state: 'planned',
    isHidden: false,
    timerAt: null,
    createdAt: 0,
    ...overrides,
  };
}

/** An open request that matches `buildTrip()`: 1 kg at 100.00 EUR with a reward of 20.00. */
export function buildRequest(overrides: Partial<ItemRequest> = {}): ItemRequest {
  return {
    kind: 'request',
    id: 'request',
    buyerId: 'buyer',
    title: 'Ceremonial matcha set',
    description: '',
    category: 'food',
    photos: [],
    productUrl: null,
    keywords: [],
    itemPrice: 10_000,
    quantity: 1,
    reward: 2000,
    currency: 'EUR',
    unitWeightGrams: 1000,
    isWeightEstimated: false,
    originCountry: TOKYO.country,
    originKey: TOKYO.country,
    destCity: LISBON.city,
    destCountry: LISBON.country,
    destLocation: LISBON.location,
    routeKey: buildRouteKey(TOKYO.country, LISBON.location),
    deadline: '2027-03-20',
    deadlineEndsAt: Date.parse('2027-03-21'),
    timerAt: null,
    matchedDealId: null,
    state: 'open',
    isHidden: false,
    createdAt: 0,
    ...overrides,
  };
}

/** A deal on `buildTrip()` with the price and reward of `buildRequest()`. */
export function buildTripDeal(overrides: Partial<Deal>): Deal {
  const request = buildRequest();
  const fields = {
    ...copyListingItem(request, request.quantity),
    id: 'deal',
    buyerId: request.buyerId,
    travelerId: 'traveler',
    requestId: request.id,
    offerId: null,
    tripId: 'trip',
    lastProposedBy: 'traveler' as const,
    itemPrice: request.itemPrice,
    reward: request.reward,
    handoverPlace: 'Rossio station',
    handoverLocalTime: '2027-03-03T18:00',
    handoverAt: Date.parse('2027-03-03T18:00Z'),
  };
  return { ...buildNewDeal(fields, 0), ...overrides };
}
