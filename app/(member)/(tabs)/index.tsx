import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useDebounce } from 'use-debounce';

import { InboxBell } from '@/components/inbox/InboxBell';
import { ExploreResults } from '@/components/listings/explore/ExploreResults';
import { SearchBar } from '@/components/listings/explore/SearchBar';
import { IconButton, Screen } from '@/components/ui';
import { useExploreCriteria } from '@/hooks/listings/useExploreCriteria';

/** Lets a keystroke paint in the search field before the results render. */
const RESULTS_DELAY_MS = 30;

export default function ExploreRoute(): ReactElement {
  const controls = useExploreCriteria();
  const [debouncedControls] = useDebounce(controls, RESULTS_DELAY_MS);

  const actions = (
    <>
      <IconButton icon="people-outline" label="People" onPress={() => router.push('/people')} />
      <IconButton
        icon="heart-outline"
        label="Saved listings"
        onPress={() => router.push('/listings/saved')}
      />
      <InboxBell />
    </>
  );

  return (
    <Screen header="tab" title="Explore" body="fixed" actions={actions}>
      <SearchBar controls={controls} />
      <ExploreResults controls={debouncedControls} />
    </Screen>
  );
}
