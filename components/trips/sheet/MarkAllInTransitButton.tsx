import { type ReactElement, useState } from 'react';

import { CommandButton } from '@/components/commands/CommandButton';
import { CommandConfirmSheet } from '@/components/commands/CommandConfirmSheet';
import { showToast } from '@/components/ui';
import { useCommand } from '@/hooks/commands/useCommand';
import type { Deal } from '@/shared/deals/documents';
import { formatCount } from '@/shared/text/formatCount';

/** Sends `markInTransit` for each of `deals`, and stops at the first refusal. */
export function MarkAllInTransitButton({ deals }: { deals: Deal[] }): ReactElement {
  const command = useCommand('markInTransit');
  const [isOpen, setIsOpen] = useState(false);

  async function markDeals(): Promise<void> {
    for (const { id } of deals) {
      if (!(await command.run({ dealId: id }))) return;
    }
    setIsOpen(false);
    showToast('Your buyers know that you are on the way', 'success');
  }

  return (
    <>
      <CommandButton
        label={`Mark ${formatCount(deals.length, 'deal')} in transit`}
        icon="airplane-outline"
        onPress={() => setIsOpen(true)}
      />
      <CommandConfirmSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Setting off?"
        message="We tell the buyers of everything in your bag that you are on the way. They can then show their QR."
        confirmLabel="Mark in transit"
        command={command}
        onConfirm={() => void markDeals()}
      />
    </>
  );
}
