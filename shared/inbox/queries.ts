import { LIMITS } from '../limits';
import type { QueryFilter, QuerySpec } from '../store/query';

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

function buildUnreadItemsQuery(ownerId: string, filter: QueryFilter<'inboxItems'>): InboxQuery {
  return {
    collection: 'inboxItems',
    where: [['ownerId', '==', ownerId], ['isRead', '==', false], filter],
    limit: LIMITS.queryLimit,
  };
}

export function buildUnreadTopicsQuery(ownerId: string, topics: readonly string[]): InboxQuery {
  return buildUnreadItemsQuery(ownerId, ['topic', 'in', topics]);
}

/** The unread items that open the route `link`. */
export function buildUnreadLinkQuery(ownerId: string, link: string): InboxQuery {
  return buildUnreadItemsQuery(ownerId, ['link', '==', link]);
}
