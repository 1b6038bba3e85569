import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MemberAvatar } from '@/components/people/MemberAvatar';
import { IconButton, navigateBack, Text } from '@/components/ui';
import { useMemberCard } from '@/hooks/people/useMemberCard';
import { formatRating } from '@/shared/people/formatRating';

/** Names the other member, and leads to their profile, which has Report and Block. */
export function ThreadHeader({ memberId }: { memberId: string }): ReactElement {
  const { user, name } = useMemberCard(memberId);
  return (
    <View className="min-h-header flex-row items-center py-1 pl-1 pr-1.5">
      <IconButton icon="chevron-back" label="Back" onPress={navigateBack} />
      <MemberAvatar memberId={memberId} size="small" />
      <View className="flex-1 pl-2.5">
        <Text variant="subheading" aria-level={1} numberOfLines={1} maxFontSizeMultiplier={1.5}>
          {name}
        </Text>
        {user && (
          <Text variant="caption" tone="secondary" numberOfLines={1} maxFontSizeMultiplier={1.5}>
            {formatRating(user)}
          </Text>
        )}
      </View>
      {user && (
        <IconButton
          icon="person-circle-outline"
          label="View profile"
          onPress={() => router.push(`/people/${memberId}`)}
        />
      )}
    </View>
  );
}
