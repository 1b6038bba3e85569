import { beforeEach, expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { deliverMessage } from '@/services/chat/deliverMessage';
import { discardOutbox, outboxStore, restoreOutbox } from '@/services/chat/outboxStore';
import { sendInterruptedEntries, sendNewMessage } from '@/services/chat/sendOutbox';
import { pendingPhotos } from '@/services/photos/pendingPhotos';
import { sessionStore } from '@/services/session';
import type { MemberContent } from '@/shared/chat/documents';
import { createRefusal, type Refusal, REFUSALS } from '@/shared/refusals';

jest.mock('@/services/chat/deliverMessage', () => ({ deliverMessage: jest.fn() }));
jest.mock('@/services/commands', () => ({ createId: () => crypto.randomUUID() }));
jest.mock('firebase/auth', () => ({}));
jest.mock('@/services/firebase', () => ({}));

const TEXT: MemberContent = { kind: 'text', text: 'Boarding now' };
const PHOTO: MemberContent = { kind: 'photo', photoId: 'photo1' };
const deliverMessageMock = jest.mocked(deliverMessage);

function flushPromises() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

async function sendContent(content: MemberContent) {
  sendNewMessage({ senderId: 'ana', thread: { recipientId: 'kenji' }, content });
  await flushPromises();
}

/** Loses everything in memory, then signs `memberId` in. */
async function restartApp(memberId: string) {
  pendingPhotos.clear();
  outboxStore.setState({ entries: [] });
  sessionStore.setState({ memberId });
  await restoreOutbox(memberId);
}

function listDeliveries() {
  return outboxStore.getState().entries.map(({ delivery }) => delivery);
}

beforeEach(async () => {
  deliverMessageMock.mockReset().mockResolvedValue(createRefusal('offline'));
  await AsyncStorage.clear();
  await restartApp('ana');
});

test('a text waits for the photo that was sent before it', async () => {
  const photoDelivery = Promise.withResolvers<Refusal | null>();
  deliverMessageMock.mockReturnValueOnce(photoDelivery.promise);
  await sendContent(PHOTO);
  await sendContent(TEXT);
  expect(deliverMessageMock).toHaveBeenCalledTimes(1);

  photoDelivery.resolve(null);
  await flushPromises();
  expect(deliverMessageMock.mock.calls).toMatchObject([[{ content: PHOTO }], [{ content: TEXT }]]);
});

test('repeated reconnects send an unanswered message once, under its original id', async () => {
  await sendContent(TEXT);
  const id = outboxStore.getState().entries[0]?.id;
  sendInterruptedEntries();
  sendInterruptedEntries();
  await flushPromises();
  expect(deliverMessageMock.mock.calls).toMatchObject([[{ id }], [{ id }]]);
});

test('a refused message keeps its reason and is not sent on reconnect', async () => {
  deliverMessageMock.mockResolvedValueOnce(createRefusal('memberUnavailable'));
  await sendContent(TEXT);
  sendInterruptedEntries();
  expect(listDeliveries()).toEqual([{ status: 'failed', reason: REFUSALS.memberUnavailable }]);
});

test('an unsent photo survives a restart with its bytes', async () => {
  pendingPhotos.set('photo1', { base64: 'AAAA', isUploaded: false });
  await sendContent(PHOTO);
  await restartApp('ana');
  expect(outboxStore.getState().entries).toMatchObject([{ content: PHOTO }]);
  expect(pendingPhotos.get('photo1')?.base64).toBe('AAAA');
});

test('a photo keeps its bytes when its attempt fails after a sign-out', async () => {
  const photoDelivery = Promise.withResolvers<Refusal | null>();
  deliverMessageMock.mockReturnValueOnce(photoDelivery.promise);
  pendingPhotos.set('photo1', { base64: 'AAAA', isUploaded: false });
  await sendContent(PHOTO);
  await restartApp('maria');
  photoDelivery.resolve(createRefusal('noReply'));
  await flushPromises();
  await restartApp('ana');
  expect(pendingPhotos.get('photo1')?.base64).toBe('AAAA');
});

test('a delivered message leaves nothing in storage', async () => {
  deliverMessageMock.mockResolvedValueOnce(null);
  await sendContent(TEXT);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('another member on the same device loads none of the unsent messages', async () => {
  await sendContent(TEXT);
  await restartApp('maria');
  expect(outboxStore.getState().entries).toEqual([]);
});

test('discardOutbox leaves nothing in storage', async () => {
  await sendContent(TEXT);
  await discardOutbox();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('an unsent message that cannot be stored says so', async () => {
  const storageError = new Error('Storage is full');
  jest.spyOn(AsyncStorage, 'setItem').mockRejectedValueOnce(storageError).mockRejectedValueOnce(storageError);
  await sendContent(TEXT);
  expect(listDeliveries()).toEqual([{ status: 'failed', reason: REFUSALS.messageNotStored }]);
});
