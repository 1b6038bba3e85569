import type { MemberContent, Message } from './documents';

/** Replaces the content of a message whose sender has deleted their account. */
export const REMOVED_MESSAGE_FIELDS = { kind: 'event', text: 'Message removed', senderId: null } as const;

/** True for a text or a photo, and false for a term card or an event. */
export function isMemberMessage(message: Message): message is Message & MemberContent {
  return message.kind === 'text' || message.kind === 'photo';
}
