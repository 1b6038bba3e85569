import { type ReactElement, useState } from 'react';

import { CommandConfirmSheet } from '@/components/commands/CommandConfirmSheet';
import { Button, showToast } from '@/components/ui';
import { useCommand } from '@/hooks/commands/useCommand';
import { useLiveDocument } from '@/hooks/data/useLiveDocument';
import type { Deal, DealRole } from '@/shared/deals/documents';
import { formatAmount } from '@/shared/money/amount';

/** `fee` is undefined until the Payment has loaded. */
function describeRefund(deal: Deal, role: DealRole, fee: number | undefined): string {
  const refund = `${role === 'buyer' ? 'You get' : 'The buyer gets'} ${formatAmount(deal.total, deal.currency)} back.`;
  if (fee === undefined) return `${refund} Any payment fee is not refunded.`;
  return fee > 0
    ? `${refund} The payment fee of ${formatAmount(fee, deal.currency)} is not refunded.`
    : refund;
}

function describeUnfundedCancellation(deal: Deal): string {
  if (deal.paymentStatus === 'pending')
    return 'A payment has been started. Any money that arrives is returned to the buyer.';
  return 'Nothing has been paid, so this costs neither of you anything.';
}

export function CancelDealButton({ deal, role }: { deal: Deal; role: DealRole }): ReactElement {
  const cancelDeal = useCommand('cancelDeal');
  const { data: payment } = useLiveDocument('payments', deal.paymentId);
  const [isOpen, setIsOpen] = useState(false);
  // Fixed when the sheet opens, so that a payment arriving just before the tap cannot turn it into a refund.
  const [confirmsRefund, setConfirmsRefund] = useState(false);

  function openSheet(): void {
    cancelDeal.clearRefusal();
    setConfirmsRefund(deal.state === 'funded');
    setIsOpen(true);
  }

  // Once the server has said that the deal is funded, the sheet asks about the refund instead.
  if (cancelDeal.refusal?.code === 'dealFundedMeanwhile' && !confirmsRefund) setConfirmsRefund(true);

  async function confirmCancellation(): Promise<void> {
    if (!(await cancelDeal.run({ dealId: deal.id, confirmsRefund }))) return;
    setIsOpen(false);
    showToast('Deal cancelled', 'info');
  }

  return (
    <>
      <Button label="Cancel deal" variant="quietDanger" onPress={openSheet} />
      <CommandConfirmSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Cancel this deal?"
        message={
          confirmsRefund ? describeRefund(deal, role, payment?.fee) : describeUnfundedCancellation(deal)
        }
        confirmLabel={confirmsRefund ? 'Cancel and refund' : 'Cancel deal'}
        cancelLabel="Keep the deal"
        isDestructive
        command={cancelDeal}
        onConfirm={() => void confirmCancellation()}
      />
    </>
  );
}
