import { router } from 'expo-router';
import { type ComponentProps, type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { DraftList } from '@/components/drafts/DraftList';
import { TripCard } from '@/components/trips/TripCard';
import { EmptyState, PagedList, SegmentedControl } from '@/components/ui';
import { useMemberId } from '@/contexts/MemberIdContext';
import { useLiveList } from '@/hooks/data/useLiveList';
import { useMemberDrafts } from '@/hooks/drafts/useMemberDrafts';
import { buildEndedTripsQuery, buildOpenTripsQuery } from '@/shared/trips/queries';

const SEGMENTS = [
  { value: 'open', label: 'Upcoming' },
  { value: 'completed', label: 'Past' },
  { value: 'cancelled', label: 'Cancelled' },
] as const;

type Segment = (typeof SEGMENTS)[number]['value'];

const EMPTY_STATES: Record<Segment, ComponentProps<typeof EmptyState>> = {
  open: {
    icon: 'airplane-outline',
    title: 'Going somewhere?',
    message: 'Add your trip to see who needs something on your route, and what you can earn.',
    action: { label: 'Add a trip', onPress: () => router.push('/trips/new') },
  },
  completed: {
    icon: 'flag-outline',
    title: 'No completed trips yet',
    message: 'A trip moves here when its arrival day ends.',
  },
  cancelled: {
    icon: 'close-circle-outline',
    title: 'No cancelled trips',
    message: 'A trip that you cancel stays here until you delete it.',
  },
};

/** The member's trips by state, under their drafts. */
export function MyTripList(): ReactElement {
  const memberId = useMemberId();
  const [segment, setSegment] = useState<Segment>('open');
  const trips = useLiveList(
    segment === 'open' ? buildOpenTripsQuery(memberId) : buildEndedTripsQuery(memberId, segment),
  );
  const hasDrafts = useMemberDrafts('publishTrip').drafts.length > 0;

  return (
    <PagedList
      list={trips}
      getKey={({ id }) => id}
      renderItem={(trip) => <TripCard trip={trip} />}
      header={
        <>
          <SegmentedControl
            label="Trips by state"
            segments={SEGMENTS}
            value={segment}
            onChange={setSegment}
            className="mx-4 mb-3 mt-2"
          />
          <DraftList commandName="publishTrip" />
        </>
      }
      empty={segment === 'open' && hasDrafts ? <View /> : <EmptyState {...EMPTY_STATES[segment]} />}
    />
  );
}
