import { afterEach, beforeAll, beforeEach, expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { connectionStore } from '@/services/connection';
import { discardAllDrafts, draftStore, restoreDrafts } from '@/services/drafts/draftStore';
import { publishSubmittedDrafts, suspendPublishing } from '@/services/drafts/publishDraft';
import { connectFirebase } from '@/services/firebase';
import { watchSession } from '@/services/session';
import { signInStorage } from '@/services/storage/signInStorage';
import { requestInputSchema } from '@/shared/listings/schemas';
import { createRefusal } from '@/shared/refusals';
import { TEST_APP_SETTINGS } from '@/test/native/support/appSettings';
import { callableMock, CallableRefusalError, setAuthUser } from '@/test/native/support/fakeFirebase';

/** As stored on members' phones. Do not update it: a new format needs a new version and a migration. */
const VERSION_1_DRAFT = `{
  "version": 1, "id": "draft1", "memberId": "ana", "commandName": "publishRequest", "title": "Matcha",
  "values": {
    "title": "Matcha", "category": "food", "description": "", "photos": ["ana_photo1"], "unitWeightGrams": "",
    "originCountry": "JP", "currency": "EUR", "reward": "8", "productUrl": "", "deadline": "2027-03-20",
    "itemPrice": "30,50", "quantity": "1", "tripId": null, "price": "", "qtyAvailable": "1",
    "destination": {"city": "Lisbon", "country": "PT",
      "location": {"timeZone": "Europe/Lisbon", "latitude": 38.72, "longitude": -9.13}}
  },
  "input": {
    "title": "Matcha", "category": "food", "description": "", "photos": ["ana_photo1"], "unitWeightGrams": null,
    "originCountry": "JP", "currency": "EUR", "reward": 800, "productUrl": null, "deadline": "2027-03-20",
    "itemPrice": 3050, "quantity": 1,
    "destination": {"city": "Lisbon", "country": "PT",
      "location": {"timeZone": "Europe/Lisbon", "latitude": 38.72, "longitude": -9.13}}
  },
  "photoIds": ["ana_photo1"], "status": "queued", "refusal": null, "updatedAt": 1803902400000
}`;

const onDecided = jest.fn();

function listDrafts() {
  return draftStore.getState().drafts;
}

function listSentCommands() {
  return callableMock.mock.calls.map(([envelope]) => envelope);
}

beforeAll(() => {
  connectFirebase(TEST_APP_SETTINGS, signInStorage);
  watchSession();
});

beforeEach(async () => {
  callableMock.mockReset().mockResolvedValue({});
  connectionStore.setState({ isOffline: false });
  setAuthUser('ana');
  await AsyncStorage.setItem('draft:ana:draft1', VERSION_1_DRAFT);
  await AsyncStorage.setItem('draftPhoto:ana_photo1', '/9j/AAAA');
  await restoreDrafts('ana');
});

afterEach(() => AsyncStorage.clear());

test('a stored version-1 draft is published with its photo, under its own id', async () => {
  await publishSubmittedDrafts(onDecided);
  expect(listSentCommands()).toMatchObject([
    { name: 'uploadPhoto', input: { photoId: 'ana_photo1', base64: '/9j/AAAA' } },
    { name: 'publishRequest', commandId: 'draft1', input: { title: 'Matcha' } },
  ]);
});

test('the server’s schema accepts the input of a version-1 draft', () => {
  expect(requestInputSchema.safeParse(listDrafts()[0]?.input).error).toBeUndefined();
});

test('a published draft leaves nothing in storage', async () => {
  await publishSubmittedDrafts(onDecided);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('concurrent runs send a draft once', async () => {
  await Promise.all([publishSubmittedDrafts(onDecided), publishSubmittedDrafts(onDecided)]);
  expect(listSentCommands()).toMatchObject([{ name: 'uploadPhoto' }, { name: 'publishRequest' }]);
});

test('a damaged draft does not affect the others', async () => {
  await AsyncStorage.setItem('draft:ana:damaged', '{"version":1,');
  await restoreDrafts('ana');
  expect(listDrafts()).toMatchObject([{ id: 'draft1' }]);
});

test('a photo that expired on the server between two attempts is uploaded again', async () => {
  callableMock.mockResolvedValueOnce({}).mockRejectedValueOnce(new Error('Network request failed'));
  await publishSubmittedDrafts(onDecided);
  callableMock.mockClear().mockRejectedValueOnce(new CallableRefusalError(createRefusal('photoUnavailable')));

  await publishSubmittedDrafts(onDecided);

  expect(listSentCommands().map(({ name }) => name)).toEqual([
    'publishRequest',
    'uploadPhoto',
    'publishRequest',
  ]);
  expect(listDrafts()).toEqual([]);
});

test('a draft sent without a valid ID token stays submitted', async () => {
  callableMock.mockRejectedValue(new CallableRefusalError(createRefusal('signInRequired')));
  await publishSubmittedDrafts(onDecided);
  expect(listDrafts()).toMatchObject([{ status: 'sent', refusal: null }]);
});

test('a draft is not published as a member who signs in during its photo upload', async () => {
  callableMock.mockImplementationOnce(async () => {
    setAuthUser('maria');
    return {};
  });
  await publishSubmittedDrafts(onDecided);
  expect(listSentCommands()).toMatchObject([{ name: 'uploadPhoto' }]);
});

test('a refusal does not restore a draft that was discarded while being sent', async () => {
  callableMock.mockImplementationOnce(async () => {
    await discardAllDrafts();
    throw new CallableRefusalError(createRefusal('accountSuspended'));
  });
  await publishSubmittedDrafts(onDecided);
  expect(listDrafts()).toEqual([]);
});

test('a draft is not sent while its publishing is suspended', async () => {
  const resumePublishing = suspendPublishing('draft1');
  await publishSubmittedDrafts(onDecided);
  resumePublishing();
  expect(listSentCommands()).toEqual([]);
});

test('a draft that can be neither stored nor sent reports the full disk', async () => {
  connectionStore.setState({ isOffline: true });
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));
  await publishSubmittedDrafts(onDecided);
  expect(listDrafts()).toMatchObject([{ refusal: { code: 'draftNotStored' } }]);
});
