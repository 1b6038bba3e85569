import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';

import { getFirebase } from '@/services/firebase';
import { SECOND_MS } from '@/shared/limits';

const PROBE_TIMEOUT_MS = 15 * SECOND_MS;
const ONLINE_PROBE_INTERVAL_MS = 60 * SECOND_MS;
const OFFLINE_PROBE_INTERVAL_MS = 3 * SECOND_MS;

/** `isOffline` means that Valisa's server cannot be reached, whatever the radio says. */
export const connectionStore = createStore<{ isOffline: boolean }>(() => ({ isOffline: false }));

let latestProbe: Promise<boolean> | undefined;
let nextProbeTimer: ReturnType<typeof setTimeout> | undefined;

async function probeServer(): Promise<boolean> {
  const controller = new AbortController();
  const timeout = setTimeout(() => controller.abort(), PROBE_TIMEOUT_MS);
  try {
    const response = await fetch(`${getFirebase().settings.functionsUrl}/ping`, {
      signal: controller.signal,
    });
    return response.status === 204;
  } catch {
    return false;
  } finally {
    clearTimeout(timeout);
  }
}

/** Probes now, and again at intervals. Also called when a request fails or a listener loses the server. */
export function recheckConnection(): void {
  clearTimeout(nextProbeTimer);
  const probe = probeServer();
  latestProbe = probe;
  void probe.then((isReachable) => {
    if (probe !== latestProbe) return;
    connectionStore.setState({ isOffline: !isReachable });
    nextProbeTimer = setTimeout(
      recheckConnection,
      isReachable ? ONLINE_PROBE_INTERVAL_MS : OFFLINE_PROBE_INTERVAL_MS,
    );
  });
}

/** Probes at start and on every network change. Returns the function that stops probing. */
export function watchConnection(): () => void {
  // NetInfo's own probe would contact a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribe = NetInfo.addEventListener(recheckConnection);
  return () => {
    unsubscribe();
    clearTimeout(nextProbeTimer);
    latestProbe = undefined;
  };
}
