import { addSeenListings } from '@/services/listings/seenListingsStore';
import { getListSource } from '@/services/liveData/liveList';
import { getLiveSource, type LiveSource } from '@/services/liveData/registry';
import type { Listing } from '@/shared/listings/documents';
import type { ExploreQuery } from '@/shared/listings/exploreQueries';
import type { ListingStream } from '@/shared/listings/exploreResults';

interface LiveListingStream extends ListingStream {
  items: Listing[];
  error: string | null;
  loadMore: () => void;
}

interface ExploreState {
  streams: LiveListingStream[];
  isSynced: boolean;
  error: string | null;
}

const INITIAL_STATE: ExploreState = { streams: [], isSynced: false, error: null };

/** Follows all of `queries` as one source, and adds what the server sends to the member's seen listings. */
export function getExploreSource(memberId: string, queries: ExploreQuery[]): LiveSource<ExploreState> {
  return getLiveSource(`${memberId}:${JSON.stringify(queries)}`, INITIAL_STATE, (store) => {
    const lists = queries.map(({ spec, ...query }) => ({ query, source: getListSource(memberId, spec) }));
    const indexedListings = new WeakSet<Listing>();

    function publishStreams(): void {
      const streams = lists.map(({ query, source }) => {
        const { items = [], ...status } = source.getState();
        return { ...query, ...status, items, loadMore: source.loadMore };
      });
      const newListings = streams
        .flatMap(({ items, isSynced }) => (isSynced ? items : []))
        .filter((listing) => !indexedListings.has(listing));
      for (const listing of newListings) indexedListings.add(listing);
      if (newListings.length > 0) addSeenListings(memberId, newListings);

      store.setState({
        streams,
        isSynced: streams.every(({ isSynced }) => isSynced),
        error: streams.find(({ error }) => error)?.error ?? null,
      });
    }

    const unsubscribers = lists.map(({ source }) => source.subscribe(publishStreams));
    // A retry reconnects this source only, while the lists that it shares stay open in their failed state.
    for (const { source } of lists) if (source.getState().error) source.retry();
    publishStreams();
    return { close: () => unsubscribers.forEach((unsubscribe) => unsubscribe()) };
  });
}
