import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { MemberAvatar } from '@/components/people/MemberAvatar';
import { Text, Touchable, WrapItem } from '@/components/ui';
import { useMemberCard } from '@/hooks/people/useMemberCard';
import { formatRating } from '@/shared/people/formatRating';
import { getCountryName } from '@/shared/places/countries';

const MIN_MEMBER_WIDTH = 184;

interface MemberActionRowProps {
  memberId: string;
  /** Replaces the member's country and rating. */
  subtitle?: string;
  /** The row's buttons. They wrap below the name when they do not fit beside it. */
  children: ReactNode;
}

export function MemberActionRow({ memberId, subtitle, children }: MemberActionRowProps): ReactElement {
  const { user, name } = useMemberCard(memberId);
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-3 px-4 py-1">
      <WrapItem baseWidth={MIN_MEMBER_WIDTH}>
        <Touchable
          role="link"
          onPress={() => router.push(`/people/${memberId}`)}
          className="flex-row items-center gap-3 py-2"
        >
          <MemberAvatar memberId={memberId} />
          <View className="flex-1">
            <Text variant="bodyStrong">{name}</Text>
            <Text variant="small" tone="secondary">
              {subtitle ?? (user && `${getCountryName(user.country)} · ${formatRating(user)}`)}
            </Text>
          </View>
        </Touchable>
      </WrapItem>
      {/* The key resets the buttons' state when the list recycles this row for another member. */}
      <View key={memberId} className="max-w-full flex-row flex-wrap justify-end gap-2">
        {children}
      </View>
    </View>
  );
}
