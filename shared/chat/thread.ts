import * as z from 'zod';

import { idSchema } from '../store/id';
import type { ChatSummary } from './documents';

/** How a member addresses a thread: by its deal or, for a direct thread, by the other member. */
export const threadAddressSchema = z.union([
  z.strictObject({ dealId: idSchema }),
  z.strictObject({ recipientId: idSchema }),
]);
export type ThreadAddress = z.infer<typeof threadAddressSchema>;

export function getDirectThreadId(firstId: string, secondId: string): string {
  return [firstId, secondId].sort().join('_');
}

/** Returns the path of the document that the thread's messages are stored under. */
export function getThreadPath(memberId: string, address: ThreadAddress): string {
  return 'dealId' in address
    ? `deals/${address.dealId}`
    : `threads/${getDirectThreadId(memberId, address.recipientId)}`;
}

export function getMessagePath(threadPath: string, messageId: string): string {
  return `${threadPath}/messages/${messageId}`;
}

/** Returns `threadPath` in a form that can be part of a document id. */
export function getThreadKey(threadPath: string): string {
  return threadPath.replace('/', '_');
}

export function getChatSummaryId(ownerId: string, threadPath: string): string {
  return `${ownerId}_${getThreadKey(threadPath)}`;
}

export function getThreadAddress({
  deal,
  otherMemberId,
}: Pick<ChatSummary, 'deal' | 'otherMemberId'>): ThreadAddress {
  return deal ? { dealId: deal.id } : { recipientId: otherMemberId };
}

/** Returns the app route of a thread. */
export function getChatLink(address: ThreadAddress): string {
  return 'dealId' in address ? `/deals/${address.dealId}/chat` : `/chats/${address.recipientId}`;
}
