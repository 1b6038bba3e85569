import { type ReactElement, useState } from 'react';

import { CommandButton } from '@/components/commands/CommandButton';
import { DecisionButton } from '@/components/moderation/DecisionButton';
import { SelectableValue } from '@/components/money/SelectableValue';
import { TransferRefSheet } from '@/components/money/TransferRefSheet';
import { useCommand } from '@/hooks/commands/useCommand';
import type { Payout } from '@/shared/money/documents';

/** The full destination is held only in this component's state, so it is never cached on the phone. */
export function PayoutActions({
  payout,
  isClaimedByMe,
}: {
  payout: Payout;
  isClaimedByMe: boolean;
}): ReactElement {
  const { id: payoutId, method, status } = payout;
  const claim = useCommand('claimPayout');
  const markSent = useCommand('markPayoutSent');
  const [payoutRef, setPayoutRef] = useState<string | null>(null);
  const [isMarkingSent, setIsMarkingSent] = useState(false);

  async function claimPayout(): Promise<void> {
    const result = await claim.run({ payoutId });
    setPayoutRef(result?.payoutRef ?? null);
  }

  const failButton = (
    <DecisionButton
      label={status === 'sent' ? 'It came back' : 'It cannot be sent'}
      variant="quietDanger"
      commandName="markPayoutFailed"
      buildInput={(reason) => ({ payoutId, reason })}
      title="Put it back in the wallet?"
      message="Do this only when the statement shows that the money is in Valisa’s account. The member can withdraw it again."
      reasonHint="The member reads this."
      successMessage="Back in the member’s wallet"
      isDestructive
    />
  );
  if (status === 'sent') return failButton;
  if (!isClaimedByMe)
    return <CommandButton command={claim} label="Claim" onPress={() => void claimPayout()} />;

  return (
    <>
      {payoutRef ? <SelectableValue label="Send it to" value={payoutRef} /> : null}
      {!payoutRef && method !== 'paypal' && (
        <CommandButton
          command={claim}
          label="Show the destination"
          variant="secondary"
          onPress={() => void claimPayout()}
        />
      )}
      <CommandButton label="Mark sent" onPress={() => setIsMarkingSent(true)} />
      {failButton}
      <TransferRefSheet
        isOpen={isMarkingSent}
        onClose={() => setIsMarkingSent(false)}
        title="Mark this payout sent"
        message="The member sees this reference in their wallet."
        submitLabel="Mark sent"
        method={method}
        command={markSent}
        onSubmit={(transferRef) => markSent.run({ payoutId, transferRef })}
      />
    </>
  );
}
