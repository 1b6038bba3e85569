import * as SecureStore from 'expo-secure-store';

/** SecureStore may refuse a value above 2,048 bytes, and a UTF-16 code unit takes up to three. */
const CHUNK_PATTERN = /[\s\S]{1,500}/gu;

/** SecureStore accepts only letters, digits, ".", "-" and "_" in a key. Firebase's keys contain colons. */
function encodeKey(key: string): string {
  return key.replace(/[^\w.-]/g, '_');
}

async function readChunkKeys(key: string): Promise<string[]> {
  const chunkCount = Number(await SecureStore.getItemAsync(encodeKey(key)));
  return Array.from({ length: chunkCount }, (_, index) => `${encodeKey(key)}.${index}`);
}

/** The keychain or keystore as a key-value store. A value is stored as chunks, with their count under its key. */
export const secureStorage = {
  async getItem(key: string): Promise<string | null> {
    const chunkKeys = await readChunkKeys(key);
    const chunks = await Promise.all(chunkKeys.map((chunkKey) => SecureStore.getItemAsync(chunkKey)));
    return chunks.length === 0 || chunks.includes(null) ? null : chunks.join('');
  },

  async setItem(key: string, value: string): Promise<void> {
    const chunks = value.match(CHUNK_PATTERN) ?? [''];
    await secureStorage.removeItem(key);
    await Promise.all(
      chunks.map((chunk, index) => SecureStore.setItemAsync(`${encodeKey(key)}.${index}`, chunk)),
    );
    await SecureStore.setItemAsync(encodeKey(key), String(chunks.length));
  },

  async removeItem(key: string): Promise<void> {
    const chunkKeys = await readChunkKeys(key);
    await SecureStore.deleteItemAsync(encodeKey(key));
    await Promise.all(chunkKeys.map((chunkKey) => SecureStore.deleteItemAsync(chunkKey)));
  },
};
