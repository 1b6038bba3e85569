import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FollowButton } from '@/components/people/FollowButton';
import { MemberCommandButton } from '@/components/people/MemberCommandButton';
import { Button } from '@/components/ui';
import { getChatLink } from '@/shared/chat/thread';
import type { ProfileAccess } from '@/shared/people/profileAccess';

interface ProfileActionsProps {
  memberId: string;
  access: Exclude<ProfileAccess, 'suspended'>;
}

export function ProfileActions({ memberId, access }: ProfileActionsProps): ReactElement {
  if (access === 'own') {
    return (
      <Button label="Edit profile" variant="secondary" onPress={() => router.push('/settings/profile')} />
    );
  }
  if (access === 'blocked') {
    return (
      <MemberCommandButton
        commandName="unblockMember"
        memberId={memberId}
        label="Unblock"
        variant="secondary"
        isCompact={false}
      />
    );
  }
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label="Message"
        icon="chatbubble-outline"
        variant="secondary"
        className="grow"
        onPress={() => router.push(getChatLink({ recipientId: memberId }))}
      />
      <FollowButton memberId={memberId} isCompact={false} className="grow" />
    </View>
  );
}
