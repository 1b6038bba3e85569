import NetInfo from '@react-native-community/netinfo';
import { AppState, type AppStateStatus } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { getFirebase } from '@/services/firebase';
import { SECOND_MS } from '@/shared/limits';

const PROBE_TIMEOUT_MS = 10 * SECOND_MS;
const ONLINE_PROBE_INTERVAL_MS = 60 * SECOND_MS;
const MAX_OFFLINE_PROBE_INTERVAL_MS = 15 * SECOND_MS;
const RECHECK_DELAY_MS = SECOND_MS / 2;

/** `isOffline` means that Valisa's server cannot be reached, whatever the device's network state. */
export const connectionStore = createStore<{ isOffline: boolean }>(() => ({ isOffline: false }));

let isPaused = true;
let scheduledProbe: { dueAt: number; timer: ReturnType<typeof setTimeout> } | undefined;
let consecutiveFailureCount = 0;
/** Probes may overlap. The result of one whose id is at most `lastSettledProbeId` is outdated. */
let lastStartedProbeId = 0;
let lastSettledProbeId = 0;

async function isServerReachable(): Promise<boolean> {
  const controller = new AbortController();
  const timeout = setTimeout(() => controller.abort(), PROBE_TIMEOUT_MS);
  try {
    const response = await fetch(`${getFirebase().settings.functionsUrl}/ping`, {
      signal: controller.signal,
    });
    // A captive portal answers with status 200 and its own page.
    return response.status === 204;
  } catch {
    return false;
  } finally {
    clearTimeout(timeout);
  }
}

function cancelScheduledProbe(): void {
  clearTimeout(scheduledProbe?.timer);
  scheduledProbe = undefined;
}

/** Schedules a probe in `delayMs`, unless one is due earlier. */
function scheduleProbe(delayMs: number): void {
  const dueAt = Date.now() + delayMs;
  if (isPaused || (scheduledProbe && scheduledProbe.dueAt <= dueAt)) return;
  cancelScheduledProbe();
  scheduledProbe = { dueAt, timer: setTimeout(() => void runProbe(), delayMs) };
}

async function runProbe(): Promise<void> {
  scheduledProbe = undefined;
  lastStartedProbeId += 1;
  const probeId = lastStartedProbeId;
  const isReachable = await isServerReachable();
  if (probeId <= lastSettledProbeId) return;

  lastSettledProbeId = probeId;
  consecutiveFailureCount = isReachable ? 0 : consecutiveFailureCount + 1;
  connectionStore.setState({ isOffline: !isReachable });
  const backoffMs = Math.min(2 ** consecutiveFailureCount * SECOND_MS, MAX_OFFLINE_PROBE_INTERVAL_MS);
  scheduleProbe(isReachable ? ONLINE_PROBE_INTERVAL_MS : backoffMs);
}

function restartProbing(): void {
  consecutiveFailureCount = 0;
  scheduleProbe(0);
}

/** Also discards the results of running probes: the system aborts the requests of a suspended app. */
function pauseProbing(): void {
  isPaused = true;
  lastSettledProbeId = lastStartedProbeId;
  cancelScheduledProbe();
}

function resumeProbing(): void {
  isPaused = false;
  restartProbing();
}

function handleAppStateChange(status: AppStateStatus): void {
  if (status === 'background') pauseProbing();
  if (status === 'active') resumeProbing();
}

/** Requests an early probe, after a failed or slow request. A burst of calls causes one probe. */
export function recheckConnection(): void {
  if (!connectionStore.getState().isOffline) scheduleProbe(RECHECK_DELAY_MS);
}

/** Probes while the app is in the foreground: now, on each network change, and at intervals. Returns the stop function. */
export function watchConnection(): () => void {
  // NetInfo's own probe would contact a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribeFromNetInfo = NetInfo.addEventListener(restartProbing);
  const appStateSubscription = AppState.addEventListener('change', handleAppStateChange);
  resumeProbing();
  return () => {
    unsubscribeFromNetInfo();
    appStateSubscription.remove();
    pauseProbing();
  };
}
