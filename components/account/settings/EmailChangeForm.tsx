import { type ReactElement, useState } from 'react';

import {
  EMAIL_FIELD_PROPS,
  PASSWORD_FIELD_PROPS,
  NEXT_KEY_PROPS,
} from '@/components/account/credentialFieldProps';
import { CommandButton } from '@/components/commands/CommandButton';
import { FormTextField } from '@/components/commands/FormTextField';
import { Notice } from '@/components/ui';
import { useEmailChangeForm } from '@/hooks/account/credentialForms';

export function EmailChangeForm(): ReactElement {
  const [recipient, setRecipient] = useState<string | null>(null);
  const { control, setFocus, status, submitForm } = useEmailChangeForm(setRecipient);

  if (recipient) {
    return (
      <Notice
        tone="success"
        title="One more step"
        message={`Open the link we sent to ${recipient}, then sign in with that address. Until you do, your current e-mail keeps working.`}
        action={{ label: 'Use another address', onPress: () => setRecipient(null) }}
      />
    );
  }
  return (
    <>
      <FormTextField
        {...EMAIL_FIELD_PROPS}
        control={control}
        name="email"
        label="New e-mail"
        {...NEXT_KEY_PROPS}
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        {...PASSWORD_FIELD_PROPS}
        control={control}
        name="password"
        onSubmitEditing={submitForm}
      />
      <CommandButton command={status} label="Change e-mail" onPress={submitForm} />
    </>
  );
}
