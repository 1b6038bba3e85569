import { useEffect, useState } from 'react';

import type { CityResult } from '@/shared/places/searchCities';

type LoadState =
  | { status: 'loading' }
  | { status: 'failed' }
  | { status: 'ready'; searchCities: (query: string) => CityResult[] };

export type CitySearch = LoadState & { retry: () => void };

/** Loads the city list on mount, which keeps its 1.5 MB out of the app's start-up. */
export function useCitySearch(): CitySearch {
  const [state, setState] = useState<LoadState>({ status: 'loading' });

  useEffect(() => {
    if (state.status !== 'loading') return;
    import('@/shared/places/searchCities').then(
      ({ searchCities }) => setState({ status: 'ready', searchCities }),
      () => setState({ status: 'failed' }),
    );
  }, [state.status]);

  return { ...state, retry: () => setState({ status: 'loading' }) };
}
