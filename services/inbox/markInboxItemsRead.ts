import { getDocsFromServer, serverTimestamp, writeBatch } from 'firebase/firestore';

import { getFirebase } from '@/services/firebase';
import { buildQuery } from '@/services/liveData/buildQuery';
import { createRefusal, type Refusal } from '@/shared/refusals';
import type { QuerySpec } from '@/shared/store/query';

async function writeReadMarks(unreadQuery: QuerySpec<'inboxItems'>): Promise<void> {
  const { docs } = await getDocsFromServer(buildQuery(unreadQuery));
  const batch = writeBatch(getFirebase().firestore);
  for (const { ref } of docs) batch.update(ref, { isRead: true, changedAt: serverTimestamp() });
  await batch.commit();
  if (docs.length === unreadQuery.limit) await writeReadMarks(unreadQuery);
}

/** Marks every match of `unreadQuery` as read, page by page. Resolves to null on success and never rejects. */
export function markInboxItemsRead(unreadQuery: QuerySpec<'inboxItems'>): Promise<Refusal | null> {
  return writeReadMarks(unreadQuery).then(
    () => null,
    () => createRefusal('notSaved'),
  );
}
