import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton, ListRow } from '@/components/ui';
import type { SearchSubscription } from '@/shared/people/documents';
import { describeSearch } from '@/shared/people/savedSearches';

interface SavedSearchRowProps {
  search: SearchSubscription;
  onRemove: () => void;
}

export function SavedSearchRow({ search, onRemove }: SavedSearchRowProps): ReactElement {
  const { query, filters } = search;
  const [title = 'All listings', ...otherLabels] = describeSearch(search);

  function openSearch(): void {
    router.dismissTo({ pathname: '/', params: { search: JSON.stringify({ query, filters }) } });
  }

  return (
    <View className="flex-row items-center pr-2">
      <View className="flex-1">
        <ListRow
          icon="search-outline"
          title={title}
          subtitle={otherLabels.join(' · ')}
          onPress={openSearch}
        />
      </View>
      <IconButton icon="trash-outline" tone="secondary" label={`Remove ${title}`} onPress={onRemove} />
    </View>
  );
}
