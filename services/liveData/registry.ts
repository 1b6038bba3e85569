import { createStore, type StoreApi } from 'zustand/vanilla';

import { SECOND_MS } from '@/shared/limits';

/** Going back and forth between two screens does not read the same documents again. */
const IDLE_CLOSE_DELAY_MS = 10 * SECOND_MS;

export const LOAD_ERROR_MESSAGE = 'We could not load this. Try again.';

export interface LiveConnection {
  close(): void;
  loadMore?(): void;
}

/** One Firestore subscription, shared by every component that shows the same document or query. */
export interface LiveSource<State> {
  getState: () => State;
  /** The first subscriber opens the connection, and it closes soon after the last one leaves. */
  subscribe: (listener: () => void) => () => void;
  retry: () => void;
  loadMore: () => void;
}

const sources = new Map<string, LiveSource<unknown> & { close(): void }>();

/** Returns the source registered under `key`, creating it when there is none. */
export function getLiveSource<State>(
  key: string,
  initialState: State,
  connect: (store: StoreApi<State>) => LiveConnection,
): LiveSource<State> {
  const existingSource = sources.get(key);
  if (existingSource) return existingSource as LiveSource<State>;

  const store = createStore<State>(() => initialState);
  let connection: LiveConnection | undefined;
  let subscriberCount = 0;
  let closeTimer = setTimeout(closeSource, IDLE_CLOSE_DELAY_MS);

  function closeSource(): void {
    clearTimeout(closeTimer);
    connection?.close();
    connection = undefined;
    if (sources.get(key) === source) sources.delete(key);
  }

  function addSubscriber(listener: () => void): () => void {
    const unsubscribe = store.subscribe(listener);
    subscriberCount += 1;
    clearTimeout(closeTimer);
    sources.set(key, source);
    connection ??= connect(store);
    return () => {
      unsubscribe();
      subscriberCount -= 1;
      if (subscriberCount === 0) closeTimer = setTimeout(closeSource, IDLE_CLOSE_DELAY_MS);
    };
  }

  function reopenConnection(): void {
    connection?.close();
    store.setState(initialState, true);
    connection = connect(store);
  }

  const source = {
    getState: store.getState,
    subscribe: addSubscriber,
    retry: reopenConnection,
    close: closeSource,
    loadMore: () => connection?.loadMore?.(),
  };
  sources.set(key, source);
  return source;
}

/** Closes every subscription at once, so that none writes to the cache after a sign-out. */
export function closeLiveSources(): void {
  for (const source of sources.values()) source.close();
}

export function isLiveSourceOpen(key: string): boolean {
  return sources.has(key);
}
