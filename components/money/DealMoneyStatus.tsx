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
import { buildDealRefundsQuery } from '@/shared/money/queries';
import { REFUSALS } from '@/shared/refusals';

function openWallet(): void {
  router.push('/wallet');
}

/** Says where a deal's money is now, and shows the buyer what was owed back. Empty before the first attempt. */
export function DealMoneyStatus({ deal }: { deal: Deal }): ReactElement | null {
  const memberId = useMemberId();
  const isBuyer = memberId === deal.buyerId;
  const { data: payment } = useLiveDocument('payments', deal.paymentId);
  const refunds = useLiveList(isBuyer && deal.paymentId ? buildDealRefundsQuery(memberId, deal.id) : null);
  if (!payment) return null;

  const isInMyWallet = !isBuyer && payment.status === 'released';
  return (
    <View className="gap-3">
      {deal.hasOpenChargeback ? (
        <Notice tone="warning" title="This deal is on hold" message={REFUSALS.dealLockedByChargeback} />
      ) : (
        <PaymentNotice
          payment={payment}
          action={isInMyWallet ? { label: 'Open wallet', onPress: openWallet } : undefined}
        />
      )}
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
