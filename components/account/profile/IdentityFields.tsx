import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { AvatarField } from '@/components/account/profile/AvatarField';
import { FormTextField } from '@/components/commands/FormTextField';
import { CountryField } from '@/components/places/CountryField';
import type { ProfileForm } from '@/hooks/account/useProfileForm';
import { LIMITS } from '@/shared/limits';

/** The fields of the member card, which every member can read. */
export function IdentityFields({ form: { control } }: { form: ProfileForm }): ReactElement {
  const displayName = useWatch({ control, name: 'displayName' });
  const avatar = useController({ control, name: 'avatarUrl' });
  const country = useController({ control, name: 'country' });
  return (
    <>
      <AvatarField name={displayName} photoId={avatar.field.value} onChange={avatar.field.onChange} />
      <FormTextField
        control={control}
        name="displayName"
        label="Name"
        autoComplete="name"
        autoCapitalize="words"
        characterLimit={LIMITS.displayNameLength}
      />
      <CountryField
        label="Home country"
        value={country.field.value}
        onChange={country.field.onChange}
        error={country.fieldState.error?.message}
      />
    </>
  );
}
