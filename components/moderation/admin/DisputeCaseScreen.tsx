import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { CaseFileDetails } from '@/components/moderation/admin/CaseFileDetails';
import { CaseMembers } from '@/components/moderation/admin/CaseMembers';
import { DisputeDecisions } from '@/components/moderation/admin/DisputeDecisions';
import { DisputedItem } from '@/components/moderation/disputes/DisputedItem';
import { DisputeOutcome } from '@/components/moderation/disputes/DisputeOutcome';
import { DisputeStatements } from '@/components/moderation/disputes/DisputeStatements';
import { Notice, Screen } from '@/components/ui';
import { useMemberId } from '@/contexts/MemberIdContext';
import type { Dispute } from '@/shared/moderation/documents';

export function DisputeCaseScreen({ dispute }: { dispute: Dispute }): ReactElement {
  const { id, buyerId, travelerId, caseFile, previousDisputeId, status } = dispute;
  const isParty = dispute.memberIds.includes(useMemberId());
  return (
    // The key resets the scroll offset, so that the outcome is in view when it arrives.
    <Screen
      key={status}
      title="Dispute"
      footer={status === 'open' ? <DisputeDecisions dispute={dispute} /> : null}
    >
      <DisputedItem item={caseFile} />
      <DisputeOutcome dispute={dispute} />
      {previousDisputeId !== null && (
        <Notice
          tone="neutral"
          message="Both sides withdrew an earlier dispute on this deal."
          action={{
            label: 'Read the earlier dispute',
            onPress: () => router.push(`/admin/disputes/${previousDisputeId}`),
          }}
        />
      )}
      <DisputeStatements dispute={dispute} />
      <CaseFileDetails caseFile={caseFile} />
      <CaseMembers
        source={{ collection: 'disputes', id }}
        targetType="deal"
        memberIds={[buyerId, travelerId]}
        canSuspend={!isParty}
      />
    </Screen>
  );
}
