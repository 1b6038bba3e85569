import type { ReactElement } from 'react';

import { AppleButton } from '@/components/account/AppleButton';
import { PASSWORD_FIELD_PROPS } from '@/components/account/credentialFieldProps';
import { CommandButton } from '@/components/commands/CommandButton';
import { FormTextField } from '@/components/commands/FormTextField';
import { Sheet, Text } from '@/components/ui';
import { useReauthenticationForm } from '@/hooks/account/credentialForms';
import { useAppleAuth } from '@/hooks/account/useAppleAuth';
import { useSignInDetails } from '@/hooks/account/useSignInDetails';

interface ConfirmationProps {
  /** `appleAuthorizationCode` is null when the member confirmed with a password. */
  onConfirmed: (appleAuthorizationCode: string | null) => void;
  confirmLabel?: string;
  isDestructive?: boolean;
}

interface ReauthenticateSheetProps extends ConfirmationProps {
  isOpen: boolean;
  /** Also called just before `onConfirmed`. */
  onClose: () => void;
  title?: string;
  message?: string;
}

/** Mounts with the sheet's content, so that the typed password is discarded when the sheet closes. */
function PasswordConfirmation({
  onConfirmed,
  confirmLabel = 'Confirm',
  isDestructive = false,
}: ConfirmationProps): ReactElement {
  const { control, status, submitForm } = useReauthenticationForm(() => onConfirmed(null));
  return (
    <>
      <FormTextField
        {...PASSWORD_FIELD_PROPS}
        control={control}
        name="password"
        onSubmitEditing={isDestructive ? undefined : submitForm}
      />
      <CommandButton
        command={status}
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={submitForm}
      />
    </>
  );
}

/** Renews the sign-in by password or Apple, for a command that requires a recent one. */
export function ReauthenticateSheet({
  isOpen,
  onClose,
  onConfirmed,
  title = 'Confirm that it is you',
  message = 'This step protects your account and your money.',
  ...buttonProps
}: ReauthenticateSheetProps): ReactElement {
  const details = useSignInDetails();
  const apple = useAppleAuth();

  function handleConfirmation(appleAuthorizationCode: string | null): void {
    onClose();
    onConfirmed(appleAuthorizationCode);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <Text tone="secondary">{message}</Text>
      {details?.hasAppleId && apple.isAvailable ? (
        <AppleButton status={apple.status} onPress={() => apple.reauthenticate(handleConfirmation)} />
      ) : (
        <PasswordConfirmation {...buttonProps} onConfirmed={handleConfirmation} />
      )}
    </Sheet>
  );
}
