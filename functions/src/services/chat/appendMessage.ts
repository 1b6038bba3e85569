import { FieldValue } from 'firebase-admin/firestore';

import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { MessageContent } from '@/shared/chat/documents';
import { getMessagePath } from '@/shared/chat/thread';

/** The time is the commit time, like that of the texts that members write, so that the two sort together. */
export function writeMessage(
  unit: UnitOfWork,
  messagePath: string,
  senderId: string | null,
  content: MessageContent,
): void {
  unit.setAtPath(messagePath, { ...content, senderId, createdAt: FieldValue.serverTimestamp() });
}

/** Writes a term card or an event under `threadPath`, such as "deals/abc". */
export function appendMessage(
  unit: UnitOfWork,
  threadPath: string,
  senderId: string | null,
  content: MessageContent,
): void {
  writeMessage(unit, getMessagePath(threadPath, unit.createId()), senderId, content);
}
