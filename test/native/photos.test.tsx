import { beforeEach, expect, jest, test } from '@jest/globals';
import { render, renderHook, screen, userEvent } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';

import { PhotosField } from '@/components/photos/PhotosField';
import { MemberIdContext } from '@/contexts/MemberIdContext';
import { usePhotoSource } from '@/hooks/photos/usePhotoSource';
import { connectionStore } from '@/services/connection';
import { connectFirebase } from '@/services/firebase';
import { pendingPhotos } from '@/services/photos/pendingPhotos';
import { pickPhotos } from '@/services/photos/pickPhotos';
import { signInStorage } from '@/services/storage/signInStorage';
import { LIMITS } from '@/shared/limits';
import { TEST_APP_SETTINGS } from '@/test/native/support/appSettings';

jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const ORIGINAL_SIZE = { width: 4032, height: 3024 };
const HEIC_ASSET = {
  ...ORIGINAL_SIZE,
  uri: 'file:///IMG_0001.HEIC',
  mimeType: 'image/heic',
  fileSize: 3_000_000,
};
const BASE64_LENGTH_PER_PIXEL = { jpeg: 0.1, png: 2 };

const picker = jest.mocked(ImagePicker);
const unreleasedObjects = new Set<object>();

function trackNativeObject<Members extends object>(members: Members) {
  unreleasedObjects.add(members);
  return Object.assign(members, { release: () => void unreleasedObjects.delete(members) });
}

/** Its encoded output starts with the format and the size, such as "jpeg 1600x1200". */
function createFakeImage({ width, height }: typeof ORIGINAL_SIZE) {
  async function saveAsync({ format }: { format: 'jpeg' | 'png' }) {
    const base64 = `${format} ${width}x${height}`.padEnd(width * height * BASE64_LENGTH_PER_PIXEL[format]);
    return { width, height, base64 };
  }
  return trackNativeObject({ width, height, saveAsync });
}

function createFakeContext() {
  let size = ORIGINAL_SIZE;
  return trackNativeObject({
    renderAsync: async () => createFakeImage(size),
    resize(newSize: typeof ORIGINAL_SIZE) {
      size = newSize;
      return this;
    },
  });
}

function setPermissions({ granted }: { granted: boolean }) {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted } as never);
  picker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted } as never);
}

function selectAssets(...assets: ImagePicker.ImagePickerAsset[]) {
  picker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });
  picker.launchCameraAsync.mockResolvedValue({ canceled: false, assets });
}

function listPendingOutputs() {
  return [...pendingPhotos.values()].map(({ base64 }) => base64);
}

beforeEach(() => {
  pendingPhotos.clear();
  unreleasedObjects.clear();
  setPermissions({ granted: true });
  selectAssets(HEIC_ASSET);
  jest.mocked(ImageManipulator.manipulate).mockImplementation(createFakeContext as never);
});

test('a HEIC photo becomes a JPEG of at most 1,600 pixels', async () => {
  await pickPhotos('ana', 'library', 1);
  expect(listPendingOutputs().map((output) => output.trim())).toEqual(['jpeg 1600x1200']);
});

test('a detailed PNG is shrunk until it fits half of Android’s row limit', async () => {
  selectAssets({ ...HEIC_ASSET, mimeType: 'image/png' });
  await pickPhotos('ana', 'library', 1);
  expect(listPendingOutputs()[0]?.length).toBeLessThanOrEqual(1_000_000);
});

test('every decoded image is released', async () => {
  await pickPhotos('ana', 'library', 1);
  expect(unreleasedObjects.size).toBe(0);
});

test.each([
  { overrides: { fileSize: LIMITS.photoBytes + 1 }, expectedCode: 'photoTooLarge' },
  { overrides: { width: 10_001, height: 10_000 }, expectedCode: 'photoTooManyPixels' },
])('$expectedCode excludes one photo and keeps the other', async ({ overrides, expectedCode }) => {
  selectAssets({ ...HEIC_ASSET, ...overrides }, HEIC_ASSET);
  expect(await pickPhotos('ana', 'library', 2)).toMatchObject({
    photoIds: [expect.any(String)],
    refusal: { code: expectedCode },
  });
});

test('a camera photo above 10 MB is accepted', async () => {
  selectAssets({ ...HEIC_ASSET, fileSize: LIMITS.photoBytes + 1 });
  expect(await pickPhotos('ana', 'camera', 1)).toMatchObject({
    photoIds: [expect.any(String)],
    refusal: null,
  });
});

test('photos beyond maxCount are excluded with a message', async () => {
  selectAssets(HEIC_ASSET, HEIC_ASSET);
  expect(await pickPhotos('ana', 'library', 1)).toMatchObject({
    photoIds: [expect.any(String)],
    refusal: { code: 'tooManyPhotos' },
  });
});

test('cancelling the picker is not an error', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickPhotos('ana', 'library', 1)).toEqual({
    photoIds: [],
    isPermissionDenied: false,
    refusal: null,
  });
});

test.each([
  { buttonName: 'Take photo', expectedMessage: /Allow Camera for Valisa/ },
  { buttonName: 'Choose photo', expectedMessage: /Allow Photos for Valisa/ },
])(
  '$buttonName without permission explains it and opens the settings',
  async ({ buttonName, expectedMessage }) => {
    jest.mocked(Linking.openSettings).mockClear();
    setPermissions({ granted: false });
    await render(
      <MemberIdContext value="ana">
        <PhotosField label="Photos" value={[]} onChange={jest.fn()} maxCount={1} />
      </MemberIdContext>,
    );

    await userEvent.press(screen.getByRole('button', { name: buttonName }));
    await userEvent.press(await screen.findByRole('button', { name: 'Open settings' }));

    expect(screen.queryByText(expectedMessage)).not.toBeNull();
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  },
);

test('offline, a private photo gets its URL without an ID token', async () => {
  connectFirebase(TEST_APP_SETTINGS, signInStorage);
  connectionStore.setState({ isOffline: true });
  const { result } = await renderHook(() => usePhotoSource('receipt', 'full', true));
  expect(result.current).toEqual({ uri: `${TEST_APP_SETTINGS.functionsUrl}/photo/receipt/full` });
});
