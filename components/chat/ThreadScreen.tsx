import type { ReactElement } from 'react';

import { PinnedDeal } from '@/components/chat/PinnedDeal';
import { ThreadFooter } from '@/components/chat/ThreadFooter';
import { ThreadHeader } from '@/components/chat/ThreadHeader';
import { ThreadMessages } from '@/components/chat/ThreadMessages';
import { Divider, Screen } from '@/components/ui';
import { getThreadAddress } from '@/shared/chat/thread';
import type { Deal } from '@/shared/deals/documents';

interface ThreadScreenProps {
  otherMemberId: string;
  /** Null for a direct thread. */
  deal: Deal | null;
}

export function ThreadScreen({ otherMemberId, deal }: ThreadScreenProps): ReactElement {
  const thread = getThreadAddress({ deal, otherMemberId });
  return (
    <Screen
      header="none"
      body="fixed"
      footer={<ThreadFooter thread={thread} otherMemberId={otherMemberId} deal={deal} />}
    >
      <ThreadHeader memberId={otherMemberId} />
      {deal && <PinnedDeal deal={deal} />}
      <Divider />
      <ThreadMessages thread={thread} deal={deal} />
    </Screen>
  );
}
