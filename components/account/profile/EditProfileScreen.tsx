import { type ReactElement, useEffect } from 'react';

import { IdentityFields } from '@/components/account/profile/IdentityFields';
import { InterestsField } from '@/components/account/profile/InterestsField';
import { CommandButton } from '@/components/commands/CommandButton';
import { DiscardChangesGuard } from '@/components/commands/DiscardChangesGuard';
import { FormTextField } from '@/components/commands/FormTextField';
import { navigateBack, Screen, showToast } from '@/components/ui';
import { useProfileForm } from '@/hooks/account/useProfileForm';
import type { Profile, User } from '@/shared/account/documents';
import { LIMITS } from '@/shared/limits';

export function EditProfileScreen({ user, profile }: { user: User; profile: Profile }): ReactElement {
  const { displayName, country, avatarUrl } = user;
  const { bio, interests } = profile;
  const { form, command } = useProfileForm({ displayName, country, avatarUrl, bio, interests });

  // The form may have opened on a stale saved copy. Fields that the member has not edited follow the server.
  const { reset } = form;
  useEffect(() => {
    reset(
      { displayName, country, avatarUrl, bio, interests, interestText: '' },
      { keepDirtyValues: true, keepDirty: true },
    );
  }, [reset, displayName, country, avatarUrl, bio, interests]);

  const submitForm = form.handleSubmit(async (input) => {
    if (!(await command.run(input))) return;
    form.reset({ ...input, interestText: '' });
    showToast('Your profile is saved', 'success');
    navigateBack();
  });

  return (
    <Screen
      title="Edit profile"
      footer={<CommandButton command={command} label="Save" onPress={() => void submitForm()} />}
    >
      <IdentityFields form={form} />
      <FormTextField
        control={form.control}
        name="bio"
        label="Bio"
        placeholder="Where you travel, and what you love to find there"
        multiline
        characterLimit={LIMITS.bioLength}
      />
      <InterestsField form={form} />
      <DiscardChangesGuard hasChanges={form.formState.isDirty} />
    </Screen>
  );
}
