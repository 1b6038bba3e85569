import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';
import { createStore } from 'zustand/vanilla';

import { pendingPhotos } from '@/services/photos/pendingPhotos';
import { parseStoredJson } from '@/services/storage/parseStoredJson';
import { readStoredText } from '@/services/storage/readStoredText';
import { type OutboxEntry, outboxEntrySchema } from '@/shared/chat/outboxEntry';

const storedEntrySchema = z.object({ entry: outboxEntrySchema, photoBase64: z.string().optional() });

/** The loaded outbox entries, oldest first. */
export const outboxStore = createStore<{ entries: OutboxEntry[] }>(() => ({ entries: [] }));

/** Each entry has its own key, which keeps one with a photo under Android's 2 MB row limit. */
function getStorageKey({ senderId, id }: Pick<OutboxEntry, 'senderId' | 'id'>): string {
  return `outbox:${senderId}:${id}`;
}

/** Replaces the loaded entries with the stored entries of `senderId`. */
export async function restoreOutbox(senderId: string): Promise<void> {
  const keyPrefix = getStorageKey({ senderId, id: '' });
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  const texts = await Promise.all(keys.map(readStoredText));
  const records = texts.flatMap((text) => parseStoredJson(text, storedEntrySchema) ?? []);
  for (const { entry, photoBase64 } of records) {
    if (entry.content.kind === 'photo' && photoBase64) {
      pendingPhotos.set(entry.content.photoId, { base64: photoBase64, isUploaded: false });
    }
  }
  const entries = records.map(({ entry }) => entry).sort((left, right) => left.createdAt - right.createdAt);
  outboxStore.setState({ entries });
}

function setLoadedEntry(entry: OutboxEntry): void {
  outboxStore.setState(({ entries }) => ({
    entries: entries.some(({ id }) => id === entry.id)
      ? entries.map((loaded) => (loaded.id === entry.id ? entry : loaded))
      : [...entries, entry],
  }));
}

/** Rejects when the device's storage is full. The entry then lasts until the app closes. */
export function storeOutboxEntry(entry: OutboxEntry): Promise<void> {
  setLoadedEntry(entry);
  const { content } = entry;
  const photoBase64 = content.kind === 'photo' ? pendingPhotos.get(content.photoId)?.base64 : undefined;
  return AsyncStorage.setItem(getStorageKey(entry), JSON.stringify({ entry, photoBase64 }));
}

/** The entry stays loaded, so that the message remains visible until the thread's listener delivers it. */
export function markOutboxEntrySent(entry: OutboxEntry): Promise<void> {
  setLoadedEntry({ ...entry, delivery: { status: 'sent' } });
  return AsyncStorage.removeItem(getStorageKey(entry));
}

export function unloadSentEntries(): void {
  outboxStore.setState(({ entries }) => ({
    entries: entries.filter(({ delivery }) => delivery.status !== 'sent'),
  }));
}

export function discardOutboxEntry(entry: OutboxEntry): Promise<void> {
  outboxStore.setState(({ entries }) => ({ entries: entries.filter(({ id }) => id !== entry.id) }));
  if (entry.content.kind === 'photo') pendingPhotos.delete(entry.content.photoId);
  return AsyncStorage.removeItem(getStorageKey(entry));
}

/** Discards the loaded entries, after their sender's account has been deleted. */
export async function discardOutbox(): Promise<void> {
  await Promise.all(outboxStore.getState().entries.map(discardOutboxEntry));
}
