import type { ReactElement } from 'react';

import { Button, showToast } from '@/components/ui';
import { useSavedSearches } from '@/hooks/people/useSavedSearches';
import { type ExploreCriteria, getSearchText } from '@/shared/listings/exploreCriteria';
import { findSavedSearch } from '@/shared/people/savedSearches';

/** Saves Explore's current search, or removes it when it is already saved. */
export function SearchAlertButton({ criteria }: { criteria: ExploreCriteria }): ReactElement {
  const { items, isLoading, addSearch, removeSearch } = useSavedSearches();
  const search = { query: getSearchText(criteria), filters: criteria.filters };
  const savedSearch = findSavedSearch(items, search);

  async function handlePress(): Promise<void> {
    const refusal = await (savedSearch ? removeSearch(savedSearch.id) : addSearch(search));
    if (refusal) showToast(refusal.message, 'danger');
    else if (savedSearch) showToast('Search removed', 'info');
    else showToast('We will tell you about new matches', 'success');
  }

  return (
    <Button
      label={savedSearch ? 'Search saved' : 'Save search'}
      icon={savedSearch ? 'bookmark' : 'bookmark-outline'}
      variant="quiet"
      isCompact
      isDisabled={isLoading}
      onPress={() => void handlePress()}
    />
  );
}
