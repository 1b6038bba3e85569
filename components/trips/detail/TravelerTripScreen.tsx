import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { TripActions } from '@/components/trips/detail/TripActions';
import { TripDeals } from '@/components/trips/detail/TripDeals';
import { TripEarnings } from '@/components/trips/detail/TripEarnings';
import { TripOffers } from '@/components/trips/detail/TripOffers';
import { TripSummary } from '@/components/trips/detail/TripSummary';
import { MatchingRequests } from '@/components/trips/matches/MatchingRequests';
import { Button, IconButton, ListRow, RowGroup, Screen } from '@/components/ui';
import { useLiveList } from '@/hooks/data/useLiveList';
import { buildTripDealsQuery } from '@/shared/deals/queries';
import type { Trip } from '@/shared/trips/documents';
import { buildTripOffersQuery } from '@/shared/trips/queries';
import { isTripOpen } from '@/shared/trips/states';

/** A trip as its own traveler sees it. */
export function TravelerTripScreen({ trip }: { trip: Trip }): ReactElement {
  const deals = useLiveList(buildTripDealsQuery(trip.travelerId, trip.id));
  const offers = useLiveList(buildTripOffersQuery(trip.travelerId, trip.id));
  const isOpen = isTripOpen(trip);
  const route = `/trips/${trip.id}`;

  return (
    <Screen
      title="Your trip"
      actions={
        isOpen && (
          <IconButton icon="create-outline" label="Edit trip" onPress={() => router.push(`${route}/edit`)} />
        )
      }
      footer={
        isOpen && (
          <Button
            label="Fill my bag"
            icon="bag-handle-outline"
            onPress={() => router.push(`${route}/fill-bag`)}
          />
        )
      }
    >
      <TripSummary trip={trip} />
      <TripEarnings trip={trip} />
      <RowGroup>
        <ListRow
          title="Trip sheet"
          subtitle="What to buy and who to meet"
          icon="reader-outline"
          onPress={() => router.push(`${route}/sheet`)}
        />
        {isOpen && (
          <ListRow
            title="Offer an item"
            subtitle={`Something you can bring from ${trip.fromCity}`}
            icon="pricetag-outline"
            onPress={() => router.push(`/offers/new?tripId=${trip.id}`)}
          />
        )}
      </RowGroup>
      <TripDeals deals={deals} />
      {isOpen && <MatchingRequests trip={trip} />}
      <TripOffers offers={offers} />
      <TripActions trip={trip} activeDeals={deals.items} hasOffers={offers.items.length > 0} />
    </Screen>
  );
}
