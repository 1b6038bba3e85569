import * as SecureStore from 'expo-secure-store';
import * as z from 'zod';

import { parseStoredJson } from '@/services/storage/parseStoredJson';

/** SecureStore may refuse a value above 2,048 bytes, and a code point takes up to four. */
const CHUNK_PATTERN = /[\s\S]{1,500}/gu;
/** Lets a token refresh finish while the phone is locked, and excludes the sign-in from a restore on another phone. */
const WRITE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Stored under a value's key. It identifies the chunks that hold the value. */
const headerSchema = z.object({ generation: z.number(), chunkCount: z.number() });
type Header = z.infer<typeof headerSchema>;

/** SecureStore accepts only letters, digits, ".", "-" and "_" in a key. Firebase's keys contain colons. */
function encodeKey(key: string): string {
  return key.replace(/[^\w.-]/g, '_');
}

function getChunkKey(key: string, { generation }: Header, index: number): string {
  return `${encodeKey(key)}.${generation}.${index}`;
}

function listChunkKeys(key: string, header: Header): string[] {
  return Array.from({ length: header.chunkCount }, (_, index) => getChunkKey(key, header, index));
}

async function readHeader(key: string): Promise<Header | undefined> {
  return parseStoredJson(await SecureStore.getItemAsync(encodeKey(key)), headerSchema);
}

async function deleteChunks(key: string, header: Header): Promise<void> {
  await Promise.all(listChunkKeys(key, header).map((chunkKey) => SecureStore.deleteItemAsync(chunkKey)));
}

/** The keychain or keystore as a key-value store for values of any length. */
export const secureStorage = {
  async getItem(key: string): Promise<string | null> {
    const header = await readHeader(key);
    if (!header) return null;
    const chunkKeys = listChunkKeys(key, header);
    const chunks = await Promise.all(chunkKeys.map((chunkKey) => SecureStore.getItemAsync(chunkKey)));
    return chunks.includes(null) ? null : chunks.join('');
  },

  /** The header is written after the new chunks, so an interrupted write leaves the previous value readable. */
  async setItem(key: string, value: string): Promise<void> {
    const chunks = value.match(CHUNK_PATTERN) ?? [];
    const previousHeader = await readHeader(key);
    const header = { generation: (previousHeader?.generation ?? 0) + 1, chunkCount: chunks.length };
    await Promise.all(
      chunks.map((chunk, index) =>
        SecureStore.setItemAsync(getChunkKey(key, header, index), chunk, WRITE_OPTIONS),
      ),
    );
    await SecureStore.setItemAsync(encodeKey(key), JSON.stringify(header), WRITE_OPTIONS);
    if (previousHeader) await deleteChunks(key, previousHeader);
  },

  async removeItem(key: string): Promise<void> {
    const header = await readHeader(key);
    await SecureStore.deleteItemAsync(encodeKey(key));
    if (header) await deleteChunks(key, header);
  },
};
