import { addDays, getUtcDay } from '@/shared/calendar/day';
import type { CommandPayload } from '@/shared/commands/table';
import { LISBON } from '@/test/scenarios/places';
import type { CommandClient } from '@/test/support/commandClient';

type RequestPayload = CommandPayload<'publishRequest'>;
type OfferPayload = CommandPayload<'publishOffer'>;

/** One unit at 100.00 EUR with a reward of 20.00, from Japan to Lisbon within 90 days. */
export function buildRequestInput(overrides: Partial<RequestPayload> = {}): RequestPayload {
  return {
    title: 'Ceremonial matcha set',
    category: 'food',
    itemPrice: 10_000,
    quantity: 1,
    reward: 2000,
    currency: 'EUR',
    originCountry: 'JP',
    destination: LISBON,
    deadline: addDays(getUtcDay(Date.now()), 90),
    ...overrides,
  };
}

/** Three units at 40.00 EUR with a reward of 10.00, from Japan to Lisbon. */
export function buildOfferInput(overrides: Partial<OfferPayload> = {}): OfferPayload {
  return {
    title: 'Cast iron teapot',
    category: 'home',
    price: 4000,
    qtyAvailable: 3,
    reward: 1000,
    currency: 'EUR',
    originCountry: 'JP',
    destination: LISBON,
    ...overrides,
  };
}

export async function publishRequest(buyer: CommandClient, overrides?: Partial<RequestPayload>) {
  return (await buyer.runCommand('publishRequest', buildRequestInput(overrides))).requestId;
}

export async function publishOffer(traveler: CommandClient, overrides?: Partial<OfferPayload>) {
  return (await traveler.runCommand('publishOffer', buildOfferInput(overrides))).offerId;
}
