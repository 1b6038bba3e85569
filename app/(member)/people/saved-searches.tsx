import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { SavedSearchRow } from '@/components/people/SavedSearchRow';
import { ConfirmSheet, EmptyState, PagedList, Screen, showToast } from '@/components/ui';
import { useSavedSearches } from '@/hooks/people/useSavedSearches';

export default function SavedSearchesRoute(): ReactElement {
  const searches = useSavedSearches();
  const [idToRemove, setIdToRemove] = useState<string | null>(null);

  async function confirmRemoval(): Promise<void> {
    if (idToRemove === null) return;
    setIdToRemove(null);
    const refusal = await searches.removeSearch(idToRemove);
    if (refusal) showToast(refusal.message, 'danger');
  }

  return (
    <Screen title="Saved searches" body="fixed">
      <PagedList
        layout="rows"
        list={searches}
        getKey={({ id }) => id}
        renderItem={(search) => <SavedSearchRow search={search} onRemove={() => setIdToRemove(search.id)} />}
        empty={
          <EmptyState
            icon="bookmark-outline"
            title="No saved searches"
            message="Search or filter in Explore and tap “Save search”. We tell you when a new listing matches."
            action={{ label: 'Explore listings', onPress: () => router.dismissTo('/') }}
          />
        }
      />
      <ConfirmSheet
        isOpen={idToRemove !== null}
        onClose={() => setIdToRemove(null)}
        title="Remove this search?"
        message="You will no longer hear about its new matches."
        confirmLabel="Remove"
        isDestructive
        onConfirm={() => void confirmRemoval()}
      />
    </Screen>
  );
}
