import type { ReactElement } from 'react';

import { NotificationToggles } from '@/components/inbox/NotificationToggles';
import { Screen } from '@/components/ui';

export default function NotificationsRoute(): ReactElement {
  return (
    <Screen title="Notifications">
      <NotificationToggles />
    </Screen>
  );
}
