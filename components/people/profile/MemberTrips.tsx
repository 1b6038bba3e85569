import type { ReactElement } from 'react';

import { TripCard } from '@/components/trips/TripCard';
import { ListStatus, Section, Text } from '@/components/ui';
import { useLiveList } from '@/hooks/data/useLiveList';
import { useListPreview } from '@/hooks/data/useListPreview';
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
