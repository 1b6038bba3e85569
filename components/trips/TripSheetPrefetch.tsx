import { useMemberId } from '@/contexts/MemberIdContext';
import { useLiveDocument } from '@/hooks/data/useLiveDocument';
import { useLiveList } from '@/hooks/data/useLiveList';
import { buildTripDealsQuery } from '@/shared/deals/queries';
import { buildEndedTripsQuery, buildTripSheetDealsQuery } from '@/shared/trips/queries';
import { isTripOpen } from '@/shared/trips/states';

/** Keeps the deals and the sheet of one of the member's trips in the offline cache, with the list of ended trips that leads to it. */
export function TripSheetPrefetch({ tripId }: { tripId: string }): null {
  const memberId = useMemberId();
  const { data: trip } = useLiveDocument('trips', tripId);
  useLiveList(buildTripDealsQuery(memberId, tripId));
  useLiveList(buildTripSheetDealsQuery(memberId, tripId));
  useLiveList(trip && !isTripOpen(trip) ? buildEndedTripsQuery(memberId, trip.state) : null);
  return null;
}
