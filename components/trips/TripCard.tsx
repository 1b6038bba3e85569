import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { TripRoute } from '@/components/trips/TripRoute';
import { TripStatusRow } from '@/components/trips/TripStatusRow';
import { Card } from '@/components/ui';
import type { Trip } from '@/shared/trips/documents';

export function TripCard({ trip }: { trip: Trip }): ReactElement {
  return (
    <Card onPress={() => router.push(`/trips/${trip.id}`)}>
      <TripRoute trip={trip} />
      <TripStatusRow trip={trip} />
    </Card>
  );
}
