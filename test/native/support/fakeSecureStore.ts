import { jest } from '@jest/globals';
import type * as SecureStore from 'expo-secure-store';

const VALID_KEY_PATTERN = /^[\w.-]+$/;
const MAX_VALUE_BYTES = 2048;

/** The contents of the keychain or keystore. */
export const secureItems = new Map<string, string>();

function requireValidKey(key: string): string {
  if (!VALID_KEY_PATTERN.test(key)) throw new Error(`Invalid SecureStore key "${key}"`);
  return key;
}

// Enforces SecureStore's documented limits on keys and values.
jest.doMock('expo-secure-store', () => ({
  getItemAsync: async (key: string) => secureItems.get(requireValidKey(key)) ?? null,
  deleteItemAsync: async (key: string) => void secureItems.delete(requireValidKey(key)),
  setItemAsync: jest.fn<typeof SecureStore.setItemAsync>(async (key, value) => {
    if (Buffer.byteLength(value) > MAX_VALUE_BYTES)
      throw new Error(`Value of "${key}" exceeds ${MAX_VALUE_BYTES} bytes`);
    secureItems.set(requireValidKey(key), value);
  }),
}));
