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
    void clearCache(previousMemberId);
    void Image.clearMemoryCache();
    void Image.clearDiskCache();
  }
  sessionStore.setState({ memberId, idToken: null });
}

/** Firebase Auth contacts the server before it reports a stored sign-in, which can take a minute on a dead network. */
async function restoreLastMemberId(): Promise<void> {
  const memberId = await getFirebase().signInStorage.getItem(LAST_MEMBER_ID_KEY);
  if (memberId && sessionStore.getState().memberId === undefined) setMemberId(memberId);
}

/** Keeps `sessionStore` in step with Firebase Auth. Returns the function that stops it. */
export function watchSession(): () => void {
  const { auth, signInStorage } = getFirebase();
  void restoreLastMemberId();

  return onIdTokenChanged(auth, (user) => {
    setMemberId(user?.uid ?? null);
    void (user
      ? signInStorage.setItem(LAST_MEMBER_ID_KEY, user.uid)
      : signInStorage.removeItem(LAST_MEMBER_ID_KEY));
    user?.getIdToken().then(
      (idToken) => auth.currentUser === user && sessionStore.setState({ idToken }),
      // An expired token cannot be refreshed offline. This listener runs again once it is.
      () => undefined,
    );
  });
}
