import { Image } from 'expo-image';
import { onIdTokenChanged } from 'firebase/auth';
import { createStore } from 'zustand/vanilla';

import { getFirebase } from '@/services/firebase';
import { closeLiveSources } from '@/services/liveData/registry';
import { pendingPhotos } from '@/services/photos/pendingPhotos';
import { clearCache } from '@/services/storage/cache';

const LAST_MEMBER_ID_KEY = 'lastMemberId';

interface SessionState {
  /** Undefined until the stored sign-in has been read, and null when signed out. */
  memberId: string | null | undefined;
  idToken: string | null;
}

export const sessionStore = createStore<SessionState>(() => ({ memberId: undefined, idToken: null }));

function setMemberId(memberId: string | null): void {
  const previousMemberId = sessionStore.getState().memberId;
  if (memberId === previousMemberId) return;
  if (previousMemberId) {
    closeLiveSources();
    pendingPhotos.clear();
  }
  sessionStore.setState({ memberId, idToken: null });
}

/** Firebase Auth contacts the server before it reports a stored sign-in, which can take a minute on a stalled network. */
async function restoreLastMemberId(): Promise<void> {
  const memberId = await getFirebase().signInStorage.getItem(LAST_MEMBER_ID_KEY);
  if (memberId && sessionStore.getState().memberId === undefined) setMemberId(memberId);
}

/** Clears the previous member's caches before replacing their id, so an interrupted sign-out resumes at the next start. */
async function storeLastMemberId(memberId: string | null): Promise<void> {
  const { signInStorage } = getFirebase();
  const previousMemberId = await signInStorage.getItem(LAST_MEMBER_ID_KEY);
  if (memberId === previousMemberId) return;
  if (previousMemberId) {
    await Promise.allSettled([
      clearCache(previousMemberId),
      Image.clearMemoryCache(),
      Image.clearDiskCache(),
    ]);
  }
  if (memberId) await signInStorage.setItem(LAST_MEMBER_ID_KEY, memberId);
  else await signInStorage.removeItem(LAST_MEMBER_ID_KEY);
}

/** Synchronizes `sessionStore` with Firebase Auth. Returns the function that unsubscribes. */
export function watchSession(): () => void {
  const { auth } = getFirebase();
  // Storage operations run in order. After a failed one, the next start waits for Firebase Auth.
  let storageQueue = restoreLastMemberId().catch(() => undefined);

  return onIdTokenChanged(auth, (user) => {
    const memberId = user?.uid ?? null;
    setMemberId(memberId);
    storageQueue = storageQueue.then(() => storeLastMemberId(memberId)).catch(() => undefined);
    user?.getIdToken().then(
      (idToken) => auth.currentUser === user && sessionStore.setState({ idToken }),
      // An expired token cannot be refreshed offline. This listener runs again once it is.
      () => undefined,
    );
  });
}
