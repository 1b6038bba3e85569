import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import {
  EMAIL_FIELD_PROPS,
  PASSWORD_FIELD_PROPS,
  NEXT_KEY_PROPS,
} from '@/components/account/credentialFieldProps';
import { PasswordResetButton } from '@/components/account/PasswordResetButton';
import { ScreenIntro } from '@/components/account/ScreenIntro';
import { CommandButton } from '@/components/commands/CommandButton';
import { FormTextField } from '@/components/commands/FormTextField';
import { Button, Screen } from '@/components/ui';
import { useSignInForm } from '@/hooks/account/credentialForms';

export default function SignInRoute(): ReactElement {
  const { control, setFocus, status, submitForm } = useSignInForm();
  const email = useWatch({ control, name: 'email' });
  return (
    <Screen
      actions={
        <Button label="I am new here" variant="quiet" isCompact onPress={() => router.replace('/sign-up')} />
      }
      footer={<CommandButton command={status} label="Sign in" onPress={submitForm} />}
    >
      <ScreenIntro title="Welcome back" message="Sign in to your deals, trips and chats." />
      <FormTextField
        {...EMAIL_FIELD_PROPS}
        control={control}
        name="email"
        {...NEXT_KEY_PROPS}
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        {...PASSWORD_FIELD_PROPS}
        control={control}
        name="password"
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <PasswordResetButton email={email} />
    </Screen>
  );
}
