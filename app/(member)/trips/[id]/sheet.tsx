import type { ReactElement } from 'react';

import { TripSheetScreen } from '@/components/trips/sheet/TripSheetScreen';
import { TripView } from '@/components/trips/TripView';

export default function TripSheetRoute(): ReactElement {
  return <TripView screenTitle="Trip sheet" renderForTraveler={(trip) => <TripSheetScreen trip={trip} />} />;
}
