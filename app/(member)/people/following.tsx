import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { FollowButton } from '@/components/people/FollowButton';
import { MemberActionRow } from '@/components/people/MemberActionRow';
import { EmptyState, PagedList, Screen } from '@/components/ui';
import { useMemberId } from '@/contexts/MemberIdContext';
import { useLiveList } from '@/hooks/data/useLiveList';
import { buildFollowingQuery } from '@/shared/people/queries';

export default function FollowingRoute(): ReactElement {
  const follows = useLiveList(buildFollowingQuery(useMemberId()));
  return (
    <Screen title="Following" body="fixed">
      <PagedList
        layout="rows"
        list={follows}
        getKey={({ id }) => id}
        renderItem={({ followeeId }) => (
          <MemberActionRow memberId={followeeId}>
            <FollowButton memberId={followeeId} />
          </MemberActionRow>
        )}
        empty={
          <EmptyState
            icon="people-outline"
            title="You follow nobody yet"
            message="Follow a member to see their new trips and offers in your feed."
            action={{ label: 'Find people', onPress: () => router.dismissTo('/people') }}
          />
        }
      />
    </Screen>
  );
}
