import type { ReactElement } from 'react';

import { MatchingRequests } from '@/components/trips/matches/MatchingRequests';
import { MatchingTrips } from '@/components/trips/matches/MatchingTrips';
import { TripCard } from '@/components/trips/TripCard';
import { Section } from '@/components/ui';
import { useLiveDocument } from '@/hooks/data/useLiveDocument';
import type { Listing } from '@/shared/listings/documents';
import { isTripOpen } from '@/shared/trips/states';

/** The trips that match an open request, or an offered item's trip with the requests that match it. */
export function ListingMatches({ listing }: { listing: Listing }): ReactElement | null {
  const { data: trip } = useLiveDocument('trips', listing.kind === 'offer' ? listing.tripId : null);
  if (listing.kind === 'request')
    return listing.state === 'open' ? <MatchingTrips request={listing} /> : null;
  if (!trip) return null;
  return (
    <>
      <Section title="The trip">
        <TripCard trip={trip} />
      </Section>
      {isTripOpen(trip) && <MatchingRequests trip={trip} />}
    </>
  );
}
