import { type ReactElement, useEffect, useState } from 'react';

import { DealPrefetch } from '@/components/offline/DealPrefetch';
import { useMemberId } from '@/contexts/MemberIdContext';
import { useLiveDocument } from '@/hooks/data/useLiveDocument';
import { useLiveList } from '@/hooks/data/useLiveList';
import { buildChatsQuery } from '@/shared/chat/queries';
import { buildMyTurnDealsQuery, buildWaitingDealsQuery } from '@/shared/deals/queries';
import { DURATIONS } from '@/shared/limits';
import { OPERATOR_SETTINGS_ID } from '@/shared/money/documents';
import { buildOpenTripsQuery } from '@/shared/trips/queries';

function ActiveDealsPrefetch(): ReactElement[] {
  const memberId = useMemberId();
  useLiveDocument('operatorSettings', OPERATOR_SETTINGS_ID);
  useLiveList(buildOpenTripsQuery(memberId));
  useLiveList(buildChatsQuery(memberId));
  const myTurnDeals = useLiveList(buildMyTurnDealsQuery(memberId));
  const waitingDeals = useLiveList(buildWaitingDealsQuery(memberId));

  // A deal whose turn changes is briefly in both lists.
  const dealById = new Map([...waitingDeals.items, ...myTurnDeals.items].map((deal) => [deal.id, deal]));
  return [...dealById.values()].map((deal) => <DealPrefetch key={deal.id} deal={deal} />);
}

/** Keeps the member's trips, chats and active deals readable offline. It lets the first screen load first. */
export function OfflinePrefetch(): ReactElement | null {
  const [isStarted, setIsStarted] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsStarted(true), DURATIONS.offlinePrefetchDelay);
    return () => clearTimeout(timer);
  }, []);
  return isStarted ? <ActiveDealsPrefetch /> : null;
}
