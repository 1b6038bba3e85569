import { router } from 'expo-router';
import { type ReactElement, useDeferredValue } from 'react';

import { InboxBell } from '@/components/inbox/InboxBell';
import { ExploreResults } from '@/components/listings/explore/ExploreResults';
import { SearchBar } from '@/components/listings/explore/SearchBar';
import { IconButton, Screen } from '@/components/ui';
import { useExploreCriteria } from '@/hooks/listings/useExploreCriteria';

export default function ExploreRoute(): ReactElement {
  const controls = useExploreCriteria();
  // A keystroke updates the search field first. The results follow in a render that the next one can interrupt.
  const deferredControls = useDeferredValue(controls);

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
      <ExploreResults controls={deferredControls} />
    </Screen>
  );
}
