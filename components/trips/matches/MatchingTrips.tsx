import type { ReactElement } from 'react';

import { TripMatchCard } from '@/components/trips/matches/TripMatchCard';
import { ListStatus, Section, Text } from '@/components/ui';
import { useListPreview } from '@/hooks/data/useListPreview';
import { useMatchingTrips } from '@/hooks/trips/useMatches';
import { formatDay } from '@/shared/calendar/format';
import type { ItemRequest } from '@/shared/listings/documents';

export function MatchingTrips({ request }: { request: ItemRequest }): ReactElement {
  const trips = useListPreview(useMatchingTrips(request));
  return (
    <Section title="Matching trips">
      {trips.items.map((trip) => (
        <TripMatchCard key={trip.id} trip={trip} request={request} />
      ))}
      <ListStatus
        list={trips}
        empty={
          <Text tone="secondary">
            No trip can bring this to {request.destCity} by {formatDay(request.deadline)} yet. New ones appear
            here as soon as they are published.
          </Text>
        }
      />
    </Section>
  );
}
