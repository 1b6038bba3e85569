import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BudgetFields } from '@/components/trips/bag/BudgetFields';
import { EarningsCard } from '@/components/trips/bag/EarningsCard';
import { RequestMatchCard } from '@/components/trips/matches/RequestMatchCard';
import { EmptyState, navigateBack, Notice, PagedList, Screen, Section, Text } from '@/components/ui';
import { useBagPlan } from '@/hooks/trips/useBagPlan';
import { useMatchingRequests } from '@/hooks/trips/useMatches';
import type { ItemRequest } from '@/shared/listings/documents';
import type { BagPlan } from '@/shared/trips/bagPlan';
import type { Trip } from '@/shared/trips/documents';
import { explainNoMatches, formatTripRoute } from '@/shared/trips/format';
import { formatWeight, getRemainingGrams } from '@/shared/trips/weight';

const SEARCH_LIMITS = { targetMatchCount: 500, maxCandidateCount: 500 };

function describePlan({ isWeightEstimated }: BagPlan): string {
  const estimateNote =
    ' A weight marked “about” is our estimate for the category, so check it with the buyer.';
  return `They all fit together.${isWeightEstimated ? estimateNote : ''}`;
}

export function FillBagScreen({ trip }: { trip: Trip }): ReactElement {
  const matches = useMatchingRequests(trip, SEARCH_LIMITS);
  const planner = useBagPlan(trip, matches.items);
  const { plan } = planner;
  const plannedRequests = new Set(plan.requests);
  const otherRequests = matches.items.filter((request) => !plannedRequests.has(request));
  const planLabel =
    plan.isOptimal && matches.isSynced && !matches.hasMore
      ? 'Your best bag earns'
      : 'The best bag so far earns';

  function renderRequest(request: ItemRequest): ReactElement {
    return (
      <View className="gap-3">
        {request === plan.requests[0] && <Section title="Take these" description={describePlan(plan)} />}
        {request === otherRequests[0] && (
          <Section
            title="Also on your route"
            description="There is no space or cash left for these."
            className="mt-3"
          />
        )}
        <RequestMatchCard request={request} trip={trip} />
      </View>
    );
  }

  const header = (
    <View className="gap-4 px-4 pb-2 pt-2">
      <Text tone="secondary">
        Make the most of your {formatWeight(getRemainingGrams(trip))} from {formatTripRoute(trip)}.
      </Text>
      <BudgetFields planner={planner} />
      {plan.requests.length > 0 ? (
        <EarningsCard label={planLabel} plan={plan} />
      ) : (
        <Notice message="No request fits this cash. Raise the amount, or leave it empty for no limit." />
      )}
    </View>
  );

  return (
    <Screen title="Fill my bag" body="fixed">
      <PagedList
        // With few matches the end of the list stays in view, so automatic loading would read every candidate.
        list={{ ...matches, items: [...plan.requests, ...otherRequests], isAutoLoadPaused: true }}
        getKey={({ id }) => id}
        renderItem={renderRequest}
        header={matches.items.length > 0 ? header : undefined}
        empty={
          <EmptyState
            icon="bag-handle-outline"
            title="Nothing to add"
            message={explainNoMatches(trip)}
            action={{ label: 'Back to the trip', onPress: navigateBack }}
          />
        }
      />
    </Screen>
  );
}
