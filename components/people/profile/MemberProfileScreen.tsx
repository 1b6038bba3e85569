import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ReportButton } from '@/components/moderation/ReportButton';
import { BlockButton } from '@/components/people/profile/BlockButton';
import { MemberAbout } from '@/components/people/profile/MemberAbout';
import { MemberListings } from '@/components/people/profile/MemberListings';
import { MemberReviews } from '@/components/people/profile/MemberReviews';
import { MemberSummary } from '@/components/people/profile/MemberSummary';
import { MemberTrips } from '@/components/people/profile/MemberTrips';
import { ProfileActions } from '@/components/people/profile/ProfileActions';
import { Notice, Screen } from '@/components/ui';
import { useProfileAccess } from '@/hooks/people/useProfileAccess';
import type { User } from '@/shared/account/documents';

const ACCESS_NOTICES = {
  restricted: {
    icon: 'lock-closed-outline',
    title: 'Followers only',
    message: 'Their bio, interests and reviews show once they approve you as a follower.',
  },
  blocked: {
    icon: 'ban-outline',
    tone: 'neutral',
    title: 'You blocked this member',
    message: 'Their listings and trips are hidden, and they cannot message or follow you.',
  },
  suspended: {
    tone: 'warning',
    title: 'This member is suspended',
    message: 'They cannot publish or start new deals. A funded deal with them can still be finished.',
  },
} as const;

export function MemberProfileScreen({ user }: { user: User }): ReactElement {
  const access = useProfileAccess(user);
  const showsDetails = access === 'own' || access === 'full';
  const showsActivity = access !== 'blocked' && access !== 'suspended';
  const footer = access === 'suspended' ? undefined : <ProfileActions memberId={user.id} access={access} />;

  return (
    <Screen title={access === 'own' ? 'Your profile' : 'Member'} footer={footer}>
      <MemberSummary user={user} />
      {showsDetails ? <MemberAbout memberId={user.id} /> : <Notice {...ACCESS_NOTICES[access]} />}
      {access === 'own' && user.visibility === 'followers' && (
        <Notice
          icon="lock-closed-outline"
          message="Only followers you approve see your bio, interests and reviews."
        />
      )}
      {showsActivity && (
        <>
          <MemberTrips memberId={user.id} />
          <MemberListings memberId={user.id} />
        </>
      )}
      {showsDetails && user.ratingCount > 0 && <MemberReviews memberId={user.id} />}
      {access !== 'own' && (
        <View className="flex-row flex-wrap justify-center gap-2">
          <ReportButton targetType="user" targetId={user.id} />
          {access !== 'blocked' && <BlockButton user={user} />}
        </View>
      )}
    </Screen>
  );
}
