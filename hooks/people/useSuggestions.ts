import { useNavigation } from 'expo-router';
import { useEffect, useMemo } from 'react';

import { useMemberId } from '@/contexts/MemberIdContext';
import { type LoadStatus, useLiveSource } from '@/hooks/data/useLiveSource';
import { useBlockedMemberIds } from '@/hooks/people/useBlockedMemberIds';
import { getSuggestionsSource } from '@/services/people/suggestionsSource';
import type { Suggestion } from '@/shared/people/commands';

export function useSuggestions(): LoadStatus & { items: Suggestion[] } {
  const memberId = useMemberId();
  const blockedMemberIds = useBlockedMemberIds();
  const source = useMemo(() => getSuggestionsSource(memberId), [memberId]);
  const { state, status } = useLiveSource(source, ({ items }) => items !== undefined);
  const items = state?.items?.filter((suggestion) => !blockedMemberIds.has(suggestion.memberId)) ?? [];

  // The empty state leads to the interests and the trip editor, and either may produce suggestions.
  const navigation = useNavigation();
  const isEmpty = status.isSynced && items.length === 0;
  useEffect(
    () => (isEmpty ? navigation.addListener('focus', source.retry) : undefined),
    [isEmpty, navigation, source],
  );

  return { ...status, items };
}
