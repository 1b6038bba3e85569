import type { ReactElement } from 'react';

import { FeedCard } from '@/components/people/FeedCard';
import { EmptyState, PagedList } from '@/components/ui';
import { useMemberId } from '@/contexts/MemberIdContext';
import { useLiveList } from '@/hooks/data/useLiveList';
import { buildFeedQuery } from '@/shared/people/queries';

export function FeedList({ onFindPeople }: { onFindPeople: () => void }): ReactElement {
  const entries = useLiveList(buildFeedQuery(useMemberId()));
  return (
    <PagedList
      list={entries}
      getKey={(entry) => entry.id}
      renderItem={(entry) => <FeedCard entry={entry} />}
      empty={
        <EmptyState
          icon="newspaper-outline"
          title="Your feed is quiet"
          message="New trips and offers from the people you follow appear here."
          action={{ label: 'Find people to follow', onPress: onFindPeople }}
        />
      }
    />
  );
}
