import type { ReactElement } from 'react';

import { DecisionButton } from '@/components/moderation/DecisionButton';
import { useLiveDocument } from '@/hooks/data/useLiveDocument';
import { formatAmount } from '@/shared/money/amount';

/** Offers to pay out each currency in which a suspended member has releasable money. */
export function SuspendedMemberBalance({ memberId }: { memberId: string }): ReactElement[] {
  const { data: wallet } = useLiveDocument('wallets', memberId);
  return Object.entries(wallet?.balances ?? {})
    .filter(([, { releasable }]) => releasable > 0)
    .map(([currency, { releasable }]) => (
      <DecisionButton
        key={`${memberId}/${currency}`}
        label={`Pay out ${formatAmount(releasable, currency)}`}
        variant="secondary"
        commandName="payOutBalance"
        buildInput={(reason) => ({ memberId, currency, reason })}
        title="Pay out this balance?"
        message="It goes to the member’s own payout method, less the payout fee. This cannot be undone."
        reasonHint="It is kept in the log."
        successMessage="Payout started"
      />
    ));
}
