import { disableNetwork, enableNetwork } from 'firebase/firestore';

import { connectionStore } from '@/services/connection';
import { getFirebase } from '@/services/firebase';

async function restartFirestoreStreams(): Promise<void> {
  const { firestore } = getFirebase();
  await disableNetwork(firestore);
  await enableNetwork(firestore);
}

/**
 * Reconnects Firestore as soon as the server is reachable again. On React Native the SDK receives no network
 * events, so it would wait out a backoff of up to a minute. Returns the function that unsubscribes.
 */
export function watchReconnection(): () => void {
  return connectionStore.subscribe((state, previousState) => {
    if (previousState.isOffline && !state.isOffline) void restartFirestoreStreams();
  });
}
