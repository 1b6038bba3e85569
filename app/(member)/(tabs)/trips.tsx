import type { ReactElement } from 'react';

import { Screen } from '@/components/ui';

export default function TripsRoute(): ReactElement {
  return (
    <Screen header="tab" title="Trips">
      {null}
    </Screen>
  );
}
