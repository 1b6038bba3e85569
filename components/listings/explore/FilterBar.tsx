import { type ReactElement, useState } from 'react';

import { CATEGORY_OPTIONS } from '@/components/listings/categoryOptions';
import { PriceRangeSheet } from '@/components/listings/explore/PriceRangeSheet';
import { SORT_LABELS, SortSheet } from '@/components/listings/explore/SortSheet';
import { CountrySheet } from '@/components/places/CountrySheet';
import { FilterPill, OptionSheet, Rail } from '@/components/ui';
import type { ExploreControls } from '@/hooks/listings/useExploreCriteria';
import { isAmountSort, resolveSort } from '@/shared/listings/exploreCriteria';
import { describeFilters } from '@/shared/listings/filters';

const PILLS = [
  { name: 'originCountry', label: 'From' },
  { name: 'destCountry', label: 'To' },
  { name: 'price', label: 'Price' },
  { name: 'sort', label: 'Sort' },
  { name: 'category', label: 'Category' },
] as const;
const CATEGORY_FILTER_OPTIONS = [
  { value: 'all', label: 'All categories', icon: 'apps-outline' } as const,
  ...CATEGORY_OPTIONS,
];

type SheetName = (typeof PILLS)[number]['name'];

interface FilterBarProps {
  controls: ExploreControls;
  /** Proposed for the price range and for sorting by amount. */
  defaultCurrency: string;
}

/** Pills that show each filter's value and open its sheet. */
export function FilterBar({ controls, defaultCurrency }: FilterBarProps): ReactElement {
  const { criteria, updateFilters } = controls;
  const { filters } = criteria;
  const [openSheetName, setOpenSheetName] = useState<SheetName | null>(null);
  const priceRange = filters.price ?? { currency: defaultCurrency, min: null, max: null };
  const sort = resolveSort(criteria);
  const isSortShown = sort === criteria.sort || isAmountSort(sort);
  const values = { ...describeFilters(filters), sort: isSortShown ? SORT_LABELS[sort] : null };

  function getSheetProps(name: SheetName): { isOpen: boolean; onClose: () => void } {
    return { isOpen: openSheetName === name, onClose: () => setOpenSheetName(null) };
  }

  return (
    <>
      <Rail>
        {PILLS.map(({ name, label }) => (
          <FilterPill key={name} label={label} value={values[name]} onPress={() => setOpenSheetName(name)} />
        ))}
      </Rail>
      <CountrySheet
        {...getSheetProps('originCountry')}
        title="Bought in"
        allowsAnywhere
        value={filters.originCountry}
        onChange={(originCountry) => updateFilters({ originCountry })}
      />
      <CountrySheet
        {...getSheetProps('destCountry')}
        title="Delivered to"
        allowsAnywhere
        value={filters.destCountry}
        onChange={(destCountry) => updateFilters({ destCountry })}
      />
      <PriceRangeSheet
        {...getSheetProps('price')}
        initialRange={priceRange}
        onApply={(price) => updateFilters({ price })}
      />
      <SortSheet {...getSheetProps('sort')} controls={controls} currency={priceRange.currency} />
      <OptionSheet
        {...getSheetProps('category')}
        title="Category"
        options={CATEGORY_FILTER_OPTIONS}
        selectedValue={filters.category ?? 'all'}
        onSelect={({ value }) => updateFilters({ category: value === 'all' ? null : value })}
      />
    </>
  );
}
