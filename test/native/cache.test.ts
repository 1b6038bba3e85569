import { afterEach, beforeEach, describe, expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { connectFirebase } from '@/services/firebase';
import { getDocumentSource } from '@/services/liveData/liveDocument';
import { getListSource } from '@/services/liveData/liveList';
import { closeLiveSources, type LiveSource } from '@/services/liveData/registry';
import { sessionStore, watchSession } from '@/services/session';
import * as cache from '@/services/storage/cache';
import { signInStorage } from '@/services/storage/signInStorage';
import { SECOND_MS } from '@/shared/limits';
import { buildOpenTripsQuery } from '@/shared/trips/queries';
import { TEST_APP_SETTINGS } from '@/test/native/support/appSettings';
import { setAuthUser } from '@/test/native/support/fakeFirebase';
import { firestoreState } from '@/test/native/support/fakeFirestore';
import { buildRequest, buildTrip } from '@/test/samples/tripDocuments';

const MEMBER_ID = 'traveler';
const SAMPLE_DRAFT_STORAGE_KEY = `draft:${MEMBER_ID}:1`;
const MEGABYTE = 1024 * 1024;
const TRIP = buildTrip();

function flushWrites() {
  return jest.advanceTimersByTimeAsync(SECOND_MS);
}

async function storeEntry(key: string, value: unknown) {
  cache.writeCache(MEMBER_ID, key, value);
  await flushWrites();
}

/** Caches 5,000 listings with the longest description, as one list and one by one. */
async function storeManyListings() {
  const listing = buildRequest({ description: '茶'.repeat(2000) });
  const listings = Array.from({ length: 5000 }, (_, index) => ({ ...listing, id: `request${index}` }));
  for (const row of listings) cache.writeCache(MEMBER_ID, `requests/${row.id}`, row);
  await storeEntry('list', listings);
}

async function measureLargestValueBytes() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return Math.max(...entries.map(([, value]) => Buffer.byteLength(value ?? '')));
}

async function loadSource<State>(source: LiveSource<State>) {
  source.subscribe(() => undefined);
  await flushWrites();
  return source.getState();
}

/** Loads a new instance of the cache module over the same storage, as an app restart does. */
function reloadCacheModule() {
  jest.resetModules();
  jest.doMock('@react-native-async-storage/async-storage', () => AsyncStorage);
  return jest.requireActual<typeof cache>('@/services/storage/cache');
}

beforeEach(async () => {
  jest.useFakeTimers();
  connectFirebase(TEST_APP_SETTINGS, signInStorage);
  Object.assign(firestoreState, { collections: { trips: [TRIP] }, isReachable: true });
  await cache.clearCache(MEMBER_ID);
  await AsyncStorage.setItem(SAMPLE_DRAFT_STORAGE_KEY, 'draft');
});

afterEach(closeLiveSources);

describe('with 5,000 listings', () => {
  test('at most 3,000 entries are stored', async () => {
    await storeManyListings();
    expect((await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('cache:'))).toHaveLength(3000);
  });

  test('no value exceeds half of Android’s 2 MB row limit', async () => {
    await storeManyListings();
    expect(await measureLargestValueBytes()).toBeLessThan(MEGABYTE);
  });

  test('drafts and pinned entries are not evicted', async () => {
    const unpin = cache.pinCacheEntry(MEMBER_ID, 'deals/active');
    await storeEntry('deals/active', 'deal');
    await storeManyListings();
    unpin();
    expect(await cache.readCache(MEMBER_ID, 'deals/active')).toBe('deal');
    expect(await AsyncStorage.getItem(SAMPLE_DRAFT_STORAGE_KEY)).toBe('draft');
  });
});

test('long query keys do not grow the index to the row limit', async () => {
  for (let index = 0; index < 3000; index += 1)
    cache.writeCache(MEMBER_ID, String(index).padEnd(1000, 'x'), []);
  await flushWrites();
  expect(await measureLargestValueBytes()).toBeLessThan(MEGABYTE);
});

test.each([
  { description: 'a damaged entry', text: '{"version":1,"val' },
  { description: 'an entry of another version', text: '{"version":0,"value":"outdated"}' },
])('$description is dropped, and drafts stay', async ({ text }) => {
  await AsyncStorage.setItem(`cache:${MEMBER_ID}:entry`, text);
  expect(await cache.readCache(MEMBER_ID, 'entry')).toBeUndefined();
  expect(new Set(await AsyncStorage.getAllKeys())).toEqual(new Set(['cacheIndex', SAMPLE_DRAFT_STORAGE_KEY]));
});

test('writes succeed again after a full disk', async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));
  await storeEntry('first', 1);
  await storeEntry('second', 2);
  expect(await AsyncStorage.getAllKeys()).toContain(`cache:${MEMBER_ID}:second`);
});

test('an empty fromCache snapshot keeps the saved list', async () => {
  await loadSource(getListSource(MEMBER_ID, buildOpenTripsQuery(MEMBER_ID)));
  closeLiveSources();
  firestoreState.isReachable = false;
  expect(await loadSource(getListSource(MEMBER_ID, buildOpenTripsQuery(MEMBER_ID)))).toMatchObject({
    items: [TRIP],
    isSynced: false,
  });
});

test('an empty fromCache snapshot keeps the saved document', async () => {
  await storeEntry(`trips/${TRIP.id}`, TRIP);
  firestoreState.isReachable = false;
  expect(await loadSource(getDocumentSource(MEMBER_ID, 'trips', TRIP.id))).toMatchObject({
    data: TRIP,
    isSynced: false,
  });
});

describe('sign-out', () => {
  let stopWatching: () => void;

  beforeEach(async () => {
    setAuthUser(MEMBER_ID);
    stopWatching = watchSession();
    await storeEntry('entry', 'private');
  });

  afterEach(() => stopWatching());

  test('clears stored and unflushed entries, and keeps drafts', async () => {
    cache.writeCache(MEMBER_ID, 'unflushed', 'private');
    setAuthUser(null);
    await flushWrites();
    expect(new Set(await AsyncStorage.getAllKeys())).toEqual(
      new Set(['cacheIndex', SAMPLE_DRAFT_STORAGE_KEY]),
    );
  });

  test('clears the cache at the next start when the app was terminated first', async () => {
    stopWatching();
    setAuthUser(null);
    sessionStore.setState(sessionStore.getInitialState());
    stopWatching = watchSession();
    await flushWrites();
    expect(await cache.readCache(MEMBER_ID, 'entry')).toBeUndefined();
  });
});

test('a damaged index is dropped with its entries, and drafts stay', async () => {
  await storeEntry('old', 1);
  await AsyncStorage.setItem('cacheIndex', '[["trunc');
  reloadCacheModule().writeCache(MEMBER_ID, 'new', 2);
  await flushWrites();
  expect(new Set(await AsyncStorage.getAllKeys())).toEqual(
    new Set(['cacheIndex', SAMPLE_DRAFT_STORAGE_KEY, `cache:${MEMBER_ID}:new`]),
  );
});
