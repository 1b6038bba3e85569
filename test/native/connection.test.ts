import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState, type AppStateStatus } from 'react-native';

import { connectionStore, recheckConnection, watchConnection } from '@/services/connection';
import { connectFirebase } from '@/services/firebase';
import { watchReconnection } from '@/services/liveData/watchReconnection';
import { signInStorage } from '@/services/storage/signInStorage';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/shared/limits';
import { TEST_APP_SETTINGS } from '@/test/native/support/appSettings';
import { firestoreModule } from '@/test/native/support/fakeFirestore';

const fetchMock = jest.fn<typeof fetch>();
let stopWatching: () => void;

function respondWithStatus(status: number) {
  fetchMock.mockResolvedValue({ status } as Response);
}

function stallRequests() {
  fetchMock.mockImplementation(
    (_url, options) => new Promise((_resolve, reject) => options?.signal?.addEventListener('abort', reject)),
  );
}

function emitNetworkChange() {
  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]({} as NetInfoState);
}

function emitAppState(status: AppStateStatus) {
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](status);
}

async function readIsOfflineAfter(durationMs: number) {
  await jest.advanceTimersByTimeAsync(durationMs);
  return connectionStore.getState().isOffline;
}

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.fetch = fetchMock.mockReset();
  respondWithStatus(204);
  connectFirebase(TEST_APP_SETTINGS, signInStorage);
  connectionStore.setState({ isOffline: false });
  stopWatching = watchConnection();
});

afterEach(() => stopWatching());

test('a captive portal counts as offline', async () => {
  respondWithStatus(200);
  expect(await readIsOfflineAfter(0)).toBe(true);
});

test('a stalled network counts as offline after the probe timeout', async () => {
  stallRequests();
  expect(await readIsOfflineAfter(10 * SECOND_MS)).toBe(true);
});

test('repeated rechecks do not postpone the offline state', async () => {
  stallRequests();
  const timer = setInterval(recheckConnection, SECOND_MS);
  expect(await readIsOfflineAfter(10 * SECOND_MS)).toBe(true);
  clearInterval(timer);
});

test('a burst of rechecks sends one probe', async () => {
  await jest.advanceTimersByTimeAsync(SECOND_MS);
  fetchMock.mockClear();
  for (let callCount = 0; callCount < 50; callCount += 1) recheckConnection();
  await jest.advanceTimersByTimeAsync(SECOND_MS);
  expect(fetchMock).toHaveBeenCalledTimes(1);
});

test('the timeout of a probe on the previous network is ignored', async () => {
  stallRequests();
  await jest.advanceTimersByTimeAsync(SECOND_MS);
  respondWithStatus(204);
  emitNetworkChange();
  expect(await readIsOfflineAfter(10 * SECOND_MS)).toBe(false);
});

test('offline probes back off to four a minute', async () => {
  respondWithStatus(200);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  fetchMock.mockClear();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(fetchMock).toHaveBeenCalledTimes(4);
});

test('no probe is sent in the background', async () => {
  emitAppState('background');
  emitNetworkChange();
  await jest.advanceTimersByTimeAsync(HOUR_MS);
  expect(fetchMock).not.toHaveBeenCalled();
});

test('a probe that fails in the background is ignored', async () => {
  stallRequests();
  await jest.advanceTimersByTimeAsync(SECOND_MS);
  emitAppState('background');
  expect(await readIsOfflineAfter(MINUTE_MS)).toBe(false);
});

test('returning to the foreground probes immediately', async () => {
  respondWithStatus(200);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  emitAppState('background');
  respondWithStatus(204);
  emitAppState('active');
  expect(await readIsOfflineAfter(0)).toBe(false);
});

test('Firestore reconnects as soon as the server is reachable again', async () => {
  const enableNetworkSpy = jest.spyOn(firestoreModule, 'enableNetwork');
  const unsubscribe = watchReconnection();
  connectionStore.setState({ isOffline: true });
  await jest.advanceTimersByTimeAsync(0);
  unsubscribe();
  expect(enableNetworkSpy).toHaveBeenCalledTimes(1);
});
