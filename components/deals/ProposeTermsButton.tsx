import { type ReactElement, useState } from 'react';

import type { ButtonAppearance } from '@/components/commands/CommandButton';
import { TermsSheet } from '@/components/deals/terms/TermsSheet';
import { Button } from '@/components/ui';
import { useCommand } from '@/hooks/commands/useCommand';
import { useDealFlow } from '@/hooks/deals/useDealFlow';
import { useTermsForm } from '@/hooks/deals/useTermsForm';
import type { Deal } from '@/shared/deals/documents';
import { buildCounterDraft, type TermsDraft } from '@/shared/deals/termsDraft';

function ProposeTermsSheet({ deal, onClose }: { deal: Deal; onClose: () => void }): ReactElement {
  const { role } = useDealFlow(deal);
  const propose = useCommand('proposeTerms');
  const form = useTermsForm(buildCounterDraft(deal), deal.currency, propose.refusal);

  async function sendProposal({ quantity, tripId, ...terms }: TermsDraft): Promise<void> {
    if (await propose.run({ ...terms, dealId: deal.id })) onClose();
  }

  return (
    <TermsSheet
      title="Propose terms"
      submitLabel="Send proposal"
      item={deal}
      role={role}
      form={form}
      command={propose}
      onSubmit={sendProposal}
      onClose={onClose}
    />
  );
}

interface ProposeTermsButtonProps extends ButtonAppearance {
  deal: Deal;
  label?: string;
}

/** Renders nothing once the terms can no longer change. */
export function ProposeTermsButton({
  deal,
  label = 'Propose terms',
  ...appearance
}: ProposeTermsButtonProps): ReactElement | null {
  const { isAllowed } = useDealFlow(deal);
  const [isOpen, setIsOpen] = useState(false);
  if (!isAllowed('propose')) return null;
  return (
    <>
      <Button variant="secondary" {...appearance} label={label} onPress={() => setIsOpen(true)} />
      {isOpen && <ProposeTermsSheet deal={deal} onClose={() => setIsOpen(false)} />}
    </>
  );
}
