import type { ReactElement } from 'react';

import { Screen } from '@/components/ui';

export default function ChatsRoute(): ReactElement {
  return (
    <Screen header="tab" title="Chats">
      {null}
    </Screen>
  );
}
