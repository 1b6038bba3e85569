import { type ReactElement, useState } from 'react';

import { CommandButton } from '@/components/commands/CommandButton';
import { showOpenedDeal } from '@/components/deals/terms/showOpenedDeal';
import { TermsSheet } from '@/components/deals/terms/TermsSheet';
import { useCommand } from '@/hooks/commands/useCommand';
import { useDealFlow } from '@/hooks/deals/useDealFlow';
import { useTermsForm } from '@/hooks/deals/useTermsForm';
import type { Deal } from '@/shared/deals/documents';
import { buildRepeatDraft, type TermsDraft } from '@/shared/deals/termsDraft';
import type { Listing } from '@/shared/listings/documents';

interface RepeatDealProps {
  /** A cancelled deal on `listing`. */
  deal: Deal;
  listing: Listing;
}

function RepeatDealSheet({
  deal,
  listing,
  onClose,
}: RepeatDealProps & { onClose: () => void }): ReactElement {
  const { role, now } = useDealFlow(deal);
  const repeatDeal = useCommand('repeatDeal');
  const form = useTermsForm(buildRepeatDraft(deal, listing, null, now), listing.currency, repeatDeal.refusal);

  async function submitTerms({ quantity, tripId, ...terms }: TermsDraft): Promise<void> {
    const expectedItem = { currency: listing.currency, quantity };
    const result = await repeatDeal.run({ ...terms, dealId: deal.id, expectedItem });
    if (!result) return;
    onClose();
    showOpenedDeal(result);
  }

  return (
    <TermsSheet
      title="Offer again"
      submitLabel="Send proposal"
      item={listing}
      role={role}
      form={form}
      command={repeatDeal}
      onSubmit={submitTerms}
      onClose={onClose}
    />
  );
}

/** Lets the owner of `listing` propose a new deal to the other party of `deal`. */
export function RepeatDealButton({ deal, listing }: RepeatDealProps): ReactElement {
  const [openedListing, setOpenedListing] = useState<Listing | null>(null);

  return (
    <>
      <CommandButton label="Offer again" onPress={() => setOpenedListing(listing)} />
      {openedListing && (
        <RepeatDealSheet deal={deal} listing={openedListing} onClose={() => setOpenedListing(null)} />
      )}
    </>
  );
}
