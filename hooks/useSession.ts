import { useEffect } from 'react';
import { useStore } from 'zustand';

import { watchConnection } from '@/services/connection';
import { watchReconnection } from '@/services/liveData/watchReconnection';
import { sessionStore, watchSession } from '@/services/session';
import { flushCacheOnBackground } from '@/services/storage/cache';

/** Starts watching the sign-in and the connection. Returns the member id, null when signed out, or undefined. */
export function useSession(): string | null | undefined {
  useEffect(() => watchSession(), []);
  useEffect(() => watchConnection(), []);
  useEffect(() => flushCacheOnBackground(), []);
  useEffect(() => watchReconnection(), []);
  return useStore(sessionStore, (state) => state.memberId);
}
