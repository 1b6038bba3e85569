import type { ReactElement } from 'react';

import { EditTripScreen } from '@/components/trips/EditTripScreen';
import { TripView } from '@/components/trips/TripView';

export default function EditTripRoute(): ReactElement {
  return <TripView screenTitle="Edit trip" renderForTraveler={(trip) => <EditTripScreen trip={trip} />} />;
}
