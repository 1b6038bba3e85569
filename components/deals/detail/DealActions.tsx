import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CancelDealButton } from '@/components/deals/detail/CancelDealButton';
import { ReportButton } from '@/components/moderation/ReportButton';
import { Button, Divider } from '@/components/ui';
import { useDealFlow } from '@/hooks/deals/useDealFlow';
import { formatDateTime } from '@/shared/calendar/format';
import type { Deal } from '@/shared/deals/documents';
import { getBuyerDisputeTime } from '@/shared/deals/guards';

/** What a party can do when a deal goes wrong. */
export function DealActions({ deal }: { deal: Deal }): ReactElement {
  const { role, isAllowed, findRefusal } = useDealFlow(deal);

  function openDisputeScreen(): void {
    router.push(`/deals/${deal.id}/dispute`);
  }

  return (
    <View className="gap-1">
      <Divider />
      {isAllowed('openDispute') && (
        <Button label="Open dispute" variant="quiet" onPress={openDisputeScreen} />
      )}
      {findRefusal('openDispute')?.code === 'disputeTooEarly' && (
        <Button
          label={`Open dispute from ${formatDateTime(getBuyerDisputeTime(deal))}`}
          variant="quiet"
          onPress={openDisputeScreen}
        />
      )}
      {!deal.isActive && deal.disputeId !== null && (
        <Button label="View dispute" variant="quiet" onPress={openDisputeScreen} />
      )}
      {(isAllowed('cancel') || isAllowed('cancelWithRefund')) && <CancelDealButton deal={deal} role={role} />}
      <ReportButton targetType="deal" targetId={deal.id} />
    </View>
  );
}
