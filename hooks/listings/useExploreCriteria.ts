import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useCallback, useEffect, useMemo, useState } from 'react';
import * as z from 'zod';

import { parseStoredJson } from '@/services/storage/parseStoredJson';
import { DEFAULT_CRITERIA, type ExploreCriteria, type ListingSort } from '@/shared/listings/exploreCriteria';
import { type ListingFilters, listingFiltersSchema } from '@/shared/listings/filters';

const linkedSearchSchema = z.object({ query: z.string(), filters: listingFiltersSchema });

export interface ExploreControls {
  criteria: ExploreCriteria;
  setQuery: (query: string) => void;
  setSort: (sort: ListingSort) => void;
  updateFilters: (changes: Partial<ListingFilters>) => void;
  resetCriteria: () => void;
}

/** Holds Explore's search, filters and sort. The route parameter `search`, a saved search as JSON, replaces them. */
export function useExploreCriteria(): ExploreControls {
  const [criteria, setCriteria] = useState(DEFAULT_CRITERIA);
  const { search } = useLocalSearchParams<{ search?: string }>();
  const navigation = useNavigation<{ setParams: (params: { search: undefined }) => void }>();
  const [appliedSearch, setAppliedSearch] = useState<string>();

  if (search !== appliedSearch) {
    setAppliedSearch(search);
    const linkedSearch = parseStoredJson(search ?? null, linkedSearchSchema);
    if (linkedSearch) setCriteria({ ...linkedSearch, sort: null });
  }

  // Clearing the parameter lets the same saved search be opened a second time.
  useEffect(() => {
    if (search) navigation.setParams({ search: undefined });
  }, [navigation, search]);

  const updateFilters = useCallback((changes: Partial<ListingFilters>) => {
    setCriteria((current) => ({ ...current, filters: { ...current.filters, ...changes } }));
  }, []);

  return useMemo(
    () => ({
      criteria,
      updateFilters,
      setQuery: (query) => setCriteria((current) => ({ ...current, query })),
      setSort: (sort) => setCriteria((current) => ({ ...current, sort })),
      resetCriteria: () => setCriteria(DEFAULT_CRITERIA),
    }),
    [criteria, updateFilters],
  );
}
