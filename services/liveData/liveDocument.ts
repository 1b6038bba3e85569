import { doc, onSnapshot } from 'firebase/firestore';

import { recheckConnection } from '@/services/connection';
import { getFirebase } from '@/services/firebase';
import { getLiveSource, type LiveSource, LOAD_ERROR_MESSAGE } from '@/services/liveData/registry';
import { readCache, writeCache } from '@/services/storage/cache';
import type { CollectionName, DocumentOf } from '@/shared/store/collections';
import { decodeSnapshot } from '@/shared/store/decodeSnapshot';

export interface DocumentState<Name extends CollectionName> {
  /** Undefined until the cache or the server has answered. Null when the member has no such document to read. */
  data: DocumentOf<Name> | null | undefined;
  /** True once `data` has come from the server rather than from the cache. */
  isSynced: boolean;
  error: string | null;
}

/** Shows the saved copy of a document, then follows the server and saves what it sends. */
export function getDocumentSource<Name extends CollectionName>(
  memberId: string,
  collection: Name,
  id: string,
): LiveSource<DocumentState<Name>> {
  const path = `${collection}/${id}`;
  const initialState: DocumentState<Name> = { data: undefined, isSynced: false, error: null };

  return getLiveSource(`${memberId}:${path}`, initialState, (store) => {
    function publishData(data: DocumentOf<Name> | null): void {
      store.setState({ data, isSynced: true, error: null });
      writeCache(memberId, path, data);
    }

    void readCache<DocumentOf<Name> | null>(memberId, path).then((data) => {
      if (!store.getState().isSynced) store.setState({ data });
    });

    const close = onSnapshot(
      doc(getFirebase().firestore, path),
      { includeMetadataChanges: true },
      (snapshot) => {
        if (snapshot.metadata.fromCache) {
          // Before its first sync, Firestore reports the document as missing or with only locally written fields.
          if (!store.getState().isSynced) return;
          recheckConnection();
        }
        publishData(snapshot.exists() ? decodeSnapshot<Name>(snapshot) : null);
      },
      (error) => {
        if (error.code === 'permission-denied') publishData(null);
        else store.setState({ error: LOAD_ERROR_MESSAGE });
      },
    );
    return { close };
  });
}
