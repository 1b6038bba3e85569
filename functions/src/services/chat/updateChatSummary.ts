import { FieldValue } from 'firebase-admin/firestore';

import { hasAccount } from '@/functions/src/services/inbox/hasAccount';
import { notifyMemberMerged } from '@/functions/src/services/inbox/notifyMember';
import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { ChatSummary, Message } from '@/shared/chat/documents';
import { isMemberMessage, REMOVED_MESSAGE_FIELDS } from '@/shared/chat/message';
import { addMessageToSummary, EMPTY_SUMMARY_STATE, isUnreadMessage } from '@/shared/chat/summary';
import { getChatLink, getChatSummaryId, getThreadAddress, getThreadKey } from '@/shared/chat/thread';
import type { NotificationEvent } from '@/shared/inbox/notifier';

/** A thread as one of its two members sees it. */
export interface MemberChat extends Pick<ChatSummary, 'ownerId' | 'otherMemberId' | 'deal'> {
  threadPath: string;
}

/** Members type meeting places in chat, so the event never quotes a message. */
function buildMessageEvent(chat: MemberChat, messageCount: number): NotificationEvent {
  return {
    topic: 'messages',
    title: messageCount === 1 ? '{name} sent you a message' : `{name} sent you ${messageCount} messages`,
    body: chat.deal?.title ?? 'Open the chat to reply.',
    link: getChatLink(getThreadAddress(chat)),
    actorId: chat.otherMemberId,
  };
}

/** Adds `message` to one member's Chats list and, when it is new to them, to their inbox. It is idempotent. */
export async function updateChatSummary(unit: UnitOfWork, chat: MemberChat, message: Message): Promise<void> {
  const { threadPath, ownerId, otherMemberId, deal } = chat;
  const id = getChatSummaryId(ownerId, threadPath);
  const [stored, ownerExists, senderExists] = await Promise.all([
    unit.get('chatSummaries', id),
    hasAccount(unit, ownerId),
    message.senderId === null || hasAccount(unit, message.senderId),
  ]);
  if (!ownerExists) return;

  // A late delivery must not restore a text that the deletion of its sender has erased.
  const current = senderExists ? message : { ...message, ...REMOVED_MESSAGE_FIELDS };
  const state = addMessageToSummary(stored ?? EMPTY_SUMMARY_STATE, ownerId, current);
  const summary: Omit<ChatSummary, 'changedAt'> = { ...state, id, ownerId, otherMemberId, deal };
  unit.setAtPath(`chatSummaries/${id}`, { ...summary, changedAt: FieldValue.serverTimestamp() });

  // The deal has already written the inbox item of a term card.
  if (isMemberMessage(current) && isUnreadMessage(current, ownerId, state.readAt)) {
    await notifyMemberMerged(unit, ownerId, {
      mergeKey: `chat_${getThreadKey(threadPath)}`,
      sourceId: message.id,
      buildEvent: (messageCount) => buildMessageEvent(chat, messageCount),
    });
  }
}
