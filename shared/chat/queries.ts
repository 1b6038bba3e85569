import { LIMITS } from '../limits';
import type { QuerySpec } from '../store/query';

type SummaryQuery = QuerySpec<'chatSummaries'>;

/** The messages under `threadPath`, such as "deals/abc", newest first. */
export function buildMessagesQuery(threadPath: string): QuerySpec<'messages'> {
  return {
    collection: 'messages',
    parentPath: threadPath,
    where: [],
    orderBy: ['createdAt', 'desc'],
    limit: LIMITS.pageSize,
  };
}

export function buildChatsQuery(ownerId: string): SummaryQuery {
  return {
    collection: 'chatSummaries',
    where: [['ownerId', '==', ownerId]],
    orderBy: ['lastMessageAt', 'desc'],
    limit: LIMITS.pageSize,
  };
}

export function buildLatestChatChangeQuery(ownerId: string): SummaryQuery {
  return { ...buildChatsQuery(ownerId), orderBy: ['changedAt', 'desc'], limit: 1 };
}

export function buildUnreadChatsQuery(ownerId: string): SummaryQuery {
  return {
    collection: 'chatSummaries',
    where: [
      ['ownerId', '==', ownerId],
      ['hasUnread', '==', true],
    ],
    limit: LIMITS.queryLimit,
  };
}
