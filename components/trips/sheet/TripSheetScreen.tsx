import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CustomsSection } from '@/components/trips/sheet/CustomsSection';
import { GoodsSections } from '@/components/trips/sheet/GoodsSections';
import { MarkAllInTransitButton } from '@/components/trips/sheet/MarkAllInTransitButton';
import { MeetingsSection } from '@/components/trips/sheet/MeetingsSection';
import { MoneySection } from '@/components/trips/sheet/MoneySection';
import { TripRoute } from '@/components/trips/TripRoute';
import { EmptyState, FigureTile, ListStatus, navigateBack, Notice, Screen } from '@/components/ui';
import { useLiveList } from '@/hooks/data/useLiveList';
import type { Trip } from '@/shared/trips/documents';
import { buildTripSheetDealsQuery } from '@/shared/trips/queries';
import { buildTripSheet } from '@/shared/trips/tripSheet';
import { formatWeight, getCapacityGrams } from '@/shared/trips/weight';

export function TripSheetScreen({ trip }: { trip: Trip }): ReactElement {
  const deals = useLiveList(buildTripSheetDealsQuery(trip.travelerId, trip.id));
  const { dealsByStatus, meetings, totals, weightGrams } = buildTripSheet(deals.items);
  const dealsAwaitingTransit = dealsByStatus.purchased.filter(({ state }) => state === 'purchased');
  const hasGoodsToBuy = dealsByStatus.safeToBuy.length > 0;
  const meetingsSection = meetings.length > 0 && <MeetingsSection deals={meetings} />;

  return (
    <Screen
      title="Trip sheet"
      footer={dealsAwaitingTransit.length > 0 && <MarkAllInTransitButton deals={dealsAwaitingTransit} />}
    >
      <TripRoute trip={trip} />
      {trip.state === 'cancelled' && (
        <Notice tone="warning" message="This trip is cancelled. Buy only what you can still deliver." />
      )}
      <ListStatus
        list={deals}
        empty={
          <EmptyState
            icon="reader-outline"
            title="Nothing to carry yet"
            message="Once you agree a deal on this trip, this sheet lists what to buy and who to meet. It works without a connection."
            action={{ label: 'Back to the trip', onPress: navigateBack }}
          />
        }
      />
      {deals.items.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          <FigureTile
            label="To buy"
            value={String(dealsByStatus.safeToBuy.length)}
            isEmphasized={hasGoodsToBuy}
          />
          <FigureTile label="Handovers" value={String(meetings.length)} isEmphasized={!hasGoodsToBuy} />
          <FigureTile
            label="Weight"
            value={formatWeight(weightGrams)}
            caption={`Estimated, of ${formatWeight(getCapacityGrams(trip))}`}
          />
        </View>
      )}
      {!hasGoodsToBuy && meetingsSection}
      <GoodsSections dealsByStatus={dealsByStatus} />
      {hasGoodsToBuy && meetingsSection}
      {totals.length > 0 && <MoneySection totals={totals} />}
      {totals.length > 0 && <CustomsSection totals={totals} />}
    </Screen>
  );
}
