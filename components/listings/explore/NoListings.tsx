import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui';
import type { ExploreControls } from '@/hooks/listings/useExploreCriteria';
import { useIsOffline } from '@/hooks/useIsOffline';
import { getSearchText, hasSearchOrFilters } from '@/shared/listings/exploreCriteria';

export function NoListings({ controls }: { controls: ExploreControls }): ReactElement {
  const isOffline = useIsOffline();
  const clearAction = hasSearchOrFilters(controls.criteria)
    ? { label: 'Clear filters', onPress: controls.resetCriteria }
    : undefined;
  const askAction = {
    label: 'Ask travelers for it',
    onPress: () =>
      router.push({ pathname: '/requests/new', params: { title: getSearchText(controls.criteria) } }),
  };

  if (isOffline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="Nothing found offline"
        message="We looked through the listings you have already seen. Reconnect to search them all."
        action={clearAction}
      />
    );
  }
  return (
    <EmptyState
      icon="search-outline"
      title="No listings match"
      message={
        clearAction
          ? 'Try other words or fewer filters. Or ask for it, and a traveler can bring it.'
          : 'Nothing is listed right now. Is there something you miss from abroad?'
      }
      action={clearAction ?? askAction}
      secondaryAction={clearAction && askAction}
    />
  );
}
