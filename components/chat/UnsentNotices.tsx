import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui';
import { useUnsentThreads } from '@/hooks/chat/useUnsentThreads';
import { useLiveDocument } from '@/hooks/data/useLiveDocument';
import { useMemberCard } from '@/hooks/people/useMemberCard';
import { getChatLink, type ThreadAddress } from '@/shared/chat/thread';

function UnsentNotice({ thread }: { thread: ThreadAddress }): ReactElement {
  const { data: deal } = useLiveDocument('deals', 'dealId' in thread ? thread.dealId : null);
  const { user } = useMemberCard('recipientId' in thread ? thread.recipientId : null);
  return (
    <Notice
      tone="warning"
      title={deal?.title ?? user?.displayName}
      message="A message in this chat has not been sent."
      action={{ label: 'Open chat', onPress: () => router.push(getChatLink(thread)) }}
      className="mx-4 mb-2"
    />
  );
}

/** Leads back to messages that failed after the member left their thread, which may have no row yet. */
export function UnsentNotices(): ReactElement[] {
  return useUnsentThreads().map((thread) => <UnsentNotice key={getChatLink(thread)} thread={thread} />);
}
