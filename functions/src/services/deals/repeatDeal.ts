import { openDeal } from '@/functions/src/services/deals/openDeal';
import { requirePartyDeal } from '@/functions/src/services/deals/partyDeal';
import { getDealListing } from '@/functions/src/services/listings/reservations';
import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { CommandInput, CommandResult } from '@/shared/commands/table';
import type { Deal } from '@/shared/deals/documents';
import { getOtherPartyId } from '@/shared/deals/roles';
import { getRepeatQuantity } from '@/shared/deals/termsDraft';
import type { Listing } from '@/shared/listings/documents';
import { throwRefusal } from '@/shared/refusals';
import { isTripOpen } from '@/shared/trips/states';

async function findOpenTripId(unit: UnitOfWork, deal: Deal, listing: Listing): Promise<string | null> {
  const { tripId } = listing.kind === 'offer' ? listing : deal;
  const trip = tripId ? await unit.get('trips', tripId) : null;
  return trip && isTripOpen(trip) ? trip.id : null;
}

/** Opens a new deal with the parties and the listing of a cancelled one. The listing's owner may send it too. */
export async function repeatDeal(
  unit: UnitOfWork,
  memberId: string,
  input: CommandInput<'repeatDeal'>,
): Promise<CommandResult<'repeatDeal'>> {
  const { deal, role } = await requirePartyDeal(unit, input.dealId, memberId);
  if (deal.state !== 'cancelled') throwRefusal('wrongDealState', deal.state);

  // The trip is only preloaded here, so that all reads share a round trip.
  const [listing, otherParty] = await Promise.all([
    getDealListing(unit, deal),
    unit.get('users', getOtherPartyId(deal, memberId)),
    deal.tripId && unit.get('trips', deal.tripId),
  ]);
  if (!listing) throwRefusal('listingUnavailable');
  if (!otherParty || otherParty.suspended) throwRefusal('memberUnavailable');

  const { buyerId, travelerId, requestId, offerId } = deal;
  const tripId = await findOpenTripId(unit, deal, listing);
  return openDeal(unit, {
    listing,
    quantity: getRepeatQuantity(deal, listing),
    origin: { buyerId, travelerId, requestId, offerId, tripId, lastProposedBy: role },
    input,
  });
}
