import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { CategoryRail } from '@/components/listings/explore/CategoryRail';
import { FilterBar } from '@/components/listings/explore/FilterBar';
import { SearchAlertButton } from '@/components/people/SearchAlertButton';
import { Button, SegmentedControl } from '@/components/ui';
import type { ExploreControls } from '@/hooks/listings/useExploreCriteria';
import { getSearchText, hasSearchOrFilters } from '@/shared/listings/exploreCriteria';
import { KIND_OPTIONS } from '@/shared/listings/filters';

const KIND_SEGMENTS = [{ value: 'all', label: 'All' } as const, ...KIND_OPTIONS];

interface ExploreFiltersProps {
  controls: ExploreControls;
  defaultCurrency: string;
}

/** Memoised, because the list around it renders again for every loaded page. */
export const ExploreFilters = memo(function ExploreFilters({
  controls,
  defaultCurrency,
}: ExploreFiltersProps): ReactElement {
  const { criteria, updateFilters, resetCriteria } = controls;
  const { filters } = criteria;
  // Without the rail, the first search results fit above the keyboard.
  const showsCategories = getSearchText(criteria) === '';

  return (
    <View>
      {showsCategories && <CategoryRail selectedCategory={filters.category} onChange={updateFilters} />}
      <SegmentedControl
        label="Kind of listing"
        segments={KIND_SEGMENTS}
        value={filters.kind ?? 'all'}
        onChange={(kind) => updateFilters({ kind: kind === 'all' ? null : kind })}
        className="mx-4 mb-1"
      />
      <FilterBar controls={controls} defaultCurrency={defaultCurrency} />
      {hasSearchOrFilters(criteria) && (
        <View className="flex-row flex-wrap items-start justify-between px-1">
          <SearchAlertButton criteria={criteria} />
          <Button label="Reset" icon="close" variant="quiet" isCompact onPress={resetCriteria} />
        </View>
      )}
    </View>
  );
});
