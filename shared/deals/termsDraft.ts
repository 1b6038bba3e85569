import { addDays, getUtcDay } from '../calendar/day';
import type { Listing } from '../listings/documents';
import { getUnitPrice } from '../listings/listing';
import type { Trip } from '../trips/documents';
import type { TermsInput } from './commands';
import type { Deal } from './documents';
import { getLatestTerms } from './terms';

const SUGGESTED_TIME = '18:00';

/** What the terms sheet edits. */
export interface TermsDraft extends TermsInput {
  quantity: number;
  tripId: string | null;
}

/**
 * Suggests the evening after the trip arrives, no later than a request's deadline and no earlier than tomorrow.
 * Without a trip or a deadline the day is left empty.
 */
export function suggestHandoverTime(deadline: string | null, arrivalDay: string | null, now: number): string {
  const [day] = [deadline, arrivalDay && addDays(arrivalDay, 1)]
    .filter((candidate) => candidate !== null)
    .sort();
  if (!day) return `T${SUGGESTED_TIME}`;
  const tomorrow = addDays(getUtcDay(now), 1);
  return `${day < tomorrow ? tomorrow : day}T${SUGGESTED_TIME}`;
}

/**
 * Returns the handover place in `destCity` that the traveler proposed last among `deals`.
 * A deal in which the buyer has proposed terms is skipped, because its place may be the buyer's private address.
 */
export function suggestHandoverPlace(deals: readonly Deal[], destCity: string): string | undefined {
  const [latestDeal] = deals
    .filter((deal) => deal.destCity === destCity)
    .filter(
      ({ timeline }) => !timeline.some(({ action, actor }) => action === 'propose' && actor === 'buyer'),
    )
    .sort((left, right) => right.createdAt - left.createdAt);
  return latestDeal?.handoverPlace;
}

export function buildListingDraft(listing: Listing, trip: Trip | null, now: number): TermsDraft {
  const request = listing.kind === 'request' ? listing : null;
  return {
    itemPrice: getUnitPrice(listing),
    reward: listing.reward,
    quantity: request?.quantity ?? 1,
    tripId: trip?.id ?? null,
    handoverPlace: '',
    handoverLocalTime: suggestHandoverTime(request?.deadline ?? null, trip?.arriveAt ?? null, now),
  };
}

export function buildCounterDraft(deal: Deal): TermsDraft {
  const { handoverAt, ...terms } = getLatestTerms(deal);
  return { ...terms, quantity: deal.quantity, tripId: deal.tripId };
}

/** Returns the quantity of a new deal on `listing` that repeats the cancelled `deal`. */
export function getRepeatQuantity(deal: Deal, listing: Listing): number {
  return listing.kind === 'offer' ? Math.min(deal.quantity, listing.qtyAvailable) : listing.quantity;
}

/** Repeats the terms of a cancelled deal, except those that the time or an edit of the listing has overtaken. */
export function buildRepeatDraft(deal: Deal, listing: Listing, trip: Trip | null, now: number): TermsDraft {
  const draft = buildListingDraft(listing, trip, now);
  const { itemPrice, reward } = deal.currency === listing.currency ? deal : draft;
  return {
    ...draft,
    itemPrice,
    reward,
    quantity: getRepeatQuantity(deal, listing),
    handoverPlace: deal.handoverPlace,
    handoverLocalTime: deal.handoverAt > now ? deal.handoverLocalTime : draft.handoverLocalTime,
  };
}
