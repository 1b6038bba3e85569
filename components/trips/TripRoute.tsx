import type { ReactElement } from 'react';

import { RouteLine } from '@/components/ui';
import { formatDay } from '@/shared/calendar/format';
import { getCountryName } from '@/shared/places/countries';
import type { Trip } from '@/shared/trips/documents';

/** The route line, with each city's country and day. */
export function TripRoute({ trip }: { trip: Trip }): ReactElement {
  return (
    <RouteLine
      from={trip.fromCity}
      fromDetail={`${getCountryName(trip.fromCountry)}\n${formatDay(trip.departAt)}`}
      to={trip.toCity}
      toDetail={`${getCountryName(trip.toCountry)}\n${formatDay(trip.arriveAt)}`}
    />
  );
}
