import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SendPhotosButton } from '@/components/chat/SendPhotosButton';
import { BareInput, FieldMessage, IconButton } from '@/components/ui';
import { useComposer } from '@/hooks/chat/useComposer';
import type { ThreadAddress } from '@/shared/chat/thread';
import { LIMITS } from '@/shared/limits';

/** The counter appears from this length on. */
const COUNTER_START_LENGTH = LIMITS.messageLength - 200;

function LengthCounter({ length }: { length: number }): ReactElement | null {
  if (length < COUNTER_START_LENGTH) return null;
  const counter = `${length.toLocaleString('en')} of ${LIMITS.messageLength.toLocaleString('en')} characters`;
  if (length <= LIMITS.messageLength) return <FieldMessage hint={counter} />;
  return <FieldMessage error={`${counter}. Shorten it, or send it in parts.`} />;
}

/** The route parameter `subject`, a listing's title, starts the message. */
export function MessageComposer({ thread }: { thread: ThreadAddress }): ReactElement {
  const { subject } = useLocalSearchParams<{ subject?: string }>();
  const initialText = subject ? `About “${subject}”: ` : '';
  const { text, canSendText, changeText, sendText, sendPhotos } = useComposer(thread, initialText);
  return (
    <>
      <LengthCounter length={text.trim().normalize().length} />
      <View className="flex-row items-end gap-1.5">
        <SendPhotosButton onSend={sendPhotos} />
        <BareInput
          aria-label="Message"
          placeholder="Message"
          multiline
          value={text}
          onChangeText={changeText}
          className="max-h-32 flex-1 rounded-lg bg-fill px-4 web:[field-sizing:content]"
        />
        <IconButton
          icon="arrow-up"
          label="Send message"
          variant="filled"
          isDisabled={!canSendText}
          onPress={sendText}
        />
      </View>
    </>
  );
}
