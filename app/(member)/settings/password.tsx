import type { ReactElement } from 'react';

import {
  NEW_PASSWORD_FIELD_PROPS,
  PASSWORD_FIELD_PROPS,
  NEXT_KEY_PROPS,
} from '@/components/account/credentialFieldProps';
import { PasswordResetButton } from '@/components/account/PasswordResetButton';
import { CommandButton } from '@/components/commands/CommandButton';
import { FormTextField } from '@/components/commands/FormTextField';
import { navigateBack, Screen, showToast, Text } from '@/components/ui';
import { usePasswordChangeForm } from '@/hooks/account/credentialForms';
import { useSignInDetails } from '@/hooks/account/useSignInDetails';

function finishPasswordChange(): void {
  showToast('Your password is changed', 'success');
  navigateBack();
}

export default function PasswordRoute(): ReactElement {
  const { control, setFocus, status, submitForm } = usePasswordChangeForm(finishPasswordChange);
  const details = useSignInDetails();
  return (
    <Screen
      title="Change password"
      footer={<CommandButton command={status} label="Save new password" onPress={submitForm} />}
    >
      <Text tone="secondary">Your other devices will be signed out within an hour.</Text>
      <FormTextField
        {...PASSWORD_FIELD_PROPS}
        control={control}
        name="password"
        label="Current password"
        {...NEXT_KEY_PROPS}
        onSubmitEditing={() => setFocus('newPassword')}
      />
      <PasswordResetButton email={details?.email ?? ''} />
      <FormTextField
        {...NEW_PASSWORD_FIELD_PROPS}
        control={control}
        name="newPassword"
        label="New password"
        onSubmitEditing={submitForm}
      />
    </Screen>
  );
}
