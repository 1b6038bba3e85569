import { LIMITS } from '../limits';
import type { QuerySpec } from '../store/query';

type InboxQuery = QuerySpec<'inboxItems'>;

export function buildInboxQuery(ownerId: string): InboxQuery {
  return {
    collection: 'inboxItems',
    where: [['ownerId', '==', ownerId]],
    orderBy: ['createdAt', 'desc'],
    limit: LIMITS.pageSize,
  };
}

export function buildLatestInboxChangeQuery(ownerId: string): InboxQuery {
  return { ...buildInboxQuery(ownerId), orderBy: ['changedAt', 'desc'], limit: 1 };
}

export function buildUnreadTopicsQuery(ownerId: string, topics: readonly string[]): InboxQuery {
  return {
    collection: 'inboxItems',
    where: [
      ['ownerId', '==', ownerId],
      ['isRead', '==', false],
      ['topic', 'in', topics],
    ],
    limit: LIMITS.queryLimit,
  };
}

/** The unread items of `topics` that open the route `link`. */
export function buildUnreadLinkQuery(ownerId: string, topics: readonly string[], link: string): InboxQuery {
  const query = buildUnreadTopicsQuery(ownerId, topics);
  return { ...query, where: [...query.where, ['link', '==', link]] };
}
