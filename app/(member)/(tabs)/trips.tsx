import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { InboxBell } from '@/components/inbox/InboxBell';
import { MyTripList } from '@/components/trips/MyTripList';
import { IconButton, Screen } from '@/components/ui';

export default function TripsRoute(): ReactElement {
  return (
    <Screen
      header="tab"
      title="My trips"
      body="fixed"
      actions={
        <>
          <IconButton icon="add" label="New trip" onPress={() => router.push('/trips/new')} />
          <InboxBell />
        </>
      }
    >
      <MyTripList />
    </Screen>
  );
}
