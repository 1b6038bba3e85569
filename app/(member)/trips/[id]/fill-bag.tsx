import type { ReactElement } from 'react';

import { FillBagScreen } from '@/components/trips/bag/FillBagScreen';
import { TripView } from '@/components/trips/TripView';

export default function FillBagRoute(): ReactElement {
  return <TripView screenTitle="Fill my bag" renderForTraveler={(trip) => <FillBagScreen trip={trip} />} />;
}
