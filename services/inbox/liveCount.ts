import { getCountFromServer, onSnapshot } from 'firebase/firestore';

import { buildQuery } from '@/services/liveData/buildQuery';
import { getLiveSource, type LiveSource, LOAD_ERROR_MESSAGE } from '@/services/liveData/registry';
import { readCache, writeCache } from '@/services/storage/cache';
import type { CollectionName } from '@/shared/store/collections';
import type { QuerySpec } from '@/shared/store/query';

export interface CountSpec<Name extends CollectionName> {
  countQuery: QuerySpec<Name>;
  /** Selects the document that was written last. */
  changeQuery: QuerySpec<Name>;
}

interface CountState {
  count: number;
  isSynced: boolean;
  error: string | null;
}

/**
 * Firestore cannot listen to a count, so this counts again after each change of `changeQuery`.
 * That costs two reads whatever the count, and needs no counter document for commands to contend on.
 */
export function getCountSource<Name extends CollectionName>(
  memberId: string,
  spec: CountSpec<Name>,
): LiveSource<CountState> {
  const cacheKey = `count:${JSON.stringify(spec.countQuery)}`;
  const initialState: CountState = { count: 0, isSynced: false, error: null };

  return getLiveSource(`${memberId}:${cacheKey}`, initialState, (store) => {
    let latestRequest: Promise<unknown> | null = null;

    async function refreshCount(): Promise<void> {
      const request = getCountFromServer(buildQuery(spec.countQuery));
      latestRequest = request;
      const { count } = (await request).data();
      if (request !== latestRequest) return;
      store.setState({ count, isSynced: true, error: null });
      writeCache(memberId, cacheKey, count);
    }

    function reportError(): void {
      store.setState({ error: LOAD_ERROR_MESSAGE });
    }

    void readCache<number>(memberId, cacheKey).then((count = 0) => {
      if (!store.getState().isSynced) store.setState({ count });
    });
    const unsubscribe = onSnapshot(
      buildQuery(spec.changeQuery),
      { includeMetadataChanges: true },
      ({ metadata }) => {
        if (!metadata.fromCache && !metadata.hasPendingWrites) refreshCount().catch(reportError);
      },
      reportError,
    );

    return {
      close() {
        latestRequest = null;
        unsubscribe();
      },
    };
  });
}
