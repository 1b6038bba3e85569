import type { ReactElement } from 'react';

import { Screen } from '@/components/ui';

export default function ProfileRoute(): ReactElement {
  return (
    <Screen header="tab" title="Profile">
      {null}
    </Screen>
  );
}
