import { useStore } from 'zustand';

import { connectionStore } from '@/services/connection';

export function useIsOffline(): boolean {
  return useStore(connectionStore, (state) => state.isOffline);
}
