import type { ReactElement } from 'react';

import { DecisionButton } from '@/components/moderation/DecisionButton';
import { Notice } from '@/components/ui';
import { useMemberCard } from '@/hooks/people/useMemberCard';
import type { CaseReference } from '@/shared/moderation/documents';

interface SuspendButtonProps {
  memberId: string;
  /** The member's part in the case. Unlike a name, it always tells two parties apart. */
  caption?: string;
  source: CaseReference;
}

/** It renders nothing for a deleted account. */
export function SuspendButton({
  memberId,
  caption = 'Member',
  source,
}: SuspendButtonProps): ReactElement | null {
  const { user, name } = useMemberCard(memberId);
  if (!user) return null;
  if (user.suspended) return <Notice tone="warning" icon="ban-outline" message={`${name} is suspended.`} />;
  return (
    <DecisionButton
      label={`Suspend the ${caption.toLowerCase()}`}
      variant="quietDanger"
      icon="ban-outline"
      commandName="suspendMember"
      buildInput={(reason) => ({ memberId, source, reason })}
      title={`Suspend ${name}?`}
      message="Their listings and trips are hidden, and their unpaid deals are cancelled for good. They can still finish or dispute funded deals."
      reasonHint="They will read this. Do not say who reported them."
      successMessage="Member suspended"
      isDestructive
    />
  );
}
