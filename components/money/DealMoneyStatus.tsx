import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PaymentNotice } from '@/components/money/PaymentNotice';
import { RefundRow } from '@/components/money/RefundRow';
import { Notice, RowGroup } from '@/components/ui';
import { useMemberId } from '@/contexts/MemberIdContext';
import { useLiveDocument } from '@/hooks/data/useLiveDocument';
import { useLiveList } from '@/hooks/data/useLiveList';
import type { Deal } from '@/shared/deals/documents';
import { formatAmount } from '@/shared/money/amount';
import type { Payment } from '@/shared/money/documents';
import { buildDealRefundsQuery } from '@/shared/money/queries';
import { REFUSALS } from '@/shared/refusals';

function openWallet(): void {
  router.push('/wallet');
}

function StatusNotice({ deal, payment }: { deal: Deal; payment: Payment }): ReactElement {
  const isInMyWallet = useMemberId() === deal.travelerId && payment.status === 'released';
  if (deal.hasOpenChargeback)
    return <Notice tone="warning" title="This deal is on hold" message={REFUSALS.dealLockedByChargeback} />;
  if (deal.state === 'disputed') {
    return (
      <Notice
        tone="warning"
        icon="lock-closed-outline"
        title={`${formatAmount(deal.total, deal.currency)} is held in escrow`}
        message="No QR or code can release it while the dispute is open."
      />
    );
  }
  return (
    <PaymentNotice
      payment={payment}
      action={isInMyWallet ? { label: 'Open wallet', onPress: openWallet } : undefined}
    />
  );
}

/** Says where a deal's money is now, and shows the buyer what was owed back. Empty before the first attempt. */
export function DealMoneyStatus({ deal }: { deal: Deal }): ReactElement | null {
  const memberId = useMemberId();
  const isBuyer = memberId === deal.buyerId;
  const { data: payment } = useLiveDocument('payments', deal.paymentId);
  const refunds = useLiveList(isBuyer && deal.paymentId ? buildDealRefundsQuery(memberId, deal.id) : null);
  if (!payment) return null;

  return (
    <View className="gap-3">
      <StatusNotice deal={deal} payment={payment} />
      {refunds.items.length > 0 && (
        <RowGroup title="Your refunds">
          {refunds.items.map((refund) => (
            <RefundRow
              key={refund.id}
              refund={refund}
              onPress={refund.status === 'credited' ? openWallet : undefined}
            />
          ))}
        </RowGroup>
      )}
    </View>
  );
}
