import { useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { DocumentView } from '@/components/ui';
import { useMemberId } from '@/contexts/MemberIdContext';
import { useLiveDocument } from '@/hooks/data/useLiveDocument';
import { useBlockedMemberIds } from '@/hooks/people/useBlockedMemberIds';
import type { Trip } from '@/shared/trips/documents';

interface TripViewProps {
  screenTitle: string;
  renderForTraveler: (trip: Trip) => ReactNode;
  /** Without it, other members get the not-found state. */
  renderForVisitor?: (trip: Trip) => ReactNode;
}

/** Loads the trip named by the route's `id` parameter. */
export function TripView({ screenTitle, renderForTraveler, renderForVisitor }: TripViewProps): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const memberId = useMemberId();
  const { data: trip, ...status } = useLiveDocument('trips', id);
  const blockedMemberIds = useBlockedMemberIds();
  const isTraveler = trip?.travelerId === memberId;
  const isHidden = trip === null || trip.isHidden || blockedMemberIds.has(trip.travelerId);
  const isVisible = isTraveler || (renderForVisitor !== undefined && !isHidden);

  return (
    <DocumentView
      document={{ ...status, data: isVisible ? trip : null }}
      screenTitle={screenTitle}
      notFound={{ title: 'Trip not found', message: 'It was deleted, or it is not available to you.' }}
    >
      {(visibleTrip) => (isTraveler ? renderForTraveler(visibleTrip) : renderForVisitor?.(visibleTrip))}
    </DocumentView>
  );
}
