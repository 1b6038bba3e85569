import type { ReactElement } from 'react';

import { Notice } from '@/components/ui';
import { useLiveDocument } from '@/hooks/data/useLiveDocument';
import { formatWeight, getRemainingGrams } from '@/shared/trips/weight';

interface TripCapacityNoticeProps {
  tripId: string | null;
  weightGrams: number;
}

/** Warns when `weightGrams` exceeds the trip's free capacity. Weights are often estimates, so nothing is refused. */
export function TripCapacityNotice({ tripId, weightGrams }: TripCapacityNoticeProps): ReactElement | null {
  const { data: trip } = useLiveDocument('trips', tripId);
  if (!trip || weightGrams <= getRemainingGrams(trip)) return null;
  const message = `This weighs about ${formatWeight(weightGrams)}, and your trip has ${formatWeight(getRemainingGrams(trip))} free.`;
  return <Notice tone="warning" title="It may not fit" message={message} />;
}
