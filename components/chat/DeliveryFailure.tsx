import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button, ConfirmSheet, FieldMessage } from '@/components/ui';
import { useOutboxActions } from '@/hooks/chat/useOutboxActions';
import { useIsOffline } from '@/hooks/useIsOffline';
import type { OutboxEntry } from '@/shared/chat/outboxEntry';

/** Says why a message has not been sent, with Retry and Discard. */
export function DeliveryFailure({ entry }: { entry: OutboxEntry }): ReactElement {
  const { retryEntry, discardEntry } = useOutboxActions(entry);
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);
  const reason = entry.delivery.status === 'failed' ? entry.delivery.reason : null;

  return (
    <View className="max-w-[85%] items-end">
      {reason === null && isOffline ? (
        <FieldMessage hint="Not sent yet. It goes out when you are back online." />
      ) : (
        <FieldMessage error={`Not sent. ${reason ?? 'Check your connection.'}`} />
      )}
      <View className="-mr-3 flex-row flex-wrap justify-end">
        <Button label="Discard" variant="quietDanger" isCompact onPress={() => setIsConfirming(true)} />
        {!isOffline && <Button label="Retry" variant="quiet" isCompact onPress={retryEntry} />}
      </View>
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Discard this message?"
        message="Valisa will stop trying to send it, and remove it from this phone."
        confirmLabel="Discard message"
        isDestructive
        onConfirm={discardEntry}
      />
    </View>
  );
}
