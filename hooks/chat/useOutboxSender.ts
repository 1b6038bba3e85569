import { useEffect, useState } from 'react';

import { useMemberId } from '@/contexts/MemberIdContext';
import { useIsOffline } from '@/hooks/useIsOffline';
import { restoreOutbox } from '@/services/chat/outboxStore';
import { sendInterruptedEntries } from '@/services/chat/sendOutbox';

/** Loads the member's unsent messages, and sends them on start and on each reconnect. */
export function useOutboxSender(): void {
  const memberId = useMemberId();
  const isOffline = useIsOffline();
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    void restoreOutbox(memberId).then(() => setIsRestored(true));
  }, [memberId]);

  useEffect(() => {
    if (isRestored && !isOffline) sendInterruptedEntries();
  }, [isRestored, isOffline]);
}
