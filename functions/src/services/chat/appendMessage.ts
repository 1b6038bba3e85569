import { FieldValue } from 'firebase-admin/firestore';

import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { MessageContent } from '@/shared/chat/documents';

/**
 * Writes a server-made message under `threadPath`, such as "deals/abc". Its time is the commit time,
 * like that of the text messages that members write, so that the two kinds sort together.
 */
export function appendMessage(
  unit: UnitOfWork,
  threadPath: string,
  senderId: string | null,
  content: MessageContent,
): void {
  const path = `${threadPath}/messages/${unit.createId()}`;
  unit.setAtPath(path, { ...content, senderId, createdAt: FieldValue.serverTimestamp() });
}
