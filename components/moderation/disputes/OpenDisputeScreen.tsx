import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';

import { CommandButton } from '@/components/commands/CommandButton';
import { DiscardChangesGuard } from '@/components/commands/DiscardChangesGuard';
import { FormTextField } from '@/components/commands/FormTextField';
import { DisputedItem } from '@/components/moderation/disputes/DisputedItem';
import { DisputeSteps } from '@/components/moderation/disputes/DisputeSteps';
import { EvidenceField } from '@/components/moderation/disputes/EvidenceField';
import { Notice, Screen } from '@/components/ui';
import { useCommand } from '@/hooks/commands/useCommand';
import { useDealFlow } from '@/hooks/deals/useDealFlow';
import type { OpenDisputeForm } from '@/hooks/moderation/useOpenDisputeForm';
import type { Deal } from '@/shared/deals/documents';
import { getOtherRole } from '@/shared/deals/roles';
import { LIMITS } from '@/shared/limits';

export function OpenDisputeScreen({ deal, form }: { deal: Deal; form: OpenDisputeForm }): ReactElement {
  const { role, isAllowed } = useDealFlow(deal);
  const command = useCommand('openDispute');
  const { isDirty } = useFormState({ control: form.control });

  const openDispute = form.handleSubmit(async (input) => {
    if (await command.run(input)) form.reset();
  });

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
      <DiscardChangesGuard hasChanges={isDirty} />
    </Screen>
  );
}
