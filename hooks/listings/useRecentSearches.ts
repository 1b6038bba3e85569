import { useEffect, useState } from 'react';

import { useMemberId } from '@/contexts/MemberIdContext';
import { readCache, writeCache } from '@/services/storage/cache';
import { foldText } from '@/shared/text/foldText';

const CACHE_KEY = 'recentSearches';
const MAX_RECENT_SEARCH_COUNT = 8;

interface SearchHistoryControls {
  /** Newest first. */
  searchTexts: string[];
  addSearch: (searchText: string) => void;
  clearSearches: () => void;
}

/** They are kept in the member's cache, so signing out clears them. */
export function useRecentSearches(): SearchHistoryControls {
  const memberId = useMemberId();
  const [searchTexts, setSearchTexts] = useState<string[]>([]);

  useEffect(() => {
    void readCache<string[]>(memberId, CACHE_KEY).then((savedTexts) => setSearchTexts(savedTexts ?? []));
  }, [memberId]);

  function saveSearches(nextTexts: string[]): void {
    setSearchTexts(nextTexts);
    writeCache(memberId, CACHE_KEY, nextTexts);
  }

  function addSearch(searchText: string): void {
    if (!searchText) return;
    const otherTexts = searchTexts.filter((text) => foldText(text) !== foldText(searchText));
    saveSearches([searchText, ...otherTexts].slice(0, MAX_RECENT_SEARCH_COUNT));
  }

  return { searchTexts, addSearch, clearSearches: () => saveSearches([]) };
}
