import { consumeRateLimit } from '@/functions/src/commands/rateLimit';
import { writeMessage } from '@/functions/src/services/chat/appendMessage';
import { requirePartyDeal } from '@/functions/src/services/deals/partyDeal';
import { assertNotBlocked } from '@/functions/src/services/people/blockGuard';
import { attachPhotos } from '@/functions/src/services/photos/attachments';
import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { MessageEnvelope } from '@/shared/chat/commands';
import type { MemberContent } from '@/shared/chat/documents';
import { getDirectThreadId, getMessagePath, getThreadPath, type ThreadAddress } from '@/shared/chat/thread';
import type { EmptyResult } from '@/shared/commands/definition';
import { getOtherPartyId } from '@/shared/deals/roles';
import { throwRefusal } from '@/shared/refusals';

async function resolveRecipient(
  unit: UnitOfWork,
  senderId: string,
  thread: ThreadAddress,
): Promise<{ recipientId: string; isActiveDeal: boolean }> {
  if ('recipientId' in thread) return { recipientId: thread.recipientId, isActiveDeal: false };
  const { deal } = await requirePartyDeal(unit, thread.dealId, senderId);
  return { recipientId: getOtherPartyId(deal, senderId), isActiveDeal: deal.isActive };
}

async function assertReachable(unit: UnitOfWork, senderId: string, recipientId: string): Promise<void> {
  if (recipientId === senderId) throwRefusal('messageToSelf');
  const [recipient] = await Promise.all([
    unit.get('users', recipientId),
    assertNotBlocked(unit, senderId, recipientId),
  ]);
  if (!recipient) throwRefusal('memberUnavailable');
}

async function ensureDirectThread(unit: UnitOfWork, senderId: string, recipientId: string): Promise<void> {
  const id = getDirectThreadId(senderId, recipientId);
  if (await unit.get('threads', id)) return;

  const sender = await unit.require('users', senderId);
  if (sender.suspended) throwRefusal('accountSuspended');
  await consumeRateLimit(unit, senderId, 'conversations');
  unit.set('threads', { id, memberIds: [senderId, recipientId], createdAt: unit.now });
}

/** Writes a member's message. It succeeds without a change when the thread already has `messageId`. */
export async function sendMessage(
  unit: UnitOfWork,
  senderId: string,
  { thread, messageId }: MessageEnvelope,
  content: MemberContent,
): Promise<EmptyResult> {
  const messagePath = getMessagePath(getThreadPath(senderId, thread), messageId);
  const { recipientId, isActiveDeal } = await resolveRecipient(unit, senderId, thread);
  if (await unit.existsAtPath(messagePath)) return {};

  if (!isActiveDeal) await assertReachable(unit, senderId, recipientId);
  if ('recipientId' in thread) await ensureDirectThread(unit, senderId, recipientId);
  if (content.kind === 'photo') {
    await attachPhotos(unit, [content.photoId], {
      ownerId: senderId,
      documentPath: messagePath,
      audience: { memberIds: [senderId, recipientId], includesModerators: false },
    });
  }
  writeMessage(unit, messagePath, senderId, content);
  return {};
}
