import { useMemberId } from '@/contexts/MemberIdContext';
import { useLiveDocument } from '@/hooks/data/useLiveDocument';
import type { LoadStatus } from '@/hooks/data/useLiveSource';
import { writeOwnDocument } from '@/services/ownDocuments';
import type { NotificationTopic } from '@/shared/inbox/notifier';
import type { Refusal } from '@/shared/refusals';

interface MutedTopics extends LoadStatus {
  mutedTopics: NotificationTopic[];
  setTopicMuted: (topic: NotificationTopic, isMuted: boolean) => Promise<Refusal | null>;
}

export function useMutedTopics(): MutedTopics {
  const memberId = useMemberId();
  const { data: settings, ...status } = useLiveDocument('settings', memberId);
  const mutedTopics = settings?.mutedTopics ?? [];

  function setTopicMuted(topic: NotificationTopic, isMuted: boolean): Promise<Refusal | null> {
    const otherTopics = mutedTopics.filter((mutedTopic) => mutedTopic !== topic);
    return writeOwnDocument('settings', {
      id: memberId,
      ownerId: memberId,
      mutedTopics: isMuted ? [...otherTopics, topic] : otherTopics,
    });
  }

  return { ...status, mutedTopics, setTopicMuted };
}
