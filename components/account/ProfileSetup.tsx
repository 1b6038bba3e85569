import type { ReactElement } from 'react';

import { Screen } from '@/components/ui';

export function ProfileSetup(): ReactElement {
  return (
    <Screen header="tab" title="Set up your profile">
      {null}
    </Screen>
  );
}
