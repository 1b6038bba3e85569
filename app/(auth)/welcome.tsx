import type { ReactElement } from 'react';

import { Screen } from '@/components/ui';

export default function WelcomeRoute(): ReactElement {
  return (
    <Screen header="tab" title="Welcome">
      {null}
    </Screen>
  );
}
