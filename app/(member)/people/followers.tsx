import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { MemberActionRow } from '@/components/people/MemberActionRow';
import { MemberConfirmButton } from '@/components/people/MemberConfirmButton';
import { EmptyState, PagedList, Screen } from '@/components/ui';
import { useMemberId } from '@/contexts/MemberIdContext';
import { useLiveList } from '@/hooks/data/useLiveList';
import { buildFollowersQuery } from '@/shared/people/queries';

const REMOVAL_CONFIRMATION = {
  title: 'Remove this follower?',
  message: 'Your trips and offers will leave their feed. We do not tell them.',
  confirmLabel: 'Remove',
};

export default function FollowersRoute(): ReactElement {
  const follows = useLiveList(buildFollowersQuery(useMemberId(), 'approved'));
  return (
    <Screen title="Followers" body="fixed">
      <PagedList
        layout="rows"
        list={follows}
        getKey={({ id }) => id}
        renderItem={({ followerId }) => (
          <MemberActionRow memberId={followerId}>
            <MemberConfirmButton
              commandName="removeFollower"
              memberId={followerId}
              label="Remove"
              variant="quiet"
              confirmation={REMOVAL_CONFIRMATION}
            />
          </MemberActionRow>
        )}
        empty={
          <EmptyState
            icon="people-outline"
            title="No followers yet"
            message="Follow a few people who share your interests. They may follow you back."
            action={{ label: 'Find people', onPress: () => router.dismissTo('/people') }}
          />
        }
      />
    </Screen>
  );
}
