import type { ReactElement } from 'react';

import { EarningsCard } from '@/components/trips/bag/EarningsCard';
import { useBagPlan } from '@/hooks/trips/useBagPlan';
import { useMatchingRequests } from '@/hooks/trips/useMatches';
import type { Trip } from '@/shared/trips/documents';

/** What the matching requests that fit together would pay. With an unread page it is a lower bound. */
export function TripEarnings({ trip }: { trip: Trip }): ReactElement | null {
  const matches = useMatchingRequests(trip);
  const { plan } = useBagPlan(trip, matches.items);
  if (plan.requests.length === 0) return null;

  const label = trip.reservedGrams > 0 ? 'This trip can still earn' : 'This trip can earn';
  return <EarningsCard label={matches.hasMore ? `${label} at least` : label} plan={plan} />;
}
