import type { ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';

import { showOpenedDeal } from '@/components/deals/terms/showOpenedDeal';
import { TermsSheet } from '@/components/deals/terms/TermsSheet';
import { TripCapacityNotice } from '@/components/deals/terms/TripCapacityNotice';
import { TripField } from '@/components/trips/TripField';
import { useCommand } from '@/hooks/commands/useCommand';
import { useTermsForm } from '@/hooks/deals/useTermsForm';
import { useNow } from '@/hooks/useNow';
import { suggestHandoverTime, type TermsDraft } from '@/shared/deals/termsDraft';
import type { ItemRequest } from '@/shared/listings/documents';
import type { Trip } from '@/shared/trips/documents';
import { getRequestGrams } from '@/shared/trips/matching';

interface MakeOfferSheetProps {
  request: ItemRequest;
  draft: TermsDraft;
  onClose: () => void;
}

export function MakeOfferSheet({ request, draft, onClose }: MakeOfferSheetProps): ReactElement {
  const now = useNow();
  const makeOffer = useCommand('makeOffer');
  const form = useTermsForm(draft, request.currency, makeOffer.refusal);
  const tripId = useWatch({ control: form.control, name: 'tripId' });

  function selectTrip(trip: Trip | null): void {
    form.setValue('tripId', trip?.id ?? null);
    if (form.getFieldState('handoverLocalTime').isDirty) return;
    form.resetField('handoverLocalTime', {
      defaultValue: suggestHandoverTime(request.deadline, trip?.arriveAt ?? null, now),
    });
  }

  async function submitTerms({ quantity, ...terms }: TermsDraft): Promise<void> {
    const result = await makeOffer.run({
      ...terms,
      requestId: request.id,
      expectedItem: { currency: request.currency, quantity },
    });
    if (!result) return;
    onClose();
    showOpenedDeal(result);
  }

  return (
    <TermsSheet
      title="Make offer"
      submitLabel="Send offer"
      item={request}
      role="traveler"
      form={form}
      command={makeOffer}
      onSubmit={submitTerms}
      onClose={onClose}
    >
      <Controller
        control={form.control}
        name="tripId"
        render={({ field, fieldState }) => (
          <TripField
            label="Your trip"
            value={field.value}
            onChange={selectTrip}
            error={fieldState.error?.message}
          />
        )}
      />
      <TripCapacityNotice tripId={tripId} weightGrams={getRequestGrams(request)} />
    </TermsSheet>
  );
}
