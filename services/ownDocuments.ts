import { deleteDoc, doc, setDoc } from 'firebase/firestore';

import { connectionStore } from '@/services/connection';
import { getFirebase } from '@/services/firebase';
import { createRefusal, type Refusal } from '@/shared/refusals';
import type { CollectionName, DocumentOf } from '@/shared/store/collections';

// Direct writes of the few documents that only their owner uses, such as settings and saved listings.
// Each resolves to null on success and never rejects.

export async function runWrite(write: () => Promise<void>): Promise<Refusal | null> {
  // Firestore would queue an offline write in memory only, and lose it when the app closes.
  if (connectionStore.getState().isOffline) return createRefusal('offline');
  try {
    await write();
    return null;
  } catch {
    return createRefusal('notSaved');
  }
}

export function writeOwnDocument<Name extends CollectionName>(
  collection: Name,
  document: DocumentOf<Name>,
): Promise<Refusal | null> {
  return runWrite(() => setDoc(doc(getFirebase().firestore, collection, document.id), document));
}

export function deleteOwnDocument(collection: CollectionName, id: string): Promise<Refusal | null> {
  return runWrite(() => deleteDoc(doc(getFirebase().firestore, collection, id)));
}
