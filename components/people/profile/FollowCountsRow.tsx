import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, Text } from '@/components/ui';
import { useMemberId } from '@/contexts/MemberIdContext';
import { useLiveDocument } from '@/hooks/data/useLiveDocument';
import { formatCount } from '@/shared/text/formatCount';

/** Only its two members can read a follow, so the counts open lists only on one's own profile. */
export function FollowCountsRow({ memberId }: { memberId: string }): ReactElement | null {
  const isOwn = useMemberId() === memberId;
  const { data: counts, isLoading, error } = useLiveDocument('followCounts', memberId);
  if (isLoading || error) return null;
  const followersLabel = formatCount(counts?.followerCount ?? 0, 'follower');
  const followingLabel = formatCount(counts?.followingCount ?? 0, 'following', 'following');

  if (!isOwn) {
    return (
      <Text variant="small" tone="secondary">
        {followersLabel} · {followingLabel}
      </Text>
    );
  }
  return (
    <View className="-mx-3 -my-2 flex-row flex-wrap">
      <Button
        label={followersLabel}
        variant="quiet"
        isCompact
        onPress={() => router.push('/people/followers')}
      />
      <Button
        label={followingLabel}
        variant="quiet"
        isCompact
        onPress={() => router.push('/people/following')}
      />
    </View>
  );
}
