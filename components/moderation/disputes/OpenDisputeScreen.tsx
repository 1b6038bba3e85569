import type { ReactElement } from 'react';

import { CommandButton } from '@/components/commands/CommandButton';
import { DiscardChangesGuard } from '@/components/commands/DiscardChangesGuard';
import { FormTextField } from '@/components/commands/FormTextField';
import { DisputedItem } from '@/components/moderation/disputes/DisputedItem';
import { DisputeSteps } from '@/components/moderation/disputes/DisputeSteps';
import { EvidenceField } from '@/components/moderation/disputes/EvidenceField';
import { Notice, Screen } from '@/components/ui';
import { useCommand } from '@/hooks/commands/useCommand';
import { useSchemaForm } from '@/hooks/commands/useSchemaForm';
import { useDealFlow } from '@/hooks/deals/useDealFlow';
import type { CommandInput } from '@/shared/commands/table';
import type { Deal } from '@/shared/deals/documents';
import { getOtherRole } from '@/shared/deals/roles';
import { LIMITS } from '@/shared/limits';
import { moderationCommands } from '@/shared/moderation/commands';

export function OpenDisputeScreen({ deal }: { deal: Deal }): ReactElement {
  const { role, isAllowed } = useDealFlow(deal);
  const command = useCommand('openDispute');
  const defaultValues: CommandInput<'openDispute'> = { dealId: deal.id, reason: '', evidence: [] };
  const form = useSchemaForm({ schema: moderationCommands.openDispute.input, defaultValues });
  const openDispute = form.handleSubmit((input) => command.run(input));

  return (
    <Screen
      title="Open a dispute"
      footer={<CommandButton label="Open dispute" command={command} onPress={() => void openDispute()} />}
    >
      <DisputedItem item={deal} />
      {isAllowed('cancelWithRefund') && (
        <Notice message="No receipt has been added yet, so either of you can still cancel the deal. That refunds the buyer without waiting for a moderator." />
      )}
      <FormTextField
        control={form.control}
        name="reason"
        label="Reason"
        placeholder="What went wrong, and what do you want to happen?"
        hint={`The ${getOtherRole(role)} and a moderator will read this.`}
        characterLimit={LIMITS.reasonLength}
        multiline
      />
      <EvidenceField control={form.control} name="evidence" />
      <DisputeSteps dispute={null} />
      <DiscardChangesGuard hasChanges={form.formState.isDirty} />
    </Screen>
  );
}
