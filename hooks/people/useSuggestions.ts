import { useMemo } from 'react';

import { useMemberId } from '@/contexts/MemberIdContext';
import type { LiveList } from '@/hooks/data/useLiveList';
import { useLiveSource } from '@/hooks/data/useLiveSource';
import { useBlockedMemberIds } from '@/hooks/people/useBlockedMemberIds';
import { getSuggestionsSource } from '@/services/people/suggestionsSource';
import type { Suggestion } from '@/shared/people/commands';

export function useSuggestions(): LiveList<Suggestion> {
  const memberId = useMemberId();
  const blockedMemberIds = useBlockedMemberIds();
  const source = useMemo(() => getSuggestionsSource(memberId), [memberId]);
  const { state, status, loadMore } = useLiveSource(source, ({ items }) => items !== undefined);
  const items = state?.items?.filter((suggestion) => !blockedMemberIds.has(suggestion.memberId)) ?? [];
  return { ...status, items, hasMore: false, loadMore };
}
