import type { ReactElement } from 'react';

import { Screen } from '@/components/ui';

export default function ExploreRoute(): ReactElement {
  return (
    <Screen header="tab" title="Explore">
      {null}
    </Screen>
  );
}
