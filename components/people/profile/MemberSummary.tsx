import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MemberAvatar } from '@/components/people/MemberAvatar';
import { FigureTile, Text } from '@/components/ui';
import type { User } from '@/shared/account/documents';
import { formatDate } from '@/shared/calendar/format';
import { getCountryName } from '@/shared/places/countries';
import { formatCount } from '@/shared/text/formatCount';

/** The part of a profile that every member can see. */
export function MemberSummary({ user }: { user: User }): ReactElement {
  const isRated = user.ratingCount > 0;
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
      <View className="flex-row flex-wrap gap-2">
        <FigureTile
          icon="star-outline"
          label="Rating"
          value={isRated ? user.ratingAvg.toFixed(1) : 'New'}
          caption={isRated ? formatCount(user.ratingCount, 'rating') : 'No ratings yet'}
        />
        <FigureTile
          icon="checkmark-done-outline"
          label="Deals"
          value={user.completedDealCount.toLocaleString('en')}
          caption="Completed"
        />
      </View>
    </>
  );
}
