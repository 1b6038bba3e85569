import { afterEach, beforeEach, describe, expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { setItemAsync } from 'expo-secure-store';
import { deleteApp, getApp } from 'firebase/app';
import { signInWithEmailAndPassword, signOut } from 'firebase/auth';

import { connectFirebase } from '@/services/firebase';
import { secureStorage } from '@/services/storage/secureStorage';
import { signInStorage } from '@/services/storage/signInStorage';
import { DAY_MS } from '@/shared/limits';
import { TEST_APP_SETTINGS } from '@/test/native/support/appSettings';
import { secureItems } from '@/test/native/support/fakeSecureStore';

jest.unmock('firebase/app');
jest.unmock('firebase/auth');

const KEY = 'firebase:authUser:api-key:[DEFAULT]';
const LARGE_VALUE = '抹茶🍵'.repeat(1000);

beforeEach(() => secureItems.clear());

describe('secureStorage', () => {
  test.each([
    { description: 'an empty value', value: '' },
    { description: 'a short value', value: 'token' },
    { description: 'a 10 KB multibyte value', value: LARGE_VALUE },
  ])('stores $description under a key with colons', async ({ value }) => {
    await secureStorage.setItem(KEY, value);
    expect(await secureStorage.getItem(KEY)).toBe(value);
  });

  test('an interrupted write leaves the previous value readable', async () => {
    await secureStorage.setItem(KEY, 'previous');
    jest.mocked(setItemAsync).mockRejectedValueOnce(new Error('Keychain is unavailable'));
    await expect(secureStorage.setItem(KEY, LARGE_VALUE)).rejects.toThrow();
    expect(await secureStorage.getItem(KEY)).toBe('previous');
  });

  test('removeItem leaves no chunk of the current or an overwritten value', async () => {
    await secureStorage.setItem(KEY, LARGE_VALUE);
    await secureStorage.setItem(KEY, 'short');
    await secureStorage.removeItem(KEY);
    expect([...secureItems]).toEqual([]);
  });
});

describe('the real Firebase Auth SDK', () => {
  const REFRESH_TOKEN = 'secret-refresh-token';
  /** Serves as the body of both `accounts:signInWithPassword` and `accounts:lookup`. */
  const RESPONSE_BODY = {
    localId: 'ana',
    idToken: 'a'.repeat(3000),
    refreshToken: REFRESH_TOKEN,
    expiresIn: '3600',
    users: [{ localId: 'ana' }],
  };

  async function signIn() {
    globalThis.fetch = async () => ({ ok: true, json: async () => RESPONSE_BODY }) as Response;
    const { auth } = connectFirebase(TEST_APP_SETTINGS, signInStorage);
    await signInWithEmailAndPassword(auth, 'ana@example.com', crypto.randomUUID());
    return auth;
  }

  beforeEach(() => void jest.useFakeTimers());
  afterEach(() => deleteApp(getApp()));

  test('stores the sign-in in SecureStore and not in AsyncStorage', async () => {
    await signIn();
    expect([...secureItems.values()].join('')).toContain(REFRESH_TOKEN);
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  test('stays signed in after an offline restart with an expired ID token', async () => {
    await signIn();
    await deleteApp(getApp());
    jest.setSystemTime(Date.now() + DAY_MS);
    globalThis.fetch = () => Promise.reject(new TypeError('Network request failed'));

    const { auth } = connectFirebase(TEST_APP_SETTINGS, signInStorage);
    await auth.authStateReady();

    expect(auth.currentUser?.uid).toBe('ana');
  });

  test('leaves SecureStore empty after a sign-out', async () => {
    await signOut(await signIn());
    expect([...secureItems]).toEqual([]);
  });
});
