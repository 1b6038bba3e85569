import { afterEach, beforeEach, describe, expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking } from 'react-native';

import { DURATIONS } from '@/shared/limits';
import { REFUSALS } from '@/shared/refusals';
import { DATABASE_FIXTURE } from '@/test/native/routes/databaseFixture';
import { CACHED_ROUTE_CASES, OTHER_ROUTE_CASES } from '@/test/native/routes/routeCases';
import { advanceTime, finishLoading, startApp, stopApp } from '@/test/native/routes/startApp';
import { callableMock } from '@/test/native/support/fakeFirebase';
import { firestoreState } from '@/test/native/support/fakeFirestore';
import { OPENED_AT } from '@/test/samples/deal';
import { listUncoveredRouteFiles } from '@/test/support/routeFiles';

jest.mock('expo-camera', () => ({ useCameraPermissions: () => [{ granted: false }] }));

/** The results of the commands that a screen sends when it opens. */
const COMMAND_RESULTS: Record<string, object> = {
  issueHandoverCode: { token: 'a'.repeat(43), code: '123456' },
  checkAccountDeletion: { blocker: null },
  suggestMembers: { suggestions: [{ memberId: 'traveler', reasons: ['Likes tea'] }] },
};

const consoleErrorSpy = jest.spyOn(console, 'error').mockImplementation(() => undefined);

function expectText(text: RegExp | string) {
  expect(consoleErrorSpy.mock.calls).toEqual([]);
  expect(screen.getAllByText(text)).not.toHaveLength(0);
}

async function restartOffline(url: string, memberId: string | null) {
  await stopApp();
  await startApp(url, memberId, { isOffline: true });
}

beforeEach(async () => {
  jest.useFakeTimers({ now: OPENED_AT });
  consoleErrorSpy.mockClear();
  await AsyncStorage.clear();
  firestoreState.collections = DATABASE_FIXTURE;
  callableMock.mockImplementation(async ({ name }) => COMMAND_RESULTS[name] ?? {});
});

afterEach(stopApp);

test('every route file has a case in routeCases.ts', () => {
  const urls = [...CACHED_ROUTE_CASES, ...OTHER_ROUTE_CASES].map(([url]) => url);
  expect(listUncoveredRouteFiles(urls)).toEqual([]);
});

test.each(OTHER_ROUTE_CASES)('%s renders for %s', async (url, memberId, expectedText) => {
  await startApp(url, memberId);
  expectText(expectedText);
});

test.each(CACHED_ROUTE_CASES)(
  '%s renders for %s, also after an offline restart',
  async (url, memberId, expectedText) => {
    await startApp(url, memberId);
    expectText(expectedText);

    await restartOffline(url, memberId);
    expectText('Offline');
    expectText(expectedText);
  },
);

describe('offline, without having been opened', () => {
  beforeEach(async () => {
    await startApp('/settings/export', 'buyer');
    await advanceTime(DURATIONS.offlinePrefetchDelay);
    await finishLoading();
  });

  test.each([
    { content: 'the term card', url: '/deals/negotiating', expectedText: /Rossio station/ },
    { content: 'the latest messages', url: '/deals/negotiating/chat', expectedText: /Boarding now/ },
    { content: 'the transfer details', url: '/deals/transferring/checkout', expectedText: /DE89/ },
    { content: 'the open dispute', url: '/deals/disputed/dispute', expectedText: /shows another tea/ },
  ])('an active deal shows $content', async ({ url, expectedText }) => {
    await restartOffline(url, 'buyer');
    expectText(expectedText);
  });

  test('the confirmation of a cancellation is disabled and says why', async () => {
    await restartOffline('/deals/funded', 'buyer');
    await fireEvent.press(screen.getByRole('button', { name: 'Cancel deal' }));
    await finishLoading();
    expect(screen.queryByRole('button', { name: 'Cancel and refund', disabled: true })).not.toBeNull();
    expectText(REFUSALS.offline);
  });

  test('an uncached listing says that it is not saved', async () => {
    await restartOffline('/offers/offer', 'buyer');
    expectText(/not saved on your phone yet/);
  });
});

describe('with a typed review', () => {
  beforeEach(async () => {
    await startApp('/deals/delivered', 'buyer');
    await act(() => router.navigate('/deals/delivered/rating'));
    await finishLoading();
    await fireEvent.changeText(screen.getByLabelText(/Your review/), 'On time');
  });

  test('going back asks before discarding it', async () => {
    await act(() => router.back());
    await finishLoading();
    expectText('Discard your changes?');
  });

  test('sending the rating returns to the deal without asking', async () => {
    await fireEvent.press(screen.getByLabelText(/^5 stars/));
    await fireEvent.press(screen.getByRole('button', { name: 'Send rating' }));
    await finishLoading();
    expectText('Timeline');
  });
});

test('Scan QR with a denied camera opens the phone’s settings', async () => {
  await startApp('/deals/in_transit/scan-qr', 'traveler');
  await fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
