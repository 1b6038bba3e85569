import type { ReactElement } from 'react';

import { MemberConfirmButton } from '@/components/people/MemberConfirmButton';
import type { User } from '@/shared/account/documents';

export function BlockButton({ user }: { user: User }): ReactElement {
  const confirmation = {
    title: `Block ${user.displayName}?`,
    message:
      'Neither of you can message, follow or start a deal with the other, and their listings and trips are hidden from you. The chat of a deal under way stays open. We do not tell them.',
    confirmLabel: 'Block',
  };
  return (
    <MemberConfirmButton
      commandName="blockMember"
      memberId={user.id}
      label="Block"
      icon="ban-outline"
      variant="quietDanger"
      isCompact={false}
      confirmation={confirmation}
    />
  );
}
