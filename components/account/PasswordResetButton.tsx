import { type ReactElement, useState } from 'react';

import { EMAIL_FIELD_PROPS } from '@/components/account/credentialFieldProps';
import { CommandButton } from '@/components/commands/CommandButton';
import { FormTextField } from '@/components/commands/FormTextField';
import { Button, Notice, Sheet, Text } from '@/components/ui';
import { usePasswordResetForm } from '@/hooks/account/credentialForms';

function PasswordResetForm({ email, onDone }: { email: string; onDone: () => void }): ReactElement {
  const [recipient, setRecipient] = useState<string | null>(null);
  const { control, status, submitForm } = usePasswordResetForm(email, setRecipient);

  if (recipient) {
    return (
      <>
        <Notice
          tone="success"
          title="Check your inbox"
          message={`If ${recipient} has a Valisa account, a link to choose a new password is on its way. Look in spam too.`}
        />
        <Button label="Done" onPress={onDone} />
      </>
    );
  }
  return (
    <>
      <Text tone="secondary">We will e-mail you a link to choose a new one.</Text>
      <FormTextField
        {...EMAIL_FIELD_PROPS}
        control={control}
        name="email"
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <CommandButton command={status} label="Send the link" onPress={submitForm} />
    </>
  );
}

/** `email` prefills the form each time the sheet opens. */
export function PasswordResetButton({ email }: { email: string }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label="Forgot your password?"
        variant="quiet"
        isCompact
        className="-ml-3 -mt-2 self-start"
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Reset your password">
        <PasswordResetForm email={email} onDone={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}
