import type { ChatSummary, Message } from './documents';

const PREVIEW_LENGTH = 120;
/** One more than a badge displays. */
const MAX_UNREAD_COUNT = 100;

type SummaryState = Pick<
  ChatSummary,
  'preview' | 'lastSenderId' | 'lastMessageAt' | 'readAt' | 'unreadMessageIds' | 'hasUnread'
>;

export const EMPTY_SUMMARY_STATE: SummaryState = {
  preview: '',
  lastSenderId: null,
  lastMessageAt: 0,
  readAt: 0,
  unreadMessageIds: [],
  hasUnread: false,
};

function formatPreview(message: Message): string {
  if (message.kind === 'photo') return 'Photo';
  if (message.kind === 'proposal') return 'Proposed terms';
  // Cut by code point: half of a surrogate pair is not valid UTF-8.
  return Array.from(message.text.replace(/\s+/g, ' ')).slice(0, PREVIEW_LENGTH).join('');
}

/** True for a message that the other member sent after `readAt`. Events never count as unread. */
export function isUnreadMessage(message: Message, ownerId: string, readAt: number): boolean {
  return message.kind !== 'event' && message.senderId !== ownerId && message.createdAt > readAt;
}

/** Adds `message` to the summary of `ownerId`. The result does not depend on the order or on repeats. */
export function addMessageToSummary(state: SummaryState, ownerId: string, message: Message): SummaryState {
  const unreadIds = new Set(state.unreadMessageIds);
  if (isUnreadMessage(message, ownerId, state.readAt)) unreadIds.add(message.id);
  const counted = {
    ...state,
    unreadMessageIds: [...unreadIds].slice(-MAX_UNREAD_COUNT),
    hasUnread: unreadIds.size > 0,
  };
  if (message.createdAt < state.lastMessageAt) return counted;
  return {
    ...counted,
    preview: formatPreview(message),
    lastSenderId: message.kind === 'event' ? null : message.senderId,
    lastMessageAt: message.createdAt,
  };
}

/** True when showing `latestMessage` reads something. It may be newer than `summary`, which a trigger writes. */
export function isReadMarkDue(
  summary: Pick<ChatSummary, 'ownerId' | 'lastMessageAt' | 'readAt' | 'hasUnread'>,
  latestMessage: Message,
): boolean {
  if (latestMessage.createdAt < summary.lastMessageAt) return false;
  return summary.hasUnread || isUnreadMessage(latestMessage, summary.ownerId, summary.readAt);
}
