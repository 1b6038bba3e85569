import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { InboxRow } from '@/components/inbox/InboxRow';
import { Button, EmptyState, PagedList, Screen, showToast } from '@/components/ui';
import { useUnreadInboxCount } from '@/hooks/inbox/useBadgeCounts';
import { useInbox } from '@/hooks/inbox/useInbox';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useNow } from '@/hooks/useNow';
import type { InboxItem } from '@/shared/inbox/documents';

export default function InboxRoute(): ReactElement {
  const { list, markLinkRead, markAllRead } = useInbox();
  const hasUnread = useUnreadInboxCount() > 0 || list.items.some(({ isRead }) => !isRead);
  const isOffline = useIsOffline();
  const now = useNow();

  function openItem({ link, isRead }: InboxItem): void {
    if (!isRead) void markLinkRead(link);
    router.navigate(link);
  }

  async function handleMarkAllRead(): Promise<void> {
    const refusal = await markAllRead();
    if (refusal) showToast(refusal.message, 'danger');
  }

  return (
    <Screen
      title="Inbox"
      body="fixed"
      actions={
        hasUnread && (
          <Button
            label="Mark all read"
            variant="quiet"
            isCompact
            isDisabled={isOffline}
            onPress={() => void handleMarkAllRead()}
          />
        )
      }
    >
      <PagedList
        list={list}
        layout="rows"
        getKey={(item) => item.id}
        renderItem={(item) => <InboxRow item={item} now={now} onPress={() => openItem(item)} />}
        empty={
          <EmptyState
            icon="notifications-outline"
            title="Nothing new yet"
            message="Offers, deal steps, messages and matches for your routes will arrive here."
            action={{ label: 'Explore listings', onPress: () => router.dismissTo('/') }}
          />
        }
      />
    </Screen>
  );
}
