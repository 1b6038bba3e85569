import { ESCROW_STATES } from '../deals/states';
import { LIMITS } from '../limits';
import type { QuerySpec } from '../store/query';

/** One of the member's deals whose total is in escrow. */
export function buildEscrowDealQuery(memberId: string): QuerySpec<'deals'> {
  return {
    collection: 'deals',
    where: [
      ['memberIds', 'array-contains', memberId],
      ['state', 'in', ESCROW_STATES],
    ],
    limit: 1,
  };
}

/** The member's messages in every deal thread and direct thread. */
export function buildSentMessagesQuery(memberId: string): QuerySpec<'messages'> {
  return {
    collection: 'messages',
    isCollectionGroup: true,
    where: [['senderId', '==', memberId]],
    limit: LIMITS.queryLimit,
  };
}

export function buildInterruptedDeletionsQuery(now: number): QuerySpec<'accountDeletions'> {
  return {
    collection: 'accountDeletions',
    where: [['resumeAt', '<=', now]],
    orderBy: ['resumeAt', 'asc'],
    limit: LIMITS.pageSize,
  };
}
