import { type ReactElement, useEffect, useState } from 'react';

import { DeleteAccountButton } from '@/components/account/DeleteAccountButton';
import { IdentityFields } from '@/components/account/profile/IdentityFields';
import { InterestsField } from '@/components/account/profile/InterestsField';
import { ReauthenticateSheet } from '@/components/account/ReauthenticateSheet';
import { ScreenIntro } from '@/components/account/ScreenIntro';
import { SignOutSheet } from '@/components/account/SignOutSheet';
import { CommandButton } from '@/components/commands/CommandButton';
import { PayoutMethodFields } from '@/components/money/PayoutMethodFields';
import { Button, Screen, Section } from '@/components/ui';
import { useProfileForm } from '@/hooks/account/useProfileForm';
import { useSignInDetails } from '@/hooks/account/useSignInDetails';
import { usePayoutMethodEditor } from '@/hooks/money/usePayoutMethodEditor';
import { useDeviceRegion } from '@/hooks/useDeviceRegion';
import { countrySchema } from '@/shared/places/place';

export function NewProfileScreen(): ReactElement {
  // A device's region can be a UN M49 area, such as "419" for Latin America.
  const country = countrySchema.catch('').parse(useDeviceRegion().country);
  const { form, command } = useProfileForm({
    displayName: '',
    country,
    avatarUrl: null,
    bio: '',
    interests: [],
  });
  const payout = usePayoutMethodEditor({ isOptional: true });
  const suggestedName = useSignInDetails()?.suggestedName;
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);

  const { getValues, setValue } = form;
  useEffect(() => {
    if (suggestedName && getValues('displayName') === '') setValue('displayName', suggestedName);
  }, [suggestedName, getValues, setValue]);

  // The profile is saved last, because Home replaces this screen as soon as it exists.
  const submitForm = form.handleSubmit(async (profile) => {
    payout.command.clearRefusal();
    if (await payout.saveMethod()) await command.run(profile);
  });
  const status = {
    isPending: payout.command.isPending || command.isPending,
    refusal: payout.command.refusal ?? command.refusal,
  };

  return (
    <Screen
      onBack={null}
      actions={<Button label="Sign out" variant="quiet" isCompact onPress={() => setIsSignOutOpen(true)} />}
      footer={<CommandButton command={status} label="Start exploring" onPress={() => void submitForm()} />}
    >
      <ScreenIntro
        title="Set up your profile"
        message="This is how buyers and travelers get to know you. You can change all of it later."
      />
      <IdentityFields form={form} />
      <InterestsField form={form} />
      <Section
        title="Getting paid"
        description="Where we send what you earn as a traveler. Other members never see it."
      >
        <PayoutMethodFields editor={payout} />
      </Section>
      <DeleteAccountButton label="Not for you? Delete my account" variant="quiet" isCompact />
      <ReauthenticateSheet
        isOpen={payout.command.refusal?.code === 'recentSignInRequired'}
        onClose={payout.command.clearRefusal}
        onConfirmed={() => void submitForm()}
      />
      <SignOutSheet isOpen={isSignOutOpen} onClose={() => setIsSignOutOpen(false)} />
    </Screen>
  );
}
