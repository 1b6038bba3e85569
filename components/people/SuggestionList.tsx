import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { FollowButton } from '@/components/people/FollowButton';
import { MemberActionRow } from '@/components/people/MemberActionRow';
import { EmptyState, PagedList } from '@/components/ui';
import { useSuggestions } from '@/hooks/people/useSuggestions';

export function SuggestionList(): ReactElement {
  const suggestions = useSuggestions();
  return (
    <PagedList
      layout="rows"
      list={suggestions}
      getKey={({ memberId }) => memberId}
      renderItem={({ memberId, reasons }) => (
        <MemberActionRow memberId={memberId} subtitle={reasons.join('\n')}>
          <FollowButton memberId={memberId} />
        </MemberActionRow>
      )}
      empty={
        <EmptyState
          icon="people-outline"
          title="No suggestions yet"
          message="We suggest people who share your interests or your routes. Tell us more about yours."
          action={{ label: 'Add interests', onPress: () => router.push('/settings/profile') }}
          secondaryAction={{ label: 'Add a trip', onPress: () => router.push('/trips/new') }}
        />
      }
    />
  );
}
