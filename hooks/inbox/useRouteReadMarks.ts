import { usePathname } from 'expo-router';
import { useEffect } from 'react';

import { useMemberId } from '@/contexts/MemberIdContext';
import { useUnreadInboxCount } from '@/hooks/inbox/useBadgeCounts';
import { useIsAppActive } from '@/hooks/useIsAppActive';
import { useIsOffline } from '@/hooks/useIsOffline';
import { markInboxItemsRead } from '@/services/inbox/markInboxItemsRead';
import { OPTIONAL_TOPICS } from '@/shared/inbox/notifier';
import { buildUnreadLinkQuery } from '@/shared/inbox/queries';

/**
 * Marks the inbox items of the visible screen as read, so that the bell counts only unseen events.
 * An `account` item stays unread until it is opened from the inbox, since its own text is the notice.
 */
export function useRouteReadMarks(): void {
  const memberId = useMemberId();
  const pathname = usePathname();
  const unreadCount = useUnreadInboxCount();
  const isAppActive = useIsAppActive();
  const isOffline = useIsOffline();

  useEffect(() => {
    if (unreadCount === 0 || !isAppActive || isOffline) return;
    void markInboxItemsRead(buildUnreadLinkQuery(memberId, OPTIONAL_TOPICS, pathname));
  }, [memberId, pathname, unreadCount, isAppActive, isOffline]);
}
