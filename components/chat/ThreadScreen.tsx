import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { PinnedDeal } from '@/components/chat/PinnedDeal';
import { ThreadFooter } from '@/components/chat/ThreadFooter';
import { ThreadMessages } from '@/components/chat/ThreadMessages';
import { MemberAvatar } from '@/components/people/MemberAvatar';
import { Divider, Screen, Touchable } from '@/components/ui';
import { useMemberCard } from '@/hooks/people/useMemberCard';
import type { Deal } from '@/shared/deals/documents';

interface ThreadScreenProps {
  otherMemberId: string;
  /** Null for a direct thread. */
  deal: Deal | null;
}

export function ThreadScreen({ otherMemberId, deal }: ThreadScreenProps): ReactElement {
  const { user, name } = useMemberCard(otherMemberId);
  const thread = deal ? { dealId: deal.id } : { recipientId: otherMemberId };
  return (
    <Screen
      title={name}
      body="fixed"
      actions={
        user && (
          <Touchable
            aria-label={`Open the profile of ${name}`}
            onPress={() => router.push(`/people/${otherMemberId}`)}
            className="mr-1 h-touch w-touch items-center justify-center"
          >
            <MemberAvatar memberId={otherMemberId} size="small" />
          </Touchable>
        )
      }
      footer={<ThreadFooter thread={thread} otherMemberId={otherMemberId} deal={deal} />}
    >
      {deal && <PinnedDeal deal={deal} />}
      <Divider />
      <ThreadMessages thread={thread} deal={deal} />
    </Screen>
  );
}
