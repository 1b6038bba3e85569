import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type StatusTone, Tag, Text } from '@/components/ui';
import type { Trip, TripState } from '@/shared/trips/documents';
import { isTripOpen, TRIP_STATE_LABELS } from '@/shared/trips/states';
import { formatWeight, getCapacityGrams, getRemainingGrams } from '@/shared/trips/weight';

const STATE_TONES: Record<TripState, StatusTone> = {
  planned: 'info',
  active: 'success',
  completed: 'neutral',
  cancelled: 'danger',
};

function formatRemainingSpace(trip: Trip): string {
  const remainingGrams = getRemainingGrams(trip);
  if (remainingGrams === 0) return 'Bag is full';
  if (trip.reservedGrams === 0) return `${formatWeight(remainingGrams)} free`;
  return `${formatWeight(remainingGrams)} free of ${formatWeight(getCapacityGrams(trip))}`;
}

/** The trip's state and, while it is open, the luggage space that is left. */
export function TripStatusRow({ trip }: { trip: Trip }): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      <Tag label={TRIP_STATE_LABELS[trip.state]} tone={STATE_TONES[trip.state]} />
      {isTripOpen(trip) && <Text variant="label">{formatRemainingSpace(trip)}</Text>}
    </View>
  );
}
