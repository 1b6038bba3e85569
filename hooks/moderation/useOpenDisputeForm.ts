import type { UseFormReturn } from 'react-hook-form';

import { useSchemaForm } from '@/hooks/commands/useSchemaForm';
import type { CommandInput } from '@/shared/commands/table';
import { moderationCommands } from '@/shared/moderation/commands';

type OpenDisputeInput = CommandInput<'openDispute'>;
export type OpenDisputeForm = UseFormReturn<OpenDisputeInput, unknown, OpenDisputeInput>;

export function useOpenDisputeForm(dealId: string): OpenDisputeForm {
  const defaultValues: OpenDisputeInput = { dealId, reason: '', evidence: [] };
  return useSchemaForm({ schema: moderationCommands.openDispute.input, defaultValues });
}
