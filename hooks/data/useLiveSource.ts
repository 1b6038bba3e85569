import { useEffect, useSyncExternalStore } from 'react';

import { useIsOffline } from '@/hooks/useIsOffline';
import { recheckConnection } from '@/services/connection';
import type { LiveSource } from '@/services/liveData/registry';
import { SECOND_MS } from '@/shared/limits';

const SLOW_SYNC_THRESHOLD_MS = 3 * SECOND_MS;
const NOT_SAVED_MESSAGE = 'You are offline, and this is not saved on your phone yet.';

const INACTIVE_SOURCE: LiveSource<null> = {
  getState: () => null,
  subscribe: () => () => undefined,
  retry: () => undefined,
  loadMore: () => undefined,
};

export interface LoadStatus {
  /** True while there is nothing to show yet, from the cache or from the server. */
  isLoading: boolean;
  /** True once the data has come from the server rather than from the cache. */
  isSynced: boolean;
  error: string | null;
  retry: () => void;
}

/** Subscribes to `source`. A null source stays idle. */
export function useLiveSource<State extends { isSynced: boolean; error: string | null }>(
  source: LiveSource<State> | null,
  hasData: (state: State) => boolean,
): { state: State | null; status: LoadStatus; loadMore: () => void } {
  const { subscribe, getState, retry, loadMore } = source ?? INACTIVE_SOURCE;
  const state = useSyncExternalStore<State | null>(subscribe, getState);
  const isOffline = useIsOffline();

  // A stalled network raises no error, so a slow first snapshot is the earliest sign of one.
  const isSyncPending = state !== null && !state.isSynced && !state.error;
  useEffect(() => {
    if (!isSyncPending) return undefined;
    const timer = setTimeout(recheckConnection, SLOW_SYNC_THRESHOLD_MS);
    return () => clearTimeout(timer);
  }, [isSyncPending]);

  const isWaiting = state !== null && !hasData(state);
  const error = state?.error ?? (isWaiting && isOffline ? NOT_SAVED_MESSAGE : null);
  const status = { isLoading: isWaiting && !error, isSynced: state?.isSynced ?? false, error, retry };
  return { state, status, loadMore };
}
