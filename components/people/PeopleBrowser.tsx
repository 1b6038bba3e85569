import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { FeedList } from '@/components/people/FeedList';
import { FollowRequestsLink } from '@/components/people/FollowRequestsLink';
import { SuggestionList } from '@/components/people/SuggestionList';
import { ListSkeleton, SegmentedControl } from '@/components/ui';
import { useMemberId } from '@/contexts/MemberIdContext';
import { useLiveDocument } from '@/hooks/data/useLiveDocument';

const SEGMENTS = [
  { value: 'feed', label: 'Feed' },
  { value: 'suggestions', label: 'Suggested' },
] as const;

type Segment = (typeof SEGMENTS)[number]['value'];

function PeopleSegments({ initialSegment }: { initialSegment: Segment }): ReactElement {
  const [segment, setSegment] = useState(initialSegment);
  return (
    <>
      <View className="gap-2 px-4 pb-2">
        <FollowRequestsLink />
        <SegmentedControl label="People" segments={SEGMENTS} value={segment} onChange={setSegment} />
      </View>
      {segment === 'feed' ? <FeedList onFindPeople={() => setSegment('suggestions')} /> : <SuggestionList />}
    </>
  );
}

/** Opens on the feed, or on the suggestions for a member who follows nobody. */
export function PeopleBrowser(): ReactElement {
  const { data: counts, isLoading } = useLiveDocument('followCounts', useMemberId());
  if (isLoading) return <ListSkeleton layout="rows" count={4} />;
  return <PeopleSegments initialSegment={counts?.followingCount ? 'feed' : 'suggestions'} />;
}
