import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { Deal } from '@/shared/deals/documents';
import { LIMITS } from '@/shared/limits';
import type { ItemOffer, Listing } from '@/shared/listings/documents';
import { isListingAvailable } from '@/shared/listings/listing';
import { throwRefusal } from '@/shared/refusals';
import { isTripOpen } from '@/shared/trips/states';

type Reservation = Pick<Deal, 'id' | 'requestId' | 'offerId' | 'quantity'>;

/** Returns null when the listing was erased with its owner's account. */
export async function getDealListing(
  unit: UnitOfWork,
  { requestId, offerId }: Reservation,
): Promise<Listing | null> {
  if (requestId) return unit.get('requests', requestId);
  return offerId ? unit.get('offers', offerId) : null;
}

/** Sets the stock, clamped to its valid range, of an offer that `unit` has read. */
export function setOfferStock(unit: UnitOfWork, offerId: string, stock: number): void {
  const qtyAvailable = Math.min(Math.max(stock, 0), LIMITS.quantity);
  unit.update('offers', offerId, { qtyAvailable, state: qtyAvailable > 0 ? 'active' : 'soldout' });
}

/** Refuses, with the cause, unless a deal for `quantity` units can be opened or agreed on `listing`. */
export function assertListingAvailable(listing: Listing, quantity: number, now: number): void {
  if (listing.state === 'matched') throwRefusal('requestTaken');
  if (listing.state === 'soldout') throwRefusal('offerSoldOut');
  if (!isListingAvailable(listing, now)) throwRefusal('listingUnavailable');
  if (listing.kind === 'offer' && listing.qtyAvailable < quantity) {
    throwRefusal('offerStockTooLow', listing.qtyAvailable);
  }
}

/** Marks the request of an agreed deal as matched, or takes the deal's quantity from the offer's stock. */
export async function reserveListing(unit: UnitOfWork, deal: Reservation): Promise<void> {
  const listing = (await getDealListing(unit, deal)) ?? throwRefusal('listingUnavailable');
  assertListingAvailable(listing, deal.quantity, unit.now);
  if (listing.kind === 'offer') setOfferStock(unit, listing.id, listing.qtyAvailable - deal.quantity);
  else unit.update('requests', listing.id, { state: 'matched', matchedDealId: deal.id });
}

async function hasOfferEnded(unit: UnitOfWork, { state, tripId }: ItemOffer): Promise<boolean> {
  if (state === 'removed') return true;
  const trip = tripId ? await unit.get('trips', tripId) : null;
  return trip !== null && !isTripOpen(trip);
}

/** Undoes `reserveListing`, so call it only for a deal that was agreed. It never revives an ended listing. */
export async function restoreListing(unit: UnitOfWork, deal: Reservation): Promise<void> {
  const listing = await getDealListing(unit, deal);
  if (listing?.kind === 'offer' && !(await hasOfferEnded(unit, listing))) {
    setOfferStock(unit, listing.id, listing.qtyAvailable + deal.quantity);
  }
  if (listing?.kind !== 'request' || listing.matchedDealId !== deal.id) return;

  unit.update('requests', listing.id, { matchedDealId: null });
  if (listing.state !== 'matched') return;
  // After the deadline the timer is due at once, so that the sweep cancels the remaining negotiations.
  const state = unit.now < listing.deadlineEndsAt ? 'open' : 'closed';
  unit.update('requests', listing.id, { state, timerAt: listing.deadlineEndsAt });
}

/** Closes the request of a delivered deal. An offer keeps its remaining stock. */
export async function closeListing(unit: UnitOfWork, { requestId }: Reservation): Promise<void> {
  const request = requestId ? await unit.get('requests', requestId) : null;
  if (request?.state === 'matched') unit.update('requests', request.id, { state: 'closed', timerAt: null });
}
