import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { ActiveDealList, PastDealList } from '@/components/deals/DealLists';
import { InboxBell } from '@/components/inbox/InboxBell';
import { Screen, SegmentedControl } from '@/components/ui';

type Segment = 'active' | 'past';

const SEGMENTS: { value: Segment; label: string }[] = [
  { value: 'active', label: 'Active' },
  { value: 'past', label: 'Past' },
];

export default function DealsRoute(): ReactElement {
  const [segment, setSegment] = useState<Segment>('active');
  return (
    <Screen header="tab" title="Deals" body="fixed" actions={<InboxBell />}>
      <View className="px-4 pb-2">
        <SegmentedControl label="Deals to show" segments={SEGMENTS} value={segment} onChange={setSegment} />
      </View>
      {segment === 'active' ? <ActiveDealList /> : <PastDealList />}
    </Screen>
  );
}
