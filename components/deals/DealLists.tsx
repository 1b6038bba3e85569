import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { DealCard } from '@/components/deals/DealCard';
import { EmptyState, PagedList } from '@/components/ui';
import { useMemberId } from '@/contexts/MemberIdContext';
import { type LiveList, useLiveList } from '@/hooks/data/useLiveList';
import { useActiveDeals } from '@/hooks/deals/useActiveDeals';
import type { Deal } from '@/shared/deals/documents';
import { buildPastDealsQuery } from '@/shared/deals/queries';

function DealList({
  list,
  emptyTitle,
  emptyMessage,
}: {
  list: LiveList<Deal>;
  emptyTitle: string;
  emptyMessage: string;
}): ReactElement {
  return (
    <PagedList
      list={list}
      getKey={(deal) => deal.id}
      renderItem={(deal) => <DealCard deal={deal} />}
      empty={
        <EmptyState
          icon="swap-horizontal-outline"
          title={emptyTitle}
          message={emptyMessage}
          action={{ label: 'Explore listings', onPress: () => router.navigate('/') }}
        />
      }
    />
  );
}

export function ActiveDealList(): ReactElement {
  return (
    <DealList
      list={useActiveDeals()}
      emptyTitle="No active deals"
      emptyMessage="A deal starts when a traveler makes an offer on a request, or a buyer picks an offered item."
    />
  );
}

export function PastDealList(): ReactElement {
  const list = useLiveList(buildPastDealsQuery(useMemberId()));
  return (
    <DealList
      list={list}
      emptyTitle="No past deals"
      emptyMessage="Delivered, cancelled and refunded deals are kept here."
    />
  );
}
