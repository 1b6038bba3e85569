import type { ReactElement } from 'react';

import { Screen } from '@/components/ui';

export default function DealsRoute(): ReactElement {
  return (
    <Screen header="tab" title="Deals">
      {null}
    </Screen>
  );
}
