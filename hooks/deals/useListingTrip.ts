import { useMemberId } from '@/contexts/MemberIdContext';
import { useLiveDocument } from '@/hooks/data/useLiveDocument';
import { useLiveList } from '@/hooks/data/useLiveList';
import type { Listing } from '@/shared/listings/documents';
import type { Trip } from '@/shared/trips/documents';
import { isTripMatch } from '@/shared/trips/matching';
import { buildOpenTripsQuery } from '@/shared/trips/queries';

/**
 * Returns the trip that would carry `listing`: an offered item's own trip or, for a request,
 * the member's trip with `preferredTripId` or else their first trip that matches.
 */
export function useListingTrip(
  listing: Listing,
  preferredTripId?: string | null,
): { trip: Trip | null; isLoading: boolean } {
  const memberId = useMemberId();
  const offerTrip = useLiveDocument('trips', listing.kind === 'offer' ? listing.tripId : null);
  const { items: ownTrips, isLoading } = useLiveList(
    listing.kind === 'request' ? buildOpenTripsQuery(memberId) : null,
  );
  if (listing.kind === 'offer') return { trip: offerTrip.data, isLoading: offerTrip.isLoading };

  const trip =
    ownTrips.find(({ id }) => id === preferredTripId) ??
    ownTrips.find((ownTrip) => isTripMatch(ownTrip, listing));
  return { trip: trip ?? null, isLoading };
}
