import { sendCommand } from '@/services/commands';
import { getLiveSource, type LiveSource } from '@/services/liveData/registry';
import { readCache, writeCache } from '@/services/storage/cache';
import type { Suggestion } from '@/shared/people/commands';

const CACHE_KEY = 'suggestions';

interface SuggestionsState {
  /** Undefined until the cache or the server has answered. */
  items: Suggestion[] | undefined;
  isSynced: boolean;
  error: string | null;
}

/** Shows the saved suggestions, then requests new ones once, so that the list stays still while the member uses it. */
export function getSuggestionsSource(memberId: string): LiveSource<SuggestionsState> {
  const initialState: SuggestionsState = { items: undefined, isSynced: false, error: null };

  return getLiveSource(`${memberId}:${CACHE_KEY}`, initialState, (store) => {
    let isClosed = false;

    async function loadSuggestions(): Promise<void> {
      store.setState({ items: await readCache<Suggestion[]>(memberId, CACHE_KEY) });
      const outcome = await sendCommand('suggestMembers', {});
      if (isClosed) return;
      if (outcome.ok) {
        store.setState({ items: outcome.value.suggestions, isSynced: true });
        writeCache(memberId, CACHE_KEY, outcome.value.suggestions);
      } else {
        store.setState({ error: outcome.refusal.message });
      }
    }

    void loadSuggestions();
    return {
      close() {
        isClosed = true;
      },
    };
  });
}
