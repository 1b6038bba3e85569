import { syncListingPhotos } from '@/functions/src/services/listings/listingPhotos';
import { setOfferStock } from '@/functions/src/services/listings/reservations';
import { takeDownListing } from '@/functions/src/services/listings/takeDownListing';
import { resolveDayEnd } from '@/functions/src/services/timeZones';
import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import { getUtcDay } from '@/shared/calendar/day';
import type { EmptyResult } from '@/shared/commands/definition';
import type { CommandInput, CommandResult } from '@/shared/commands/table';
import type { ItemOffer } from '@/shared/listings/documents';
import { buildListingFields } from '@/shared/listings/listingFields';
import type { OfferInput } from '@/shared/listings/schemas';
import { throwFieldRefusal, throwRefusal } from '@/shared/refusals';
import { isNearDestination } from '@/shared/trips/matching';
import { isTripOpen } from '@/shared/trips/states';

async function assertValidRoute(unit: UnitOfWork, memberId: string, input: OfferInput): Promise<void> {
  const { location } = input.destination;
  // Refuses an unknown time zone now, because no deal could derive a handover time from it.
  resolveDayEnd(getUtcDay(unit.now), location.timeZone);
  if (!input.tripId) return;

  const trip = await unit.get('trips', input.tripId);
  if (trip?.travelerId !== memberId) throwFieldRefusal('tripId', 'notFound');
  if (!isTripOpen(trip)) throwFieldRefusal('tripId', 'offerTripEnded');
  if (!isNearDestination(trip, location)) {
    throwFieldRefusal('destination', 'offerTripMismatch', trip.toCity);
  }
}

async function requireOwnOffer(unit: UnitOfWork, memberId: string, id: string): Promise<ItemOffer> {
  const offer = await unit.require('offers', id);
  if (offer.travelerId !== memberId || offer.state === 'removed') throwRefusal('notFound');
  return offer;
}

export async function publishOffer(
  unit: UnitOfWork,
  memberId: string,
  input: OfferInput,
): Promise<CommandResult<'publishOffer'>> {
  await assertValidRoute(unit, memberId, input);
  const { price, qtyAvailable, originCountry, tripId } = input;
  const offer: ItemOffer = {
    ...buildListingFields(input),
    price,
    qtyAvailable,
    originCountry,
    tripId,
    id: unit.createId(),
    kind: 'offer',
    travelerId: memberId,
    state: 'active',
    isHidden: false,
    createdAt: unit.now,
  };
  unit.set('offers', offer);
  await syncListingPhotos(unit, offer, []);
  return { offerId: offer.id };
}

export async function editOffer(
  unit: UnitOfWork,
  memberId: string,
  input: CommandInput<'editOffer'>,
): Promise<EmptyResult> {
  const { id, photos, qtyAvailable } = await requireOwnOffer(unit, memberId, input.offerId);
  await assertValidRoute(unit, memberId, input);
  const { price, originCountry, tripId } = input;
  const offer = unit.update('offers', id, { ...buildListingFields(input), price, originCountry, tripId });
  setOfferStock(unit, id, qtyAvailable + input.qtyAvailable - input.previousQtyAvailable);
  await syncListingPhotos(unit, offer, photos);
  return {};
}

export async function deleteOffer(
  unit: UnitOfWork,
  memberId: string,
  { offerId }: CommandInput<'deleteOffer'>,
): Promise<EmptyResult> {
  await requireOwnOffer(unit, memberId, offerId);
  await takeDownListing(unit, 'offer', offerId);
  return {};
}
