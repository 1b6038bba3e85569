import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui';
import { useUnreadInboxCount } from '@/hooks/inbox/useBadgeCounts';

export function InboxBell(): ReactElement {
  const unreadCount = useUnreadInboxCount();
  return (
    <IconButton
      icon="notifications-outline"
      label="Inbox"
      count={unreadCount}
      onPress={() => router.push('/inbox')}
    />
  );
}
