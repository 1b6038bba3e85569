import { router, useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';

import type { Deal } from '@/shared/deals/documents';

/** Opens Rating when the handover is confirmed while the calling screen is focused. */
export function useRatingOnDelivery({ id, state, ratedBy }: Deal): void {
  const isFocused = useIsFocused();
  const previousState = useRef(state);
  const isUnrated = ratedBy.length === 0;

  useEffect(() => {
    const wasJustDelivered = previousState.current === 'in_transit' && state === 'delivered';
    previousState.current = state;
    if (wasJustDelivered && isFocused && isUnrated) router.push(`/deals/${id}/rating`);
  }, [id, state, isFocused, isUnrated]);
}
