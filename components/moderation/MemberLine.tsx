import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MemberAvatar } from '@/components/people/MemberAvatar';
import { Text } from '@/components/ui';
import { useMemberCard } from '@/hooks/people/useMemberCard';
import { formatDateTime } from '@/shared/calendar/format';

interface MemberLineProps {
  memberId: string;
  /** The member's part in the case. */
  caption: string;
  createdAt: number;
}

/** The member and the time at the top of a statement, a report or a suspension. */
export function MemberLine({ memberId, caption, createdAt }: MemberLineProps): ReactElement {
  const { name } = useMemberCard(memberId);
  return (
    <View className="flex-row items-center gap-3">
      <MemberAvatar memberId={memberId} size="small" />
      <View className="flex-1">
        <Text variant="label">{name}</Text>
        <Text variant="caption" tone="secondary">
          {caption} · {formatDateTime(createdAt)}
        </Text>
      </View>
    </View>
  );
}
