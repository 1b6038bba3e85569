import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { PostButton } from '@/components/listings/explore/PostButton';
import { Button, Chip, Rail, SearchField } from '@/components/ui';
import type { ExploreControls } from '@/hooks/listings/useExploreCriteria';
import { useRecentSearches } from '@/hooks/listings/useRecentSearches';
import { getSearchText } from '@/shared/listings/exploreCriteria';

/** The search pill. Leaving it records the search, and focusing it while empty offers the recent ones. */
export function SearchBar({ controls }: { controls: ExploreControls }): ReactElement {
  const { criteria, setQuery } = controls;
  const { searchTexts, addSearch, clearSearches } = useRecentSearches();
  const [wasFocused, setWasFocused] = useState(false);
  const searchText = getSearchText(criteria);

  return (
    <View className="pb-2">
      <View className="flex-row items-center gap-2 px-4">
        <SearchField
          label="Search listings"
          value={criteria.query}
          onChangeText={setQuery}
          onFocus={() => setWasFocused(true)}
          onBlur={() => addSearch(searchText)}
          className="flex-1"
        />
        <PostButton />
      </View>
      {wasFocused && !searchText && searchTexts.length > 0 && (
        <Rail className="pt-1">
          {searchTexts.map((recentText) => (
            <Chip
              key={recentText}
              icon="time-outline"
              label={recentText}
              onPress={() => setQuery(recentText)}
            />
          ))}
          <Button label="Clear history" variant="quiet" isCompact onPress={clearSearches} />
        </Rail>
      )}
    </View>
  );
}
