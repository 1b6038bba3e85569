import { arrayRemove, arrayUnion, doc, setDoc } from 'firebase/firestore';

import { getFirebase } from '@/services/firebase';
import { runWrite } from '@/services/ownDocuments';
import type { Refusal } from '@/shared/refusals';

/** Changes one entry without reading the list, so it cannot undo a change made on another device. */
export function setListingSaved(
  memberId: string,
  listingPath: string,
  isSaved: boolean,
): Promise<Refusal | null> {
  const reference = doc(getFirebase().firestore, 'savedListings', memberId);
  const listingPaths = isSaved ? arrayUnion(listingPath) : arrayRemove(listingPath);
  return runWrite(() =>
    setDoc(reference, { id: memberId, ownerId: memberId, listingPaths }, { merge: true }),
  );
}
