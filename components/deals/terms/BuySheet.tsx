import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import type { OpenedDeal } from '@/components/deals/terms/showOpenedDeal';
import { TermsSheet } from '@/components/deals/terms/TermsSheet';
import { Stepper } from '@/components/ui';
import { useCommand } from '@/hooks/commands/useCommand';
import { useTermsForm } from '@/hooks/deals/useTermsForm';
import type { TermsDraft } from '@/shared/deals/termsDraft';
import type { ItemOffer } from '@/shared/listings/documents';

interface BuySheetProps {
  offer: ItemOffer;
  draft: TermsDraft;
  onClose: () => void;
  onSent: (result: OpenedDeal) => void;
}

export function BuySheet({ offer, draft, onClose, onSent }: BuySheetProps): ReactElement {
  const buyItem = useCommand('buyItem');
  const form = useTermsForm(draft, offer.currency, buyItem.refusal);

  async function submitTerms({ tripId, ...terms }: TermsDraft): Promise<void> {
    const result = await buyItem.run({
      ...terms,
      offerId: offer.id,
      expectedItem: { currency: offer.currency, quantity: terms.quantity },
    });
    if (!result) return;
    onClose();
    onSent(result);
  }

  return (
    <TermsSheet
      title="Buy"
      submitLabel="Send to traveler"
      item={offer}
      role="buyer"
      form={form}
      command={buyItem}
      onSubmit={submitTerms}
      onClose={onClose}
    >
      <Controller
        control={form.control}
        name="quantity"
        render={({ field }) => (
          <Stepper
            label="Quantity"
            hint={`${offer.qtyAvailable} available. You pay after the traveler accepts.`}
            value={field.value}
            onChange={field.onChange}
            max={offer.qtyAvailable}
          />
        )}
      />
    </TermsSheet>
  );
}
