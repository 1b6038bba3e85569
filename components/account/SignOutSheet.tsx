import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui';
import { useSignOut } from '@/hooks/account/useSignOut';

export function SignOutSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }): ReactElement {
  const { signOut, isPending, refusal } = useSignOut();
  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title="Sign out of Valisa?"
      message="Your deals and chats are removed from this phone until you sign in again. Drafts and unsent messages wait here, for you only."
      confirmLabel="Sign out"
      cancelLabel="Stay signed in"
      isLoading={isPending}
      error={refusal?.message}
      onConfirm={signOut}
    />
  );
}
