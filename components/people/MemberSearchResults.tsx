import type { ReactElement } from 'react';

import { FollowButton } from '@/components/people/FollowButton';
import { MemberActionRow } from '@/components/people/MemberActionRow';
import { EmptyState, PagedList } from '@/components/ui';
import { useMemberSearch } from '@/hooks/people/useMemberSearch';

interface MemberSearchResultsProps {
  query: string;
  onClear: () => void;
}

export function MemberSearchResults({ query, onClear }: MemberSearchResultsProps): ReactElement {
  const users = useMemberSearch(query);
  return (
    <PagedList
      layout="rows"
      list={users}
      scrollResetKey={query}
      getKey={({ id }) => id}
      renderItem={({ id }) => (
        <MemberActionRow memberId={id}>
          <FollowButton memberId={id} />
        </MemberActionRow>
      )}
      empty={
        <EmptyState
          icon="search-outline"
          title="Nobody by that name"
          message="Check the spelling, or try just the first few letters."
          action={{ label: 'Start over', onPress: onClear }}
        />
      }
    />
  );
}
