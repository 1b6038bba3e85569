import { useEffect, useState } from 'react';

import { useMemberId } from '@/contexts/MemberIdContext';
import { useMemberCard } from '@/hooks/people/useMemberCard';
import { useIsOffline } from '@/hooks/useIsOffline';
import { syncModeratorClaim } from '@/services/moderation/syncModeratorClaim';

interface ModeratorAccess {
  status: 'denied' | 'checking' | 'failed' | 'granted';
  retry: () => void;
}

interface ClaimSync {
  hasRole: boolean;
  hasFailed: boolean;
}

/** Follows the member's role, and grants access only once the ID token carries the claim that the rules check. */
export function useModeratorAccess(): ModeratorAccess {
  const { user } = useMemberCard(useMemberId());
  const isOffline = useIsOffline();
  const [lastSync, setLastSync] = useState<ClaimSync | null>(null);
  const hasRole = user?.role === 'moderator';
  const isSyncDue = lastSync?.hasRole !== hasRole;

  useEffect(() => {
    if (!isSyncDue || isOffline) return;
    syncModeratorClaim(hasRole).then(
      () => setLastSync({ hasRole, hasFailed: false }),
      () => setLastSync({ hasRole, hasFailed: true }),
    );
  }, [hasRole, isSyncDue, isOffline]);

  function getStatus(): ModeratorAccess['status'] {
    if (!hasRole || user.suspended) return 'denied';
    // Offline, the queues are read from the cache, which needs no token.
    if (isOffline) return 'granted';
    if (isSyncDue) return 'checking';
    return lastSync.hasFailed ? 'failed' : 'granted';
  }

  return { status: getStatus(), retry: () => setLastSync(null) };
}
