import type { Backend } from '@/functions/src/backend';
import { type MemberChat, updateChatSummary } from '@/functions/src/services/chat/updateChatSummary';
import { recordDealActivity } from '@/functions/src/services/deals/updateDeal';
import { readDocument } from '@/functions/src/store/read';
import { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { Message } from '@/shared/chat/documents';
import { isMemberMessage } from '@/shared/chat/message';
import type { Deal } from '@/shared/deals/documents';
import { HOUR_MS } from '@/shared/limits';

/** Chat writes a deal at most this often, so that it rarely contends with a deal command. */
const DEAL_ACTIVITY_INTERVAL_MS = HOUR_MS;

export interface ThreadReference {
  collection: 'deals' | 'threads';
  id: string;
}

function listMemberChats(threadPath: string, memberIds: string[], deal: Deal | null): MemberChat[] {
  const [firstId, secondId] = memberIds;
  if (!firstId || !secondId) return [];
  const common = { threadPath, deal: deal && { id: deal.id, title: deal.title } };
  return [
    { ...common, ownerId: firstId, otherMemberId: secondId },
    { ...common, ownerId: secondId, otherMemberId: firstId },
  ];
}

function isActivityRecordDue(deal: Deal, now: number): boolean {
  return deal.state === 'negotiating' && now - deal.timerStartedAt >= DEAL_ACTIVITY_INTERVAL_MS;
}

/** Updates both members' Chats lists and inboxes. Calls may repeat and arrive in any order. */
export async function handleNewMessage(
  backend: Backend,
  { collection, id }: ThreadReference,
  message: Message,
): Promise<void> {
  // Read outside the transactions, so that they hold no lock on the deal.
  const [thread, now] = await Promise.all([
    readDocument(backend.firestore, collection, id),
    backend.getTime(),
  ]);
  if (!thread) return;

  const deal = 'state' in thread ? thread : null;
  await Promise.all(
    listMemberChats(`${collection}/${id}`, thread.memberIds, deal).map((chat) =>
      UnitOfWork.run(backend, now, (unit) => updateChatSummary(unit, chat, message)),
    ),
  );
  if (deal && isMemberMessage(message) && isActivityRecordDue(deal, now)) {
    await UnitOfWork.run(backend, now, (unit) => recordDealActivity(unit, deal.id));
  }
}
