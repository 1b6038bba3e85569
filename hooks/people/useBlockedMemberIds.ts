import { useMemo } from 'react';

import { useMemberId } from '@/contexts/MemberIdContext';
import { useLiveDocument } from '@/hooks/data/useLiveDocument';

/** Returns the members whom the signed-in member has blocked. */
export function useBlockedMemberIds(): ReadonlySet<string> {
  const { data: blockList } = useLiveDocument('blockLists', useMemberId());
  return useMemo(() => new Set(blockList?.blockedIds), [blockList]);
}
