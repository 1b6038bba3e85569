import type { ReactElement } from 'react';

import { OptionSheet } from '@/components/ui';
import type { ExploreControls } from '@/hooks/listings/useExploreCriteria';
import {
  getSearchText,
  isAmountSort,
  LISTING_SORTS,
  type ListingSort,
  resolveSort,
} from '@/shared/listings/exploreCriteria';

export const SORT_LABELS: Record<ListingSort, string> = {
  bestMatch: 'Best match',
  newest: 'Newest',
  lowestPrice: 'Lowest price',
  highestReward: 'Highest reward',
};

interface SortSheetProps {
  isOpen: boolean;
  onClose: () => void;
  controls: ExploreControls;
  /** The currency to which a sort by amount narrows the listings. */
  currency: string;
}

export function SortSheet({ controls, currency, ...sheet }: SortSheetProps): ReactElement {
  const { criteria, setSort, updateFilters } = controls;
  const options = LISTING_SORTS.filter((sort) => sort !== 'bestMatch' || getSearchText(criteria)).map(
    (sort) => ({
      value: sort,
      label: SORT_LABELS[sort],
      description: isAmountSort(sort) ? `Among listings in ${currency}` : undefined,
    }),
  );

  function selectSort(sort: ListingSort): void {
    if (isAmountSort(sort) && !criteria.filters.price)
      updateFilters({ price: { currency, min: null, max: null } });
    setSort(sort);
  }

  return (
    <OptionSheet
      {...sheet}
      title="Sort by"
      options={options}
      selectedValue={resolveSort(criteria)}
      onSelect={({ value }) => selectSort(value)}
    />
  );
}
