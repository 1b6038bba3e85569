import { readdirSync } from 'node:fs';

import { jest } from '@jest/globals';
import { act, cleanup, renderRouter } from 'expo-router/testing-library';
import type { ReactNode } from 'react';

import { AppProviders } from '@/components/shell/AppProviders';
import { nativeAppleSignIn } from '@/services/account/appleSignIn';
import { connectionStore } from '@/services/connection';
import { connectFirebase } from '@/services/firebase';
import { closeLiveSources } from '@/services/liveData/registry';
import { sessionStore } from '@/services/session';
import { signInStorage } from '@/services/storage/signInStorage';
import { TEST_APP_SETTINGS } from '@/test/native/support/appSettings';
import { setAuthUser } from '@/test/native/support/fakeFirebase';
import { firestoreState } from '@/test/native/support/fakeFirestore';

// expo-router/testing-library installs a Reanimated mock that is too incomplete for the bottom sheet.
jest.dontMock('react-native-reanimated');

const DEPENDENCIES = { settings: TEST_APP_SETTINGS, appleSignIn: nativeAppleSignIn };
/** Each step delivers the pending snapshots and renders them, which may open further listeners. */
const LOAD_STEP_COUNT = 8;
const LOAD_STEP_MS = 50;

const APP_FILES = readdirSync('app', { recursive: true, encoding: 'utf8' }).filter((file) =>
  file.endsWith('.tsx'),
);

// With a cold cache, transforming the whole app could exceed the timeout of the first test.
for (const file of APP_FILES) jest.requireActual(`@/app/${file}`);

function Providers({ children }: { children: ReactNode }) {
  return <AppProviders dependencies={DEPENDENCIES}>{children}</AppProviders>;
}

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function finishLoading(): Promise<void> {
  for (let step = 0; step < LOAD_STEP_COUNT; step += 1) await advanceTime(LOAD_STEP_MS);
}

/** Mounts the app at `url` with the release entry point's storage and Apple sign-in, under fake timers. */
export async function startApp(
  url: string,
  memberId: string | null,
  { isOffline = false } = {},
): Promise<void> {
  firestoreState.isReachable = !isOffline;
  globalThis.fetch = async () => {
    if (isOffline) throw new TypeError('Network request failed');
    return { status: 204 } as Response;
  };
  connectFirebase(TEST_APP_SETTINGS, signInStorage);
  setAuthUser(memberId);
  await renderRouter('app', { initialUrl: url, wrapper: Providers });
  await finishLoading();
}

/** Unmounts the app and discards its in-memory state. AsyncStorage and SecureStore keep their contents. */
export async function stopApp(): Promise<void> {
  await cleanup();
  closeLiveSources();
  await jest.runOnlyPendingTimersAsync();
  sessionStore.setState(sessionStore.getInitialState());
  connectionStore.setState(connectionStore.getInitialState());
}
