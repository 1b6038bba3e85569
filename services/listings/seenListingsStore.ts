import { createStore, type StoreApi } from 'zustand/vanilla';

import { sessionStore } from '@/services/session';
import { readCache, writeCache } from '@/services/storage/cache';
import { SECOND_MS } from '@/shared/limits';
import type { Listing } from '@/shared/listings/documents';
import type { ListingReference } from '@/shared/listings/listing';
import { type SeenListing, SeenListings, summarizeListing } from '@/shared/listings/seenListings';

/** Chunks keep each stored value small, and let the index be rebuilt between frames. */
const CHUNK_SIZE = 100;
const CHUNK_KEYS = Array.from({ length: 10 }, (_, index) => `seenListings/${index}`);
const SAVE_DELAY_MS = SECOND_MS;
/** Explore first paints from the saved copies of its queries, which indexing would delay. */
const RESTORE_DELAY_MS = SECOND_MS / 2;

/** `seenListings` is mutable. The state object around it is replaced after each change. */
type SeenListingsStore = StoreApi<{ seenListings: SeenListings }>;

const storesByMemberId = new Map<string, SeenListingsStore>();

async function restoreChunks(memberId: string, store: SeenListingsStore): Promise<void> {
  const { seenListings } = store.getState();
  await new Promise((resolve) => setTimeout(resolve, RESTORE_DELAY_MS));
  for (const key of CHUNK_KEYS) {
    const chunk = await readCache<SeenListing[]>(memberId, key);
    if (!chunk?.length) continue;
    for (const listing of chunk) if (!seenListings.has(listing)) seenListings.upsert(listing);
    await new Promise((resolve) => setTimeout(resolve));
  }
  store.setState({ seenListings });
}

function saveChunks(memberId: string, seenListings: SeenListings): void {
  const listings = seenListings
    .listAll()
    .sort((left, right) => left.seenAt - right.seenAt)
    .slice(-CHUNK_SIZE * CHUNK_KEYS.length);
  CHUNK_KEYS.forEach((key, index) =>
    writeCache(memberId, key, listings.slice(index * CHUNK_SIZE, (index + 1) * CHUNK_SIZE)),
  );
}

function openStore(memberId: string): SeenListingsStore {
  const seenListings = new SeenListings();
  const store = createStore(() => ({ seenListings }));
  let saveTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleSave(): void {
    clearTimeout(saveTimer);
    saveTimer = setTimeout(() => {
      if (storesByMemberId.get(memberId) === store) saveChunks(memberId, seenListings);
    }, SAVE_DELAY_MS);
  }

  // Saving starts after the restore, so that it cannot overwrite a chunk that is still unread.
  void restoreChunks(memberId, store).then(() => {
    store.subscribe(scheduleSave);
    scheduleSave();
  });
  const unsubscribeFromSession = sessionStore.subscribe((session) => {
    if (session.memberId === memberId) return;
    storesByMemberId.delete(memberId);
    unsubscribeFromSession();
  });
  storesByMemberId.set(memberId, store);
  return store;
}

/** Returns the member's seen listings, which survive a restart and are dropped at sign-out. */
export function getSeenListingsStore(memberId: string): SeenListingsStore {
  return storesByMemberId.get(memberId) ?? openStore(memberId);
}

export function addSeenListings(memberId: string, listings: Listing[]): void {
  getSeenListingsStore(memberId).setState(({ seenListings }) => {
    for (const listing of listings) seenListings.upsert(summarizeListing(listing, Date.now()));
    return { seenListings };
  });
}

export function removeSeenListings(memberId: string, listings: ListingReference[]): void {
  getSeenListingsStore(memberId).setState(({ seenListings }) => {
    for (const listing of listings) seenListings.remove(listing);
    return { seenListings };
  });
}
