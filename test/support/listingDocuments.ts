import { DAY_MS } from '@/shared/limits';
import type { ItemOffer, ItemRequest } from '@/shared/listings/documents';
import { buildListingFields } from '@/shared/listings/listingFields';
import { offerInputSchema, requestInputSchema } from '@/shared/listings/schemas';
import { buildRouteKey } from '@/shared/trips/routeKeys';
import { buildOfferInput, buildRequestInput } from '@/test/scenarios/listings';

// Stored listings built without commands, for pure tests and for writing more than the rate limit allows.

const requestInput = requestInputSchema.parse(buildRequestInput());
const offerInput = offerInputSchema.parse(buildOfferInput());

export function buildRequestDocument(overrides: Partial<ItemRequest> = {}): ItemRequest {
  const input = { ...requestInput, ...overrides };
  const { destination, ...inputFields } = input;
  const deadlineEndsAt = Date.parse(input.deadline) + DAY_MS;
  return {
    ...inputFields,
    ...buildListingFields(input),
    id: 'request1',
    kind: 'request',
    buyerId: 'buyer',
    routeKey: buildRouteKey(input.originCountry, destination.location),
    deadlineEndsAt,
    timerAt: deadlineEndsAt,
    matchedDealId: null,
    state: 'open',
    isHidden: false,
    createdAt: 0,
    ...overrides,
  };
}

export function buildOfferDocument(overrides: Partial<ItemOffer> = {}): ItemOffer {
  const input = { ...offerInput, ...overrides };
  const { destination, ...inputFields } = input;
  return {
    ...inputFields,
    ...buildListingFields(input),
    id: 'offer1',
    kind: 'offer',
    travelerId: 'traveler',
    state: 'active',
    isHidden: false,
    createdAt: 0,
    ...overrides,
  };
}
