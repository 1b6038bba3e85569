import type { HandlerTable } from '@/functions/src/commands/handler';
import { sendMessage } from '@/functions/src/services/chat/sendMessage';
import type { chatCommands } from '@/shared/chat/commands';

export const chatHandlers: HandlerTable<typeof chatCommands> = {
  sendTextMessage: (unit, memberId, { text, ...envelope }) =>
    sendMessage(unit, memberId, envelope, { kind: 'text', text }),
  sendPhotoMessage: (unit, memberId, { photoId, ...envelope }) =>
    sendMessage(unit, memberId, envelope, { kind: 'photo', photoId }),
};
