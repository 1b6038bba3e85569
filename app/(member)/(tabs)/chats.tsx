import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ChatSummaryRow } from '@/components/chat/ChatSummaryRow';
import { UnsentNotices } from '@/components/chat/UnsentNotices';
import { InboxBell } from '@/components/inbox/InboxBell';
import { EmptyState, IconButton, PagedList, Screen } from '@/components/ui';
import { useMemberId } from '@/contexts/MemberIdContext';
import { useLiveList } from '@/hooks/data/useLiveList';
import { useNow } from '@/hooks/useNow';
import { buildChatsQuery } from '@/shared/chat/queries';

function openPeople(): void {
  router.push('/people');
}

export default function ChatsRoute(): ReactElement {
  const chats = useLiveList(buildChatsQuery(useMemberId()));
  const now = useNow();
  return (
    <Screen
      header="tab"
      title="Chats"
      body="fixed"
      actions={
        <>
          <IconButton icon="create-outline" label="New chat" onPress={openPeople} />
          <InboxBell />
        </>
      }
    >
      <PagedList
        list={chats}
        layout="rows"
        header={<UnsentNotices />}
        getKey={(summary) => summary.id}
        renderItem={(summary) => <ChatSummaryRow summary={summary} now={now} />}
        empty={
          <EmptyState
            icon="chatbubbles-outline"
            title="No chats yet"
            message="Every deal gets its own chat. You can also message any member from their profile or listing."
            action={{ label: 'Find people', onPress: openPeople }}
          />
        }
      />
    </Screen>
  );
}
