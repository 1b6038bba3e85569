import {
  onSnapshot,
  query,
  type QueryDocumentSnapshot,
  type QuerySnapshot,
  startAfter,
} from 'firebase/firestore';
import type { StoreApi } from 'zustand/vanilla';

import { buildQuery } from '@/services/liveData/buildQuery';
import { applySnapshot, isDiscontinuous, mergePages, type Page, type Row } from '@/services/liveData/pages';
import {
  getLiveSource,
  type LiveConnection,
  type LiveSource,
  LOAD_ERROR_MESSAGE,
} from '@/services/liveData/registry';
import { readCache, writeCache } from '@/services/storage/cache';
import type { CollectionName, DocumentOf } from '@/shared/store/collections';
import { decodeSnapshot } from '@/shared/store/decodeSnapshot';
import type { QuerySpec } from '@/shared/store/query';

export interface ListState<Name extends CollectionName> {
  /** Undefined until the cache or the server has answered. */
  items: DocumentOf<Name>[] | undefined;
  hasMore: boolean;
  /** True once `items` have come from the server rather than from the cache. */
  isSynced: boolean;
  error: string | null;
}

interface DocumentRow<Name extends CollectionName> extends Row {
  document: DocumentOf<Name>;
  snapshot: QueryDocumentSnapshot;
}

/** Opens one listener per loaded page, each starting after the last row that was loaded before it. */
function connectList<Name extends CollectionName>(
  memberId: string,
  spec: QuerySpec<Name>,
  store: StoreApi<ListState<Name>>,
): LiveConnection {
  const cacheKey = JSON.stringify(spec);
  const [sortField, direction] = spec.orderBy ?? ['id', 'asc'];
  const pageOptions = { limit: spec.limit, isDescending: direction === 'desc' };
  const pages: Page<DocumentRow<Name>>[] = [];
  const unsubscribers: (() => void)[] = [];

  function decodeRow(snapshot: QueryDocumentSnapshot): DocumentRow<Name> {
    const document = decodeSnapshot<Name>(snapshot);
    return {
      id: snapshot.id,
      sortValue: Reflect.get(document, sortField) as Row['sortValue'],
      document,
      snapshot,
    };
  }

  function closePagesFrom(pageIndex: number): void {
    for (const unsubscribe of unsubscribers.splice(pageIndex)) unsubscribe();
    pages.splice(pageIndex);
  }

  function handleSnapshot(pageIndex: number, snapshot: QuerySnapshot): void {
    // Without a connection, Firestore answers from its own memory, which must not replace the saved list.
    if (snapshot.metadata.fromCache) return;
    const liveRows = snapshot.docs.map(decodeRow);
    const page = pages[pageIndex];
    if (page && !isDiscontinuous(page, liveRows, pageOptions)) {
      pages[pageIndex] = applySnapshot(page, liveRows, pageOptions);
    } else {
      closePagesFrom(pageIndex + 1);
      pages[pageIndex] = { liveRows, overflowRows: [] };
    }

    const items = mergePages(pages).map((row) => row.document);
    store.setState({
      items,
      hasMore: pages.at(-1)?.liveRows.length === spec.limit,
      isSynced: true,
      error: null,
    });
    writeCache(memberId, cacheKey, items);
    // Saved one by one as well, so that a row's own screen opens at once, and offline.
    if (!spec.parentPath) {
      for (const { id, document } of liveRows) writeCache(memberId, `${spec.collection}/${id}`, document);
    }
  }

  function openNextPage(): void {
    const pageIndex = pages.length;
    const lastRow = mergePages(pages).at(-1);
    unsubscribers[pageIndex] = onSnapshot(
      lastRow ? query(buildQuery(spec), startAfter(lastRow.snapshot)) : buildQuery(spec),
      { includeMetadataChanges: true },
      (snapshot) => handleSnapshot(pageIndex, snapshot),
      () => store.setState({ error: LOAD_ERROR_MESSAGE }),
    );
  }

  void readCache<DocumentOf<Name>[]>(memberId, cacheKey).then((items) => {
    if (!store.getState().isSynced) store.setState({ items });
  });
  openNextPage();

  return {
    close: () => closePagesFrom(0),
    loadMore() {
      const isPageLoading = unsubscribers.length > pages.length;
      if (store.getState().hasMore && !isPageLoading) openNextPage();
    },
  };
}

/** Shows the saved copy of a query's results, then follows the server page by page and saves what it sends. */
export function getListSource<Name extends CollectionName>(
  memberId: string,
  spec: QuerySpec<Name>,
): LiveSource<ListState<Name>> {
  const initialState: ListState<Name> = { items: undefined, hasMore: false, isSynced: false, error: null };
  return getLiveSource(`${memberId}:${JSON.stringify(spec)}`, initialState, (store) =>
    connectList(memberId, spec, store),
  );
}
