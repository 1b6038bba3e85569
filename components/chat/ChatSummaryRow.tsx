import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MemberAvatar } from '@/components/people/MemberAvatar';
import { CountBadge, Icon, Text, Touchable } from '@/components/ui';
import { useMemberCard } from '@/hooks/people/useMemberCard';
import { formatAge } from '@/shared/calendar/format';
import type { ChatSummary } from '@/shared/chat/documents';
import { getChatLink, getThreadAddress } from '@/shared/chat/thread';

export function ChatSummaryRow({ summary, now }: { summary: ChatSummary; now: number }): ReactElement {
  const { ownerId, otherMemberId, deal, preview, lastSenderId, lastMessageAt, hasUnread } = summary;
  const { name } = useMemberCard(otherMemberId);
  const unreadCount = summary.unreadMessageIds.length;
  return (
    <Touchable
      onPress={() => router.push(getChatLink(getThreadAddress(summary)))}
      className="flex-row items-center gap-3 px-4 py-3"
    >
      <MemberAvatar memberId={otherMemberId} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text variant="bodyStrong" numberOfLines={1} className="flex-1">
            {name}
          </Text>
          <Text variant="caption" tone={hasUnread ? 'accent' : 'quiet'}>
            {formatAge(lastMessageAt, now)}
          </Text>
        </View>
        {deal && (
          <View className="flex-row items-center gap-1">
            <Icon name="briefcase-outline" size={14} tone="accent" />
            <Text variant="captionStrong" tone="accent" numberOfLines={1} className="flex-1">
              {deal.title}
            </Text>
          </View>
        )}
        <View className="flex-row items-center gap-2">
          <Text
            variant={hasUnread ? 'label' : 'small'}
            tone={hasUnread ? 'ink' : 'secondary'}
            numberOfLines={1}
            className="flex-1"
          >
            {lastSenderId === ownerId ? `You: ${preview}` : preview}
          </Text>
          {hasUnread && (
            <View role="img" aria-label={`${unreadCount} unread`}>
              <CountBadge count={unreadCount} />
            </View>
          )}
        </View>
      </View>
    </Touchable>
  );
}
