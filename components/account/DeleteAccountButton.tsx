import { type ComponentProps, type ReactElement, useState } from 'react';

import { ReauthenticateSheet } from '@/components/account/ReauthenticateSheet';
import { CommandButton } from '@/components/commands/CommandButton';
import { useAccountDeletion } from '@/hooks/account/useAccountDeletion';

type DeleteAccountButtonProps = Pick<ComponentProps<typeof CommandButton>, 'label' | 'variant' | 'isCompact'>;

export function DeleteAccountButton(buttonProps: DeleteAccountButtonProps): ReactElement {
  const { status, deleteAccount } = useAccountDeletion();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <CommandButton {...buttonProps} command={status} onPress={() => setIsOpen(true)} />
      <ReauthenticateSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Delete your account for good?"
        message="This cannot be undone. Confirm that it is you, and we delete it right away."
        confirmLabel="Delete for good"
        isDestructive
        onConfirmed={deleteAccount}
      />
    </>
  );
}
