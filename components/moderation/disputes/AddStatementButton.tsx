import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { CommandButton } from '@/components/commands/CommandButton';
import { DiscardChangesGuard } from '@/components/commands/DiscardChangesGuard';
import { FormTextField } from '@/components/commands/FormTextField';
import { EvidenceField } from '@/components/moderation/disputes/EvidenceField';
import { Button, Sheet, showToast, Text } from '@/components/ui';
import { useCommand } from '@/hooks/commands/useCommand';
import { useSchemaForm } from '@/hooks/commands/useSchemaForm';
import type { DealRole } from '@/shared/deals/documents';
import { getOtherRole } from '@/shared/deals/roles';
import { LIMITS } from '@/shared/limits';
import { moderationCommands } from '@/shared/moderation/commands';
import { canAddStatement, listRolesWithoutStatement } from '@/shared/moderation/disputes';
import type { Dispute, StatementContent } from '@/shared/moderation/documents';
import { REFUSALS } from '@/shared/refusals';

const EMPTY_STATEMENT: StatementContent = { text: '', photoIds: [] };

interface AddStatementButtonProps {
  dispute: Dispute;
  role: DealRole;
  /** The form's initial content. The sheet starts open when there is any. */
  draft?: StatementContent;
}

function hasContent({ text, photoIds }: StatementContent): boolean {
  return text !== '' || photoIds.length > 0;
}

/** Opens the statement form in a sheet. Closing the sheet keeps what was typed. */
export function AddStatementButton({
  dispute,
  role,
  draft = EMPTY_STATEMENT,
}: AddStatementButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(hasContent(draft));
  const command = useCommand('addDisputeStatement');
  const form = useSchemaForm({
    schema: moderationCommands.addDisputeStatement.input,
    defaultValues: { disputeId: dispute.id, ...draft },
  });
  const hasUnsentContent = useWatch({ control: form.control, compute: hasContent });

  const sendStatement = form.handleSubmit(async (input) => {
    if (!(await command.run(input))) return;
    setIsOpen(false);
    form.reset({ disputeId: dispute.id, ...EMPTY_STATEMENT });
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
      <DiscardChangesGuard hasChanges={hasUnsentContent} />
    </>
  );
}
