import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TripRoute } from '@/components/trips/TripRoute';
import { TripStatusRow } from '@/components/trips/TripStatusRow';
import { Text } from '@/components/ui';
import type { Trip } from '@/shared/trips/documents';

export function TripSummary({ trip }: { trip: Trip }): ReactElement {
  return (
    <View className="gap-3">
      <TripRoute trip={trip} />
      <TripStatusRow trip={trip} />
      {trip.note ? <Text tone="secondary">{trip.note}</Text> : null}
    </View>
  );
}
