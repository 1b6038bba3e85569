import { createURL } from 'expo-linking';
import { useState } from 'react';

import { type CommandStatus, useCommand } from '@/hooks/commands/useCommand';
import { openApprovalPage } from '@/services/money/openApprovalPage';
import type { OperatorAccount } from '@/shared/money/methods';

export interface MethodSelectionState {
  /** Null until the buyer chooses. */
  accountId: string | null;
  selectAccount: (accountId: string) => void;
  /** True while the buyer is choosing again although a transfer is pending. */
  isReopened: boolean;
  reopenSelection: () => void;
  command: CommandStatus;
  /** For PayPal it also opens the approval page. */
  startPayment: (account: OperatorAccount, shownFee: number) => Promise<void>;
}

export function useMethodSelection(dealId: string): MethodSelectionState {
  const command = useCommand('startPayment');
  const [accountId, selectAccount] = useState<string | null>(null);
  const [isReopened, setIsReopened] = useState(false);

  async function startPayment({ id, method }: OperatorAccount, shownFee: number): Promise<void> {
    const returnUrl = createURL(`deals/${dealId}/checkout`);
    const result = await command.run({ dealId, method, accountId: id, returnUrl, shownFee });
    if (!result) return;
    setIsReopened(false);
    if (result.approvalUrl) await openApprovalPage({ approvalUrl: result.approvalUrl, returnUrl });
  }

  return {
    accountId,
    selectAccount,
    isReopened,
    reopenSelection: () => setIsReopened(true),
    command,
    startPayment,
  };
}
