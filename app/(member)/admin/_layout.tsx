import type { ReactElement } from 'react';

import { ModeratorGate } from '@/components/moderation/admin/ModeratorGate';
import { AppStack } from '@/components/shell/AppStack';

export default function AdminLayout(): ReactElement {
  return (
    <ModeratorGate>
      <AppStack />
    </ModeratorGate>
  );
}
