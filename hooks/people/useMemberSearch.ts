import { useDebounce } from 'use-debounce';

import { type LiveList, useLiveList } from '@/hooks/data/useLiveList';
import { useBlockedMemberIds } from '@/hooks/people/useBlockedMemberIds';
import type { User } from '@/shared/account/documents';
import { selectNameKeyword } from '@/shared/account/nameKeywords';
import { buildMemberSearchQuery } from '@/shared/people/queries';

const SEARCH_DEBOUNCE_MS = 250;

/** Finds members by the start of their names, ignoring case and accents. */
export function useMemberSearch(query: string): LiveList<User> {
  const blockedMemberIds = useBlockedMemberIds();
  const [nameKeyword] = useDebounce(selectNameKeyword(query), SEARCH_DEBOUNCE_MS);
  const list = useLiveList(nameKeyword === null ? null : buildMemberSearchQuery(nameKeyword));
  return { ...list, items: list.items.filter(({ id }) => !blockedMemberIds.has(id)) };
}
