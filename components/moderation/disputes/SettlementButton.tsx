import { type ComponentProps, type ReactElement, useState } from 'react';

import { CommandConfirmSheet } from '@/components/commands/CommandConfirmSheet';
import { Button } from '@/components/ui';
import { useCommand } from '@/hooks/commands/useCommand';

interface SettlementButtonProps extends Pick<ComponentProps<typeof Button>, 'label' | 'variant'> {
  commandName: 'concedeDispute' | 'proposeDisputeWithdrawal' | 'acceptDisputeWithdrawal';
  disputeId: string;
  title: string;
  message: string;
}

/** A step by which the parties end a dispute themselves. It asks for confirmation first. */
export function SettlementButton({
  commandName,
  disputeId,
  label,
  variant,
  title,
  message,
}: SettlementButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const command = useCommand(commandName);

  function closeSheet(): void {
    setIsOpen(false);
    command.clearRefusal();
  }

  async function confirmStep(): Promise<void> {
    if (await command.run({ disputeId })) closeSheet();
  }

  return (
    <>
      <Button label={label} variant={variant} onPress={() => setIsOpen(true)} />
      <CommandConfirmSheet
        isOpen={isOpen}
        onClose={closeSheet}
        title={title}
        message={message}
        confirmLabel={label}
        isDestructive={variant === 'quietDanger'}
        command={command}
        onConfirm={() => void confirmStep()}
      />
    </>
  );
}
