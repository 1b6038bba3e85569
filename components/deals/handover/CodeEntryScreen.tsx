import type { ReactElement, ReactNode } from 'react';

import { CommandButton } from '@/components/commands/CommandButton';
import { FormTextField } from '@/components/commands/FormTextField';
import { KeepItemNotice } from '@/components/deals/handover/KeepItemNotice';
import { Screen } from '@/components/ui';
import { useCommand } from '@/hooks/commands/useCommand';
import { useSchemaForm } from '@/hooks/commands/useSchemaForm';
import { dealCommands, HANDOVER_CODE_LENGTH } from '@/shared/deals/commands';
import type { Deal } from '@/shared/deals/documents';

interface CodeEntryScreenProps {
  deal: Deal;
  onReleased: () => void;
  /** Shown below the field. */
  children: ReactNode;
}

export function CodeEntryScreen({ deal, onReleased, children }: CodeEntryScreenProps): ReactElement {
  const confirmHandover = useCommand('confirmHandoverByCode');
  const { control, handleSubmit } = useSchemaForm({
    schema: dealCommands.confirmHandoverByCode.input,
    defaultValues: { dealId: deal.id, code: '' },
  });
  const sendCode = handleSubmit(async (input) => {
    if (await confirmHandover.run(input)) onReleased();
  });

  return (
    <Screen
      title="Type the code"
      footer={
        <CommandButton label="Confirm handover" command={confirmHandover} onPress={() => void sendCode()} />
      }
    >
      <KeepItemNotice deal={deal} />
      <FormTextField
        control={control}
        name="code"
        label={`${HANDOVER_CODE_LENGTH}-digit code`}
        hint="It is under the QR on the buyer’s phone."
        inputMode="numeric"
        autoComplete="off"
        onSubmitEditing={() => void sendCode()}
      />
      {children}
    </Screen>
  );
}
