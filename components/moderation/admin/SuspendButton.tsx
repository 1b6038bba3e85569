import type { ReactElement } from 'react';

import { DecisionButton } from '@/components/moderation/DecisionButton';
import { Notice } from '@/components/ui';
import { useMemberCard } from '@/hooks/people/useMemberCard';
import type { CaseReference } from '@/shared/moderation/documents';

interface SuspendButtonProps {
  memberId: string;
  source: CaseReference;
}

/** It renders nothing for a deleted account. */
export function SuspendButton({ memberId, source }: SuspendButtonProps): ReactElement | null {
  const { user, name } = useMemberCard(memberId);
  if (!user) return null;
  if (user.suspended) return <Notice tone="warning" icon="ban-outline" message={`${name} is suspended.`} />;
  return (
    <DecisionButton
      label={`Suspend ${name}`}
      variant="quietDanger"
      icon="ban-outline"
      commandName="suspendMember"
      buildInput={(reason) => ({ memberId, source, reason })}
      title="Suspend this member?"
      message="Their listings and trips are hidden, and their unpaid deals are cancelled for good. They can still finish or dispute funded deals."
      reasonHint="They will read this. Do not say who reported them."
      successMessage="Member suspended"
      isDestructive
    />
  );
}
