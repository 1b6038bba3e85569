import { useMemo } from 'react';

import { useMemberId } from '@/contexts/MemberIdContext';
import { useLiveSource } from '@/hooks/data/useLiveSource';
import { useMutedTopics } from '@/hooks/inbox/useMutedTopics';
import { type CountSpec, getCountSource } from '@/services/inbox/liveCount';
import { buildLatestChatChangeQuery, buildUnreadChatsQuery } from '@/shared/chat/queries';
import { NOTIFICATION_TOPICS, type NotificationTopic } from '@/shared/inbox/notifier';
import { buildLatestInboxChangeQuery, buildUnreadTopicsQuery } from '@/shared/inbox/queries';
import type { CollectionName } from '@/shared/store/collections';

/** `spec` is compared by value; null counts as 0. */
function useLiveCount<Name extends CollectionName>(spec: CountSpec<Name> | null): number {
  const memberId = useMemberId();
  const serializedSpec = spec && JSON.stringify(spec);
  const source = useMemo(
    () => (serializedSpec ? getCountSource(memberId, JSON.parse(serializedSpec) as CountSpec<Name>) : null),
    [memberId, serializedSpec],
  );
  return useLiveSource(source, () => true).state?.count ?? 0;
}

/** Returns the topics that may raise a badge. There are none until the toggles have loaded. */
export function useBadgeTopics(): NotificationTopic[] {
  const { mutedTopics, isLoading } = useMutedTopics();
  return isLoading ? [] : NOTIFICATION_TOPICS.filter((topic) => !mutedTopics.includes(topic));
}

/** Counts the unread inbox items of those `topics` that the member has not switched off. */
export function useUnreadInboxCount(topics: readonly NotificationTopic[] = NOTIFICATION_TOPICS): number {
  const memberId = useMemberId();
  const countedTopics = useBadgeTopics().filter((topic) => topics.includes(topic));
  const spec = {
    countQuery: buildUnreadTopicsQuery(memberId, countedTopics),
    changeQuery: buildLatestInboxChangeQuery(memberId),
  };
  return useLiveCount(countedTopics.length > 0 ? spec : null);
}

export function useUnreadChatCount(): number {
  const memberId = useMemberId();
  const spec = {
    countQuery: buildUnreadChatsQuery(memberId),
    changeQuery: buildLatestChatChangeQuery(memberId),
  };
  return useLiveCount(useBadgeTopics().includes('messages') ? spec : null);
}
