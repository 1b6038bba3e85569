import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  EMAIL_FIELD_PROPS,
  NEW_PASSWORD_FIELD_PROPS,
  NEXT_KEY_PROPS,
} from '@/components/account/credentialFieldProps';
import { ScreenIntro } from '@/components/account/ScreenIntro';
import { LegalNotice } from '@/components/account/signIn/LegalNotice';
import { CommandButton } from '@/components/commands/CommandButton';
import { FormTextField } from '@/components/commands/FormTextField';
import { Button, Screen } from '@/components/ui';
import { useSignUpForm } from '@/hooks/account/credentialForms';

export default function SignUpRoute(): ReactElement {
  const { control, setFocus, status, submitForm } = useSignUpForm();
  return (
    <Screen
      actions={
        <Button
          label="I have an account"
          variant="quiet"
          isCompact
          onPress={() => router.replace('/sign-in')}
        />
      }
      footer={<CommandButton command={status} label="Create account" onPress={submitForm} />}
    >
      <ScreenIntro title="Join Valisa" message="One free account, to buy and to travel." />
      <FormTextField
        {...EMAIL_FIELD_PROPS}
        control={control}
        name="email"
        hint="Other members never see it."
        {...NEXT_KEY_PROPS}
        onSubmitEditing={() => setFocus('newPassword')}
      />
      <FormTextField
        {...NEW_PASSWORD_FIELD_PROPS}
        control={control}
        name="newPassword"
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <View className="-mb-4 mt-auto">
        <LegalNotice />
      </View>
    </Screen>
  );
}
