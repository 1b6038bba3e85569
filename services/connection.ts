import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';

import { getFirebase } from '@/services/firebase';
import { SECOND_MS } from '@/shared/limits';

/** `isOffline` means that Valisa's server cannot be reached, whatever the radio says. */
export const connectionStore = createStore<{ isOffline: boolean }>(() => ({ isOffline: false }));

/** Probes the server at intervals and on every network change. Returns the function that stops it. */
export function watchConnection(): () => void {
  NetInfo.configure({
    reachabilityUrl: `${getFirebase().settings.functionsUrl}/ping`,
    reachabilityMethod: 'GET',
    reachabilityTest: (response) => Promise.resolve(response.status === 204),
    reachabilityShortTimeout: 3 * SECOND_MS,
    reachabilityLongTimeout: 60 * SECOND_MS,
    reachabilityRequestTimeout: 15 * SECOND_MS,
    useNativeReachability: false,
  });
  return NetInfo.addEventListener(({ isInternetReachable }) => {
    // Null means that a probe is under way.
    if (typeof isInternetReachable === 'boolean')
      connectionStore.setState({ isOffline: !isInternetReachable });
  });
}

/** Probes now. Called when a request fails or a listener loses the server. */
export function recheckConnection(): void {
  void NetInfo.refresh();
}
