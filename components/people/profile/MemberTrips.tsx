import type { ReactElement } from 'react';

import { ListStatus } from '@/components/trips/ListStatus';
import { TripCard } from '@/components/trips/TripCard';
import { Section, Text } from '@/components/ui';
import { useLiveList } from '@/hooks/data/useLiveList';
import { useListPreview } from '@/hooks/trips/useListPreview';
import { buildPublishedTripsQuery } from '@/shared/trips/queries';

export function MemberTrips({ memberId }: { memberId: string }): ReactElement {
  const trips = useListPreview(useLiveList(buildPublishedTripsQuery(memberId)));
  return (
    <Section title="Trips">
      {trips.items.map((trip) => (
        <TripCard key={trip.id} trip={trip} />
      ))}
      <ListStatus list={trips} empty={<Text tone="secondary">No trips planned right now.</Text>} />
    </Section>
  );
}
