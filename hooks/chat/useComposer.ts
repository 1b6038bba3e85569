import { useEffect, useState } from 'react';

import { useMemberId } from '@/contexts/MemberIdContext';
import { sendNewMessage } from '@/services/chat/sendOutbox';
import { readCache, writeCache } from '@/services/storage/cache';
import { messageTextSchema } from '@/shared/chat/commands';
import { getThreadPath, type ThreadAddress } from '@/shared/chat/thread';

interface Composer {
  text: string;
  canSendText: boolean;
  changeText: (text: string) => void;
  sendText: () => void;
  sendPhotos: (photoIds: string[]) => void;
}

/**
 * The text being typed in a thread. It is saved as it changes, so it survives leaving the screen.
 * `initialText` applies only when no text is saved.
 */
export function useComposer(thread: ThreadAddress, initialText: string): Composer {
  const senderId = useMemberId();
  const cacheKey = `composer:${getThreadPath(senderId, thread)}`;
  const [text, setText] = useState('');
  const validText = messageTextSchema.safeParse(text).data;

  useEffect(() => {
    void readCache<string>(senderId, cacheKey).then((savedText = '') => {
      setText((typedText) => typedText || savedText || initialText);
    });
  }, [senderId, cacheKey, initialText]);

  function changeText(newText: string): void {
    setText(newText);
    writeCache(senderId, cacheKey, newText);
  }

  function sendText(): void {
    if (validText === undefined) return;
    sendNewMessage({ senderId, thread, content: { kind: 'text', text: validText } });
    changeText('');
  }

  function sendPhotos(photoIds: string[]): void {
    for (const photoId of photoIds) sendNewMessage({ senderId, thread, content: { kind: 'photo', photoId } });
  }

  return { text, canSendText: validText !== undefined, changeText, sendText, sendPhotos };
}
