import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState, Platform } from 'react-native';
import * as z from 'zod';

import { isLiveSourceOpen } from '@/services/liveData/registry';
import { parseStoredJson } from '@/services/storage/parseStoredJson';
import { readStoredText } from '@/services/storage/readStoredText';

/** Raise it when a cached document changes shape. Entries of other versions are dropped and read again. */
const CACHE_VERSION = 1;
const KEY_PREFIX = 'cache:';
const INDEX_KEY = 'cacheIndex';
const FLUSH_DELAY_MS = 100;
const MAX_ENTRY_COUNT = 3000;
/** Lengths are UTF-16 code units, of up to three bytes each. Android cannot read a row above 2 MB. */
const MAX_ENTRY_LENGTH = 300_000;
/** A browser gives an origin about five million code units in all, and drafts need their share. */
const MAX_TOTAL_LENGTH = Platform.OS === 'web' ? 1_500_000 : 16_000_000;

const entrySchema = z.object({ version: z.literal(CACHE_VERSION), value: z.unknown() });
const indexSchema = z.array(z.tuple([z.string(), z.number()]));

/** Values that await the next flush, by `${memberId}:${key}`. */
const unflushedValues = new Map<string, unknown>();
const pinnedKeys = new Set<string>();
let flushTimer: ReturnType<typeof setTimeout> | undefined;
/** The length of each stored entry, least recently written first. It resolves after every queued update. */
let indexQueue: Promise<Map<string, number>> | undefined;

async function removeEntries(isRemoved: (entryKey: string) => boolean): Promise<void> {
  const storageKeys = await AsyncStorage.getAllKeys();
  const removedKeys = storageKeys.filter(
    (key) => key.startsWith(KEY_PREFIX) && isRemoved(key.slice(KEY_PREFIX.length)),
  );
  if (removedKeys.length > 0) await AsyncStorage.multiRemove(removedKeys);
}

/** Entries that a damaged index no longer lists could never be evicted, so they are removed with it. */
async function loadIndex(): Promise<Map<string, number>> {
  const entries = parseStoredJson(await readStoredText(INDEX_KEY), indexSchema);
  if (!entries) await removeEntries(() => true).catch(() => undefined);
  return new Map(entries);
}

function saveIndex(index: Map<string, number>): Promise<void> {
  return AsyncStorage.setItem(INDEX_KEY, JSON.stringify([...index]));
}

/** Runs updates one at a time. A failed one, as on a full disk, costs only the offline copy. */
async function queueUpdate(update: (index: Map<string, number>) => Promise<void>): Promise<void> {
  indexQueue = (indexQueue ?? loadIndex()).then(async (index) => {
    await update(index).catch(() => undefined);
    return index;
  });
  await indexQueue;
}

/** A list that is too long keeps its first rows. Any other value that is too long is saved as missing. */
function serializeEntry(value: unknown): string {
  const text = JSON.stringify({ version: CACHE_VERSION, value });
  if (text.length <= MAX_ENTRY_LENGTH) return text;
  return serializeEntry(Array.isArray(value) ? value.slice(0, Math.floor(value.length / 2)) : undefined);
}

/** Removes the oldest entries from `index` until it fits, except pinned ones and those of open live sources. */
function evictEntries(index: Map<string, number>): string[] {
  const evictedKeys: string[] = [];
  let totalLength = [...index.values()].reduce((sum, length) => sum + length, 0);
  // The index is itself one stored value, and the key of a query can be long.
  let totalKeyLength = [...index.keys()].reduce((sum, entryKey) => sum + entryKey.length, 0);
  for (const [entryKey, length] of index) {
    const isWithinLimits =
      totalLength <= MAX_TOTAL_LENGTH && totalKeyLength <= MAX_ENTRY_LENGTH && index.size <= MAX_ENTRY_COUNT;
    if (isWithinLimits) break;
    if (pinnedKeys.has(entryKey) || isLiveSourceOpen(entryKey)) continue;
    index.delete(entryKey);
    evictedKeys.push(entryKey);
    totalLength -= length;
    totalKeyLength -= entryKey.length;
  }
  return evictedKeys;
}

async function flushValues(index: Map<string, number>): Promise<void> {
  const entries = [...unflushedValues].map(([entryKey, value]) => ({
    entryKey,
    text: serializeEntry(value),
  }));
  unflushedValues.clear();
  flushTimer = undefined;
  for (const { entryKey, text } of entries) {
    index.delete(entryKey);
    index.set(entryKey, text.length);
  }

  const evictedKeys = evictEntries(index);
  const keptEntries = entries.filter(({ entryKey }) => index.has(entryKey));
  // AsyncStorage runs calls in order: a later read sees these values, and a crash leaves no unindexed entry.
  await Promise.all([
    ...evictedKeys.map((entryKey) => AsyncStorage.removeItem(KEY_PREFIX + entryKey)),
    saveIndex(index),
    ...keptEntries.map(({ entryKey, text }) => AsyncStorage.setItem(KEY_PREFIX + entryKey, text)),
  ]);
}

/** Returns the saved value, or undefined when there is none. A damaged entry is dropped. */
export async function readCache<Value>(memberId: string, key: string): Promise<Value | undefined> {
  const entryKey = `${memberId}:${key}`;
  if (unflushedValues.has(entryKey)) return unflushedValues.get(entryKey) as Value;
  const text = await readStoredText(KEY_PREFIX + entryKey);
  const entry = parseStoredJson(text, entrySchema);
  if (text !== null && !entry) await AsyncStorage.removeItem(KEY_PREFIX + entryKey).catch(() => undefined);
  return entry?.value as Value | undefined;
}

/** Flushes at once when the app leaves the foreground, where it may be closed. Returns the function that stops it. */
export function flushCacheOnBackground(): () => void {
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState !== 'active' && unflushedValues.size > 0) void queueUpdate(flushValues);
  });
  return () => subscription.remove();
}

export function writeCache(memberId: string, key: string, value: unknown): void {
  unflushedValues.set(`${memberId}:${key}`, value);
  flushTimer ??= setTimeout(() => void queueUpdate(flushValues), FLUSH_DELAY_MS);
}

/** Exempts an entry from eviction. Returns the function that unpins it. */
export function pinCacheEntry(memberId: string, key: string): () => void {
  const entryKey = `${memberId}:${key}`;
  pinnedKeys.add(entryKey);
  return () => void pinnedKeys.delete(entryKey);
}

export function clearCache(memberId: string): Promise<void> {
  function isMembersEntry(entryKey: string): boolean {
    return entryKey.startsWith(`${memberId}:`);
  }

  return queueUpdate(async (index) => {
    for (const entries of [unflushedValues, index]) {
      for (const entryKey of entries.keys()) if (isMembersEntry(entryKey)) entries.delete(entryKey);
    }
    await removeEntries(isMembersEntry);
    await saveIndex(index);
  });
}
