import { useMemberId } from '@/contexts/MemberIdContext';
import { type LiveDocument, useLiveDocument } from '@/hooks/data/useLiveDocument';
import type { Follow } from '@/shared/people/documents';
import { getRelationId } from '@/shared/people/relationId';

/** Returns the signed-in member's follow of `followeeId`, or their request to follow. */
export function useOwnFollow(followeeId: string): LiveDocument<Follow> {
  return useLiveDocument('follows', getRelationId(useMemberId(), followeeId));
}
