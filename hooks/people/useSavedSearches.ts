import { useMemberId } from '@/contexts/MemberIdContext';
import { type LiveList, useLiveList } from '@/hooks/data/useLiveList';
import { deleteOwnDocument, writeOwnDocument } from '@/services/ownDocuments';
import type { SearchSubscription, SearchCriteria } from '@/shared/people/documents';
import { buildSavedSearchesQuery } from '@/shared/people/queries';
import { findUnusedSearchId } from '@/shared/people/savedSearches';
import { buildSearchMatchKeys } from '@/shared/people/searchMatching';
import { createRefusal, type Refusal } from '@/shared/refusals';

/** Both writes resolve to null on success. */
interface SavedSearches extends LiveList<SearchSubscription> {
  addSearch: (criteria: SearchCriteria) => Promise<Refusal | null>;
  removeSearch: (id: string) => Promise<Refusal | null>;
}

export function useSavedSearches(): SavedSearches {
  const ownerId = useMemberId();
  const list = useLiveList(buildSavedSearchesQuery(ownerId));

  async function addSearch(criteria: SearchCriteria): Promise<Refusal | null> {
    const id = findUnusedSearchId(list.items, ownerId);
    if (!id) return createRefusal('savedSearchesFull');
    const matchKeys = buildSearchMatchKeys(criteria);
    return writeOwnDocument('savedSearches', { ...criteria, id, ownerId, matchKeys, createdAt: Date.now() });
  }

  return { ...list, addSearch, removeSearch: (id) => deleteOwnDocument('savedSearches', id) };
}
