import { type ComponentProps, type ReactElement, useState } from 'react';

import { CommandConfirmSheet } from '@/components/commands/CommandConfirmSheet';
import type { MemberCommandButtonProps } from '@/components/people/MemberCommandButton';
import { Button } from '@/components/ui';
import { useCommand } from '@/hooks/commands/useCommand';
import { useMemberCard } from '@/hooks/people/useMemberCard';

interface MemberConfirmButtonProps extends MemberCommandButtonProps {
  confirmation: Pick<ComponentProps<typeof CommandConfirmSheet>, 'title' | 'message' | 'confirmLabel'>;
}

/** Asks in a sheet, then sends a command about one member. */
export function MemberConfirmButton({
  commandName,
  memberId,
  confirmation,
  ...buttonProps
}: MemberConfirmButtonProps): ReactElement {
  const command = useCommand(commandName);
  const { name } = useMemberCard(memberId);
  const [isOpen, setIsOpen] = useState(false);

  function openSheet(): void {
    command.clearRefusal();
    setIsOpen(true);
  }

  async function handleConfirm(): Promise<void> {
    if (await command.run({ memberId })) setIsOpen(false);
  }

  return (
    <>
      <Button
        isCompact
        {...buttonProps}
        accessibilityLabel={`${buttonProps.label} ${name}`}
        onPress={openSheet}
      />
      <CommandConfirmSheet
        {...confirmation}
        isDestructive
        command={command}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        onConfirm={() => void handleConfirm()}
      />
    </>
  );
}
