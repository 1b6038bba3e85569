import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button, Card, ConfirmSheet, type StatusTone, Tag, Text } from '@/components/ui';
import type { Draft, DraftCommandName } from '@/hooks/drafts/useMemberDrafts';

const EDITOR_ROUTES: Record<DraftCommandName, string> = {
  publishRequest: '/requests/new',
  publishOffer: '/offers/new',
  publishTrip: '/trips/new',
};

const SENT_DRAFT_WARNING =
  'It may have been published already. If so, you can delete it once you are online.';
const QUEUED_DESCRIPTION = 'It will be published once you are online.';
const DRAFT_STATUS_DISPLAY: Record<
  Draft['status'],
  { label: string; tone: StatusTone; description?: string }
> = {
  editing: { label: 'Draft', tone: 'neutral', description: 'Only you can see it until you publish it.' },
  queued: { label: 'Draft, waiting to publish', tone: 'info', description: QUEUED_DESCRIPTION },
  sent: { label: 'Draft, waiting to publish', tone: 'info', description: QUEUED_DESCRIPTION },
  refused: { label: 'Draft, not published', tone: 'danger' },
};

export function DraftCard({ draft, onDiscard }: { draft: Draft; onDiscard: () => void }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const { label, tone, description } = DRAFT_STATUS_DISPLAY[draft.status];
  const removalMessage = `“${draft.title}” will be removed from this phone.`;

  return (
    <Card>
      <Tag label={label} tone={tone} />
      <Text variant="bodyStrong" numberOfLines={2}>
        {draft.title}
      </Text>
      <Text variant="small" tone={draft.refusal ? 'danger' : 'secondary'}>
        {draft.refusal?.message ?? description}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {draft.status !== 'sent' && (
          <Button
            label="Edit draft"
            variant="secondary"
            isCompact
            onPress={() => router.push(`${EDITOR_ROUTES[draft.commandName]}?draftId=${draft.id}`)}
          />
        )}
        <Button label="Discard" variant="quietDanger" isCompact onPress={() => setIsConfirming(true)} />
      </View>
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Discard this draft?"
        message={draft.status === 'sent' ? `${removalMessage} ${SENT_DRAFT_WARNING}` : removalMessage}
        confirmLabel="Discard draft"
        isDestructive
        onConfirm={onDiscard}
      />
    </Card>
  );
}
