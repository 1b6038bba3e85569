import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { MemberActionRow } from '@/components/people/MemberActionRow';
import { MemberCommandButton } from '@/components/people/MemberCommandButton';
import { EmptyState, PagedList, Screen } from '@/components/ui';
import { useMemberId } from '@/contexts/MemberIdContext';
import { useLiveList } from '@/hooks/data/useLiveList';
import { buildFollowersQuery } from '@/shared/people/queries';

export default function FollowRequestsRoute(): ReactElement {
  const requests = useLiveList(buildFollowersQuery(useMemberId(), 'pending'));
  return (
    <Screen title="Follow requests" body="fixed">
      <PagedList
        layout="rows"
        list={requests}
        getKey={({ id }) => id}
        renderItem={({ followerId }) => (
          <MemberActionRow memberId={followerId}>
            <MemberCommandButton
              commandName="removeFollower"
              memberId={followerId}
              label="Decline"
              variant="quiet"
            />
            <MemberCommandButton commandName="approveFollower" memberId={followerId} label="Approve" />
          </MemberActionRow>
        )}
        empty={
          <EmptyState
            icon="person-add-outline"
            title="No requests waiting"
            message="When your profile is for followers only, you approve each new follower here."
            action={{ label: 'See your followers', onPress: () => router.push('/people/followers') }}
          />
        }
      />
    </Screen>
  );
}
