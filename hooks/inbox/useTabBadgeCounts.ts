import { useUnsentThreads } from '@/hooks/chat/useUnsentThreads';
import { useMyTurnCount } from '@/hooks/deals/useMyTurnCount';
import { useBadgeTopics, useUnreadChatCount, useUnreadInboxCount } from '@/hooks/inbox/useBadgeCounts';

/** The topics whose screens are reached through Profile. */
const PROFILE_TOPICS = ['money', 'people', 'account'] as const;

/** Returns the badge count of each tab that has a badge, by route name. */
export function useTabBadgeCounts(): Record<string, number> {
  const myTurnCount = useMyTurnCount();
  return {
    deals: useBadgeTopics().includes('deals') ? myTurnCount : 0,
    chats: useUnreadChatCount() + useUnsentThreads().length,
    profile: useUnreadInboxCount(PROFILE_TOPICS),
  };
}
