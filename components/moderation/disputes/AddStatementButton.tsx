import { type ReactElement, useState } from 'react';

import { CommandButton } from '@/components/commands/CommandButton';
import { DiscardChangesGuard } from '@/components/commands/DiscardChangesGuard';
import { FormTextField } from '@/components/commands/FormTextField';
import { EvidenceField } from '@/components/moderation/disputes/EvidenceField';
import { Button, Sheet, showToast, Text } from '@/components/ui';
import { useCommand } from '@/hooks/commands/useCommand';
import { useSchemaForm } from '@/hooks/commands/useSchemaForm';
import type { CommandInput } from '@/shared/commands/table';
import type { DealRole } from '@/shared/deals/documents';
import { getOtherRole } from '@/shared/deals/roles';
import { LIMITS } from '@/shared/limits';
import { moderationCommands } from '@/shared/moderation/commands';
import { canAddStatement, listRolesWithoutStatement } from '@/shared/moderation/disputes';
import type { Dispute } from '@/shared/moderation/documents';
import { REFUSALS } from '@/shared/refusals';

/** Opens the statement form in a sheet. Closing the sheet keeps what was typed. */
export function AddStatementButton({ dispute, role }: { dispute: Dispute; role: DealRole }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const command = useCommand('addDisputeStatement');
  const defaultValues: CommandInput<'addDisputeStatement'> = {
    disputeId: dispute.id,
    text: '',
    photoIds: [],
  };
  const form = useSchemaForm({ schema: moderationCommands.addDisputeStatement.input, defaultValues });

  const sendStatement = form.handleSubmit(async (input) => {
    if (!(await command.run(input))) return;
    setIsOpen(false);
    form.reset();
    showToast('Statement added', 'success');
  });

  if (!canAddStatement(dispute, role)) {
    return (
      <Text variant="small" tone="secondary" className="text-center">
        {REFUSALS.statementLimitReached}
      </Text>
    );
  }

  const label = listRolesWithoutStatement(dispute).includes(role) ? 'Give your side' : 'Add a statement';
  return (
    <>
      <Button label={label} onPress={() => setIsOpen(true)} />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Your side"
        footer={
          <CommandButton label="Send statement" command={command} onPress={() => void sendStatement()} />
        }
      >
        <FormTextField
          control={form.control}
          name="text"
          label="Statement"
          hint={`The ${getOtherRole(role)} and a moderator will read this. It cannot be edited later.`}
          characterLimit={LIMITS.reasonLength}
          multiline
        />
        <EvidenceField control={form.control} name="photoIds" />
      </Sheet>
      <DiscardChangesGuard hasChanges={form.formState.isDirty} />
    </>
  );
}
