import type { ReactElement } from 'react';

import { RequestMatchCard } from '@/components/trips/matches/RequestMatchCard';
import { ListStatus, Section, Text } from '@/components/ui';
import { useListPreview } from '@/hooks/data/useListPreview';
import { useMatchingRequests } from '@/hooks/trips/useMatches';
import { LIMITS } from '@/shared/limits';
import type { Trip } from '@/shared/trips/documents';
import { explainNoMatches } from '@/shared/trips/format';

export function MatchingRequests({ trip }: { trip: Trip }): ReactElement {
  const requests = useListPreview(useMatchingRequests(trip));
  return (
    <Section
      title="Matching requests"
      description={
        requests.items.length > 0
          ? `For ${trip.toCity}, or up to ${LIMITS.nearbyDistanceKm} km from it.`
          : undefined
      }
    >
      {requests.items.map((request) => (
        <RequestMatchCard key={request.id} request={request} trip={trip} />
      ))}
      <ListStatus list={requests} empty={<Text tone="secondary">{explainNoMatches(trip)}</Text>} />
    </Section>
  );
}
