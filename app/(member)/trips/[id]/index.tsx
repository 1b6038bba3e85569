import type { ReactElement } from 'react';

import { TravelerTripScreen } from '@/components/trips/detail/TravelerTripScreen';
import { VisitorTripScreen } from '@/components/trips/detail/VisitorTripScreen';
import { TripView } from '@/components/trips/TripView';

export default function TripDetailRoute(): ReactElement {
  return (
    <TripView
      screenTitle="Trip"
      renderForTraveler={(trip) => <TravelerTripScreen trip={trip} />}
      renderForVisitor={(trip) => <VisitorTripScreen trip={trip} />}
    />
  );
}
