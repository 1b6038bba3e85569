import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import * as Notifications from 'expo-notifications';

import { appNotifier } from '@/dev/standIns/notifier/appNotifier';
import { requestStandIn } from '@/dev/standIns/request';
import type { NotifierNavigation } from '@/shared/inbox/notifier';

jest.mock('@/dev/standIns/request');
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  dismissAllNotificationsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const EVENT = { topic: 'deals', title: 'The buyer accepted the terms', body: 'Matcha set', link: '/deals/1' };
const notifications = jest.mocked(Notifications);

function setPermission(granted: boolean) {
  notifications.getPermissionsAsync.mockResolvedValue({
    granted,
  } as Notifications.NotificationPermissionsStatus);
}

function registerMember(navigation: Partial<NotifierNavigation> = {}) {
  return appNotifier.register('ana', { openLink: jest.fn(), isLinkVisible: () => false, ...navigation });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.mocked(requestStandIn).mockResolvedValue([EVENT]);
  setPermission(true);
});

afterEach(() => jest.clearAllTimers());

test('a queued event raises a local notification', async () => {
  await registerMember();
  await jest.runOnlyPendingTimersAsync();
  expect(notifications.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ content: { title: EVENT.title, body: EVENT.body, data: { link: EVENT.link } } }],
  ]);
});

test('an event of the visible screen raises no notification', async () => {
  await registerMember({ isLinkVisible: (link) => link === EVENT.link });
  await jest.runOnlyPendingTimersAsync();
  expect(notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('tapping a notification opens its link', async () => {
  const openLink = jest.fn();
  await registerMember({ openLink });
  const [handleResponse] = notifications.addNotificationResponseReceivedListener.mock.lastCall ?? [];
  handleResponse?.({ notification: { request: { content: { data: { link: EVENT.link } } } } } as never);
  expect(openLink).toHaveBeenCalledWith(EVENT.link);
});

test('a denied permission is reported and raises no notification', async () => {
  setPermission(false);
  const registration = await registerMember();
  await jest.runOnlyPendingTimersAsync();
  expect(await registration.isPermitted()).toBe(false);
  expect(notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('a permission granted in the settings takes effect without a restart', async () => {
  setPermission(false);
  await registerMember();
  setPermission(true);
  await jest.runOnlyPendingTimersAsync();
  expect(notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
});

test('unregistering stops delivery and removes the shown notifications', async () => {
  const registration = await registerMember();
  registration.unregister();
  await jest.runOnlyPendingTimersAsync();
  expect(notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  expect(notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});
