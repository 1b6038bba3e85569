import type { ReactElement } from 'react';
import * as z from 'zod';

import { type FormSheetAppearance, FormSheetButton } from '@/components/commands/FormSheetButton';
import { FormTextField } from '@/components/commands/FormTextField';
import { useCommand } from '@/hooks/commands/useCommand';
import { useSchemaForm } from '@/hooks/commands/useSchemaForm';
import type { CommandName, CommandPayload } from '@/shared/commands/table';
import { LIMITS } from '@/shared/limits';
import { reasonSchema } from '@/shared/moderation/commands';

const formSchema = z.object({ reason: reasonSchema });

interface DecisionButtonProps<Name extends CommandName> extends FormSheetAppearance {
  commandName: Name;
  buildInput: (reason: string) => CommandPayload<Name>;
  /** Who reads the reason. */
  reasonHint: string;
}

/** A moderator's decision: a button, and the sheet that asks for the reason. */
export function DecisionButton<Name extends CommandName>({
  commandName,
  buildInput,
  reasonHint,
  ...appearance
}: DecisionButtonProps<Name>): ReactElement {
  const command = useCommand(commandName);
  const form = useSchemaForm({ schema: formSchema, defaultValues: { reason: '' } });

  return (
    <FormSheetButton
      {...appearance}
      form={form}
      command={command}
      onSubmit={({ reason }) => command.run(buildInput(reason))}
    >
      <FormTextField
        control={form.control}
        name="reason"
        label="Reason"
        hint={reasonHint}
        characterLimit={LIMITS.reasonLength}
        multiline
      />
    </FormSheetButton>
  );
}
