import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TOPIC_ICONS } from '@/components/inbox/topicIcons';
import { MemberAvatar } from '@/components/people/MemberAvatar';
import { Icon, Text, Touchable } from '@/components/ui';
import { useMemberCard } from '@/hooks/people/useMemberCard';
import { formatAge } from '@/shared/calendar/format';
import type { InboxItem } from '@/shared/inbox/documents';
import { formatNotificationTitle } from '@/shared/inbox/notifier';

interface InboxRowProps {
  item: InboxItem;
  now: number;
  onPress: () => void;
}

export function InboxRow({ item, now, onPress }: InboxRowProps): ReactElement {
  const { actorId, topic, title, body, isRead, createdAt } = item;
  const { name } = useMemberCard(actorId);
  return (
    <Touchable onPress={onPress} className="flex-row gap-3 px-4 py-3">
      {actorId ? (
        <MemberAvatar memberId={actorId} />
      ) : (
        <View className="h-12 w-12 items-center justify-center rounded-full bg-accent-wash">
          <Icon name={TOPIC_ICONS[topic]} size={22} tone="accent" />
        </View>
      )}
      <View className="flex-1 gap-0.5">
        <Text variant={isRead ? 'body' : 'bodyStrong'} tone={isRead ? 'secondary' : 'ink'}>
          {formatNotificationTitle(title, name)}
        </Text>
        <Text variant="small" tone="secondary">
          {body}
        </Text>
        <Text variant="caption" tone="quiet">
          {formatAge(createdAt, now)}
        </Text>
      </View>
      <View className="w-2.5 pt-2">
        {!isRead && <View role="img" aria-label="Unread" className="h-2.5 w-2.5 rounded-full bg-accent" />}
      </View>
    </Touchable>
  );
}
