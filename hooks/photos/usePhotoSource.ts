import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useIsOffline } from '@/hooks/useIsOffline';
import { getPhotoSource, type PhotoSource } from '@/services/photos/photoSource';
import { sessionStore } from '@/services/session';
import type { PhotoSize } from '@/shared/photos/documents';

/** `isPrivate` marks a receipt, a chat photo or evidence, which is fetched with the member's ID token. */
export function usePhotoSource(
  photoId: string | null,
  size: PhotoSize,
  isPrivate = false,
): PhotoSource | null {
  const idToken = useStore(sessionStore, (state) => (isPrivate ? state.idToken : null));
  const isOffline = useIsOffline();
  // Offline, an expired token cannot be refreshed. The phone's image cache is keyed by URL and needs none.
  const isAwaitingToken = isPrivate && !idToken && !isOffline;
  return useMemo(
    () => (photoId && !isAwaitingToken ? getPhotoSource(photoId, size, idToken) : null),
    [photoId, size, idToken, isAwaitingToken],
  );
}
