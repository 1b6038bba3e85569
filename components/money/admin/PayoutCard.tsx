import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CaseHeader, type CaseTag } from '@/components/money/admin/CaseHeader';
import { PayoutActions } from '@/components/money/admin/PayoutActions';
import { Card, KeyValue, Notice } from '@/components/ui';
import { useMemberId } from '@/contexts/MemberIdContext';
import { useMemberCard } from '@/hooks/people/useMemberCard';
import { formatDateTime } from '@/shared/calendar/format';
import type { Payout } from '@/shared/money/documents';
import { REFUSALS } from '@/shared/refusals';

function getTag({ status, claimedBy }: Payout): CaseTag {
  if (status === 'sent') return { label: 'Sent', tone: 'success' };
  return claimedBy ? { label: 'Claimed', tone: 'info' } : { label: 'Waiting', tone: 'warning' };
}

export function PayoutCard({ payout }: { payout: Payout }): ReactElement {
  const moderatorId = useMemberId();
  const member = useMemberCard(payout.ownerId);
  const claimant = useMemberCard(payout.claimedBy);
  const isClaimedByMe = payout.claimedBy === moderatorId;
  const isPending = payout.status === 'pending';
  return (
    <View role="group" aria-label={`Payout to ${member.name}`}>
      <Card>
        <CaseHeader amount={payout.amount} currency={payout.currency} tag={getTag(payout)} />
        <KeyValue label="Member" value={member.name} />
        <KeyValue label="From" value={payout.accountName} />
        <KeyValue label="To" value={payout.maskedRef} />
        <KeyValue label="Requested" value={formatDateTime(payout.createdAt)} />
        {payout.claimedBy ? (
          <KeyValue label="Claimed by" value={isClaimedByMe ? 'You' : claimant.name} />
        ) : null}
        {isPending && member.user?.suspended && <Notice tone="warning" message="This member is suspended." />}
        {isPending && payout.method === 'paypal' && (
          <Notice
            tone="warning"
            message={`PayPal never confirmed this payout. Do not send it again: look for batch ${payout.id} on PayPal and record what happened.`}
          />
        )}
        {payout.ownerId === moderatorId ? (
          <Notice message={REFUSALS.conflictOfInterest} />
        ) : (
          <PayoutActions payout={payout} isClaimedByMe={isClaimedByMe} />
        )}
      </Card>
    </View>
  );
}
