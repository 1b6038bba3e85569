import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { CommandButton } from '@/components/commands/CommandButton';
import { ScanQrButton } from '@/components/deals/handover/ScanQrButton';
import { ProposeTermsButton } from '@/components/deals/ProposeTermsButton';
import { ReceiptSheet } from '@/components/deals/ReceiptSheet';
import { ProposalButtons } from '@/components/deals/terms/ProposalButtons';
import { Button, KeyValue } from '@/components/ui';
import { useCommand } from '@/hooks/commands/useCommand';
import type { Deal } from '@/shared/deals/documents';
import type { MainAction } from '@/shared/deals/guidance';
import { getLatestTotal } from '@/shared/deals/terms';
import { isPaymentBeingConfirmed } from '@/shared/deals/turn';
import { formatAmount } from '@/shared/money/amount';

function AddReceiptButton({ deal }: { deal: Deal }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Add receipt" icon="receipt-outline" onPress={() => setIsOpen(true)} />
      <ReceiptSheet deal={deal} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

function MarkInTransitButton({ dealId }: { dealId: string }): ReactElement {
  const markInTransit = useCommand('markInTransit');
  return (
    <CommandButton
      label="Mark in transit"
      icon="airplane-outline"
      command={markInTransit}
      onPress={() => void markInTransit.run({ dealId })}
    />
  );
}

export function MainButton({ deal, action }: { deal: Deal; action: MainAction }): ReactElement | null {
  const { id, pendingProposal } = deal;
  switch (action) {
    case 'accept':
      return (
        pendingProposal && (
          <>
            <KeyValue label="Proposed total" value={formatAmount(getLatestTotal(deal), deal.currency)} />
            <ProposalButtons deal={deal} proposalId={pendingProposal.id} />
          </>
        )
      );
    case 'propose':
      return <ProposeTermsButton deal={deal} variant={pendingProposal ? 'secondary' : 'primary'} />;
    case 'startPayment':
      return isPaymentBeingConfirmed(deal) ? (
        <Button
          label="View payment"
          variant="secondary"
          onPress={() => router.push(`/deals/${id}/checkout`)}
        />
      ) : (
        <CommandButton
          label="Pay into escrow"
          icon="lock-closed-outline"
          onPress={() => router.push(`/deals/${id}/checkout`)}
        />
      );
    case 'uploadProof':
      return <AddReceiptButton deal={deal} />;
    case 'markInTransit':
      return <MarkInTransitButton dealId={id} />;
    case 'issueHandoverCode':
      return (
        <CommandButton
          label="Show QR"
          icon="qr-code-outline"
          onPress={() => router.push(`/deals/${id}/show-qr`)}
        />
      );
    case 'confirmHandover':
      return <ScanQrButton dealId={id} />;
    case 'rate':
      return (
        <Button
          label="Rate this deal"
          icon="star-outline"
          onPress={() => router.push(`/deals/${id}/rating`)}
        />
      );
    case 'addStatement':
      return <Button label="View dispute" onPress={() => router.push(`/deals/${id}/dispute`)} />;
  }
}
