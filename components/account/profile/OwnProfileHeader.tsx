import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MemberAvatar } from '@/components/people/MemberAvatar';
import { Button, FigureTile, Text } from '@/components/ui';
import { useLiveDocument } from '@/hooks/data/useLiveDocument';
import type { User } from '@/shared/account/documents';
import { formatDate } from '@/shared/calendar/format';
import { getCountryName } from '@/shared/places/countries';
import { formatCount } from '@/shared/text/formatCount';

export function OwnProfileHeader({ user }: { user: User }): ReactElement {
  const { followerCount = 0, followingCount = 0 } = useLiveDocument('followCounts', user.id).data ?? {};
  return (
    <>
      <View className="flex-row items-center gap-4">
        <MemberAvatar memberId={user.id} size="large" />
        <View className="flex-1">
          <Text variant="heading">{user.displayName}</Text>
          <Text variant="small">{getCountryName(user.country)}</Text>
          <Text variant="caption" tone="secondary">
            Joined {formatDate(user.createdAt)}
          </Text>
        </View>
      </View>
      <View className="gap-2">
        <View className="flex-row flex-wrap gap-2">
          <FigureTile
            label="Rating"
            value={user.ratingCount > 0 ? user.ratingAvg.toFixed(1) : 'New'}
            caption={formatCount(user.ratingCount, 'rating')}
          />
          <FigureTile
            label="Deals"
            value={user.completedDealCount.toLocaleString('en')}
            caption="completed"
          />
          <FigureTile
            label="Followers"
            value={followerCount.toLocaleString('en')}
            caption={`${followingCount.toLocaleString('en')} following`}
          />
        </View>
        <Button
          label="Edit profile"
          variant="secondary"
          isCompact
          onPress={() => router.push('/settings/profile')}
        />
      </View>
    </>
  );
}
