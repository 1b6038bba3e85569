import type { ReactElement } from 'react';

import { SuspendButton } from '@/components/moderation/admin/SuspendButton';
import { MemberRow } from '@/components/people/MemberRow';
import { RowGroup, Section } from '@/components/ui';
import type { CaseReference, ReportTargetType } from '@/shared/moderation/documents';

/** The captions of `memberIds`, in order. */
const MEMBER_CAPTIONS: Record<ReportTargetType, string[]> = {
  user: ['Member'],
  request: ['Buyer'],
  offer: ['Traveler'],
  deal: ['Buyer', 'Traveler'],
};

interface CaseMembersProps {
  source: CaseReference;
  targetType: ReportTargetType;
  memberIds: string[];
  canSuspend: boolean;
}

/** The members whom a case is about. */
export function CaseMembers({ source, targetType, memberIds, canSuspend }: CaseMembersProps): ReactElement {
  const captions = MEMBER_CAPTIONS[targetType];
  return (
    <Section title="Who it concerns">
      <RowGroup>
        {memberIds.map((memberId, index) => (
          <MemberRow key={memberId} memberId={memberId} caption={captions[index]} />
        ))}
      </RowGroup>
      {canSuspend &&
        memberIds.map((memberId, index) => (
          <SuspendButton key={memberId} memberId={memberId} caption={captions[index]} source={source} />
        ))}
    </Section>
  );
}
