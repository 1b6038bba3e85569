import { addProposal } from '@/functions/src/services/deals/negotiation';
import { resolveTerms } from '@/functions/src/services/deals/resolveTerms';
import { assertListingAvailable } from '@/functions/src/services/listings/reservations';
import { assertNotBlocked, hasBlockBetween } from '@/functions/src/services/people/blockGuard';
import { attachPhotos } from '@/functions/src/services/photos/attachments';
import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { CommandInput, CommandResult } from '@/shared/commands/table';
import type { Deal } from '@/shared/deals/documents';
import { buildNewDeal, copyListingItem, type DealOrigin } from '@/shared/deals/newDeal';
import { buildOwnOfferDealQuery, buildOwnRequestDealQuery } from '@/shared/deals/queries';
import type { Listing } from '@/shared/listings/documents';
import { getListingOwnerId } from '@/shared/listings/listing';
import { throwFieldRefusal, throwRefusal } from '@/shared/refusals';
import { isTripOpen } from '@/shared/trips/states';

interface DealOpening {
  listing: Listing;
  quantity: number;
  origin: DealOrigin;
  input: CommandInput<'makeOffer' | 'buyItem' | 'repeatDeal'>;
}

async function findActiveDeal(
  unit: UnitOfWork,
  listing: Listing,
  { buyerId, travelerId }: DealOrigin,
): Promise<Deal | undefined> {
  const query =
    listing.kind === 'request'
      ? buildOwnRequestDealQuery(travelerId, listing.id)
      : buildOwnOfferDealQuery(buyerId, listing.id);
  const [photoId] = listing.photos;
  // What a new deal reads is only preloaded here, so that it does not wait for the query.
  const [[activeDeal]] = await Promise.all([
    unit.query(query),
    hasBlockBetween(unit, buyerId, travelerId),
    photoId && unit.get('photos', photoId),
  ]);
  return activeDeal;
}

/** Returns the parties' active deal on the listing, unchanged, if they have one. */
export async function openDeal(
  unit: UnitOfWork,
  { listing, quantity, origin, input }: DealOpening,
): Promise<CommandResult<'makeOffer' | 'buyItem' | 'repeatDeal'>> {
  if (origin.buyerId === origin.travelerId) throwRefusal('dealWithSelf');
  const activeDeal = await findActiveDeal(unit, listing, origin);
  if (activeDeal) return { dealId: activeDeal.id, proposalId: null };
  assertListingAvailable(listing, quantity, unit.now);

  const item = copyListingItem(listing, quantity);
  const expectedItem = input.expectedItem ?? item;
  if (expectedItem.currency !== item.currency || expectedItem.quantity !== quantity) {
    throwRefusal('dealListingChanged');
  }

  const terms = resolveTerms(unit, item, input);
  const deal = buildNewDeal({ id: unit.createId(), ...origin, ...item, ...terms }, unit.now);
  unit.set('deals', deal);
  const [proposalId] = await Promise.all([
    addProposal(unit, deal, origin.lastProposedBy, terms),
    assertNotBlocked(unit, deal.buyerId, deal.travelerId),
    attachPhotos(unit, deal.photoId ? [deal.photoId] : [], {
      ownerId: getListingOwnerId(listing),
      documentPath: `deals/${deal.id}`,
      audience: 'public',
    }),
  ]);
  return { dealId: deal.id, proposalId };
}

export async function makeOffer(
  unit: UnitOfWork,
  travelerId: string,
  input: CommandInput<'makeOffer'>,
): Promise<CommandResult<'makeOffer'>> {
  const { requestId, tripId } = input;
  const request = await unit.require('requests', requestId);
  const trip = tripId ? await unit.require('trips', tripId) : null;
  if (trip && trip.travelerId !== travelerId) throwRefusal('notFound');
  if (trip && !isTripOpen(trip)) throwFieldRefusal('tripId', 'dealTripUnavailable');

  return openDeal(unit, {
    listing: request,
    quantity: request.quantity,
    origin: {
      buyerId: request.buyerId,
      travelerId,
      requestId,
      offerId: null,
      tripId,
      lastProposedBy: 'traveler',
    },
    input,
  });
}

export async function buyItem(
  unit: UnitOfWork,
  buyerId: string,
  input: CommandInput<'buyItem'>,
): Promise<CommandResult<'buyItem'>> {
  const { offerId, quantity } = input;
  const offer = await unit.require('offers', offerId);
  const { travelerId, tripId } = offer;
  return openDeal(unit, {
    listing: offer,
    quantity,
    origin: { buyerId, travelerId, requestId: null, offerId, tripId, lastProposedBy: 'buyer' },
    input,
  });
}
