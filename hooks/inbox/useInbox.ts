import { useMemberId } from '@/contexts/MemberIdContext';
import { type LiveList, useLiveList } from '@/hooks/data/useLiveList';
import { markInboxItemsRead } from '@/services/inbox/markInboxItemsRead';
import type { InboxItem } from '@/shared/inbox/documents';
import { NOTIFICATION_TOPICS } from '@/shared/inbox/notifier';
import { buildInboxQuery, buildUnreadLinkQuery, buildUnreadTopicsQuery } from '@/shared/inbox/queries';
import type { Refusal } from '@/shared/refusals';

interface Inbox {
  list: LiveList<InboxItem>;
  /** Marks every item that opens `link`. */
  markLinkRead: (link: string) => Promise<Refusal | null>;
  markAllRead: () => Promise<Refusal | null>;
}

export function useInbox(): Inbox {
  const memberId = useMemberId();
  return {
    list: useLiveList(buildInboxQuery(memberId)),
    markLinkRead: (link) => markInboxItemsRead(buildUnreadLinkQuery(memberId, NOTIFICATION_TOPICS, link)),
    markAllRead: () => markInboxItemsRead(buildUnreadTopicsQuery(memberId, NOTIFICATION_TOPICS)),
  };
}
