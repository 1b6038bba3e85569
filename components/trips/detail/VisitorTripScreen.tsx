import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { MemberRow } from '@/components/people/MemberRow';
import { TripOffers } from '@/components/trips/detail/TripOffers';
import { TripSummary } from '@/components/trips/detail/TripSummary';
import { Button, ListRow, RowGroup, Screen } from '@/components/ui';
import { useLiveList } from '@/hooks/data/useLiveList';
import type { Trip } from '@/shared/trips/documents';
import { buildPublishedTripOffersQuery } from '@/shared/trips/queries';
import { isTripOpen } from '@/shared/trips/states';

/** A trip as other members see it. */
export function VisitorTripScreen({ trip }: { trip: Trip }): ReactElement {
  const offers = useLiveList(buildPublishedTripOffersQuery(trip.id));
  return (
    <Screen
      title="Trip"
      footer={
        <Button
          label="Message"
          icon="chatbubble-outline"
          onPress={() => router.push(`/chats/${trip.travelerId}`)}
        />
      }
    >
      <TripSummary trip={trip} />
      <RowGroup>
        <MemberRow memberId={trip.travelerId} caption="Traveler" />
        {isTripOpen(trip) && (
          <ListRow
            title={`Need something from ${trip.fromCity}?`}
            subtitle="Post a request, then invite this traveler"
            icon="gift-outline"
            onPress={() => router.push('/requests/new')}
          />
        )}
      </RowGroup>
      <TripOffers offers={offers} />
    </Screen>
  );
}
