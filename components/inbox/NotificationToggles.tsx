import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TOPIC_ICONS } from '@/components/inbox/topicIcons';
import { PermissionNotice } from '@/components/photos/PermissionNotice';
import { ErrorState, ListSkeleton, RowGroup, showToast, SwitchRow } from '@/components/ui';
import { useIsNotificationDenied } from '@/hooks/inbox/useIsNotificationDenied';
import { useMutedTopics } from '@/hooks/inbox/useMutedTopics';
import { useIsOffline } from '@/hooks/useIsOffline';
import { OPTIONAL_TOPICS } from '@/shared/inbox/notifier';
import { REFUSALS } from '@/shared/refusals';

type OptionalTopic = (typeof OPTIONAL_TOPICS)[number];

const TOPIC_LABELS: Record<OptionalTopic, { title: string; subtitle: string }> = {
  deals: { title: 'Deals', subtitle: 'Offers, terms and each step to the handover' },
  messages: { title: 'Messages', subtitle: 'Texts and photos in your chats' },
  money: { title: 'Money', subtitle: 'Payments, refunds and payouts' },
  people: { title: 'People', subtitle: 'New followers and follow requests' },
  routeAlerts: { title: 'Route alerts', subtitle: 'Matches for your trips, requests and searches' },
};

const FOOTNOTE =
  'What you switch off stays in your inbox, with no alert or badge. We always tell you about the safety of your account.';
const PERMISSION_MESSAGE =
  'Notifications are off for Valisa, so you only see badges in the app. Allow them in your phone’s settings.';

export function NotificationToggles(): ReactElement {
  const { mutedTopics, setTopicMuted, isLoading, error, retry } = useMutedTopics();
  const isPermissionDenied = useIsNotificationDenied();
  const isOffline = useIsOffline();

  async function toggleTopic(topic: OptionalTopic, isOn: boolean): Promise<void> {
    const refusal = await setTopicMuted(topic, !isOn);
    if (refusal) showToast(refusal.message, 'danger');
  }

  if (isLoading) return <ListSkeleton layout="rows" count={OPTIONAL_TOPICS.length} />;
  if (error) return <ErrorState message={error} onRetry={retry} />;
  return (
    <View className="gap-4">
      {isPermissionDenied && <PermissionNotice message={PERMISSION_MESSAGE} />}
      <RowGroup title="Tell me about" footnote={isOffline ? REFUSALS.offline : FOOTNOTE}>
        {OPTIONAL_TOPICS.map((topic) => (
          <SwitchRow
            key={topic}
            {...TOPIC_LABELS[topic]}
            icon={TOPIC_ICONS[topic]}
            value={!mutedTopics.includes(topic)}
            isDisabled={isOffline}
            onChange={(isOn) => void toggleTopic(topic, isOn)}
          />
        ))}
      </RowGroup>
    </View>
  );
}
