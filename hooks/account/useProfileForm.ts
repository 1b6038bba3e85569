import type { UseFormReturn } from 'react-hook-form';

import { type Command, useCommand } from '@/hooks/commands/useCommand';
import { useSchemaForm } from '@/hooks/commands/useSchemaForm';
import { accountCommands } from '@/shared/account/commands';
import { splitInterests } from '@/shared/account/interests';
import type { CommandInput } from '@/shared/commands/table';

type ProfileInput = CommandInput<'saveProfile'>;

interface ProfileValues extends ProfileInput {
  /** Text that was typed but not added yet. It is saved with the other interests. */
  interestText: string;
}

export type ProfileForm = UseFormReturn<ProfileValues, unknown, ProfileInput>;

export function useProfileForm(profile: ProfileInput): {
  form: ProfileForm;
  command: Command<'saveProfile'>;
} {
  const command = useCommand('saveProfile');
  const form = useSchemaForm<ProfileValues, ProfileInput>({
    schema: accountCommands.saveProfile.input,
    defaultValues: { ...profile, interestText: '' },
    parseFields: ({ interests, interestText }) => ({
      interests: { ok: true, value: [...interests, ...splitInterests(interestText)] },
    }),
    refusal: command.refusal,
  });
  return { form, command };
}
