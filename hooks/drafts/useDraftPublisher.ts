import { useEffect, useState } from 'react';

import { useMemberId } from '@/contexts/MemberIdContext';
import { useLiveDocument } from '@/hooks/data/useLiveDocument';
import { useIsOffline } from '@/hooks/useIsOffline';
import { restoreDrafts } from '@/services/drafts/draftStore';
import { publishSubmittedDrafts } from '@/services/drafts/publishDraft';
import { SECOND_MS } from '@/shared/limits';

const RETRY_INTERVAL_MS = 15 * SECOND_MS;

/** Loads the member's drafts and publishes the submitted ones whenever the server is reachable. */
export function useDraftPublisher(onDecided: Parameters<typeof publishSubmittedDrafts>[0]): {
  isRestored: boolean;
} {
  const memberId = useMemberId();
  const [isRestored, setIsRestored] = useState(false);
  const { isSynced } = useLiveDocument('users', memberId);
  const canPublish = !useIsOffline() && isRestored && isSynced;

  useEffect(() => {
    void restoreDrafts(memberId).finally(() => setIsRestored(true));
  }, [memberId]);

  useEffect(() => {
    if (!canPublish) return undefined;
    void publishSubmittedDrafts(onDecided);
    const timer = setInterval(() => void publishSubmittedDrafts(onDecided), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [canPublish, onDecided]);

  return { isRestored };
}
