import type { ReactElement } from 'react';

import { Wallet } from '@/components/money/wallet/Wallet';
import { Screen } from '@/components/ui';

export default function WalletRoute(): ReactElement {
  return (
    <Screen title="Wallet" body="fixed">
      <Wallet />
    </Screen>
  );
}
