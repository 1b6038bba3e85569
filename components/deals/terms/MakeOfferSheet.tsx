import type { ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';

import type { OpenedDeal } from '@/components/deals/terms/showOpenedDeal';
import { TermsSheet } from '@/components/deals/terms/TermsSheet';
import { TripCapacityNotice } from '@/components/deals/terms/TripCapacityNotice';
import { TripField } from '@/components/trips/TripField';
import { Text } from '@/components/ui';
import { useMemberId } from '@/contexts/MemberIdContext';
import { useCommand } from '@/hooks/commands/useCommand';
import { useLiveList } from '@/hooks/data/useLiveList';
import { useTermsForm } from '@/hooks/deals/useTermsForm';
import { useNow } from '@/hooks/useNow';
import { buildTripDealsQuery } from '@/shared/deals/queries';
import { suggestHandoverPlace, suggestHandoverTime, type TermsDraft } from '@/shared/deals/termsDraft';
import type { ItemRequest } from '@/shared/listings/documents';
import type { Trip } from '@/shared/trips/documents';
import { formatGoods } from '@/shared/trips/format';
import { getRequestGrams } from '@/shared/trips/matching';

interface MakeOfferSheetProps {
  request: ItemRequest;
  draft: TermsDraft;
  onClose: () => void;
  onSent: (result: OpenedDeal) => void;
}

export function MakeOfferSheet({ request, draft, onClose, onSent }: MakeOfferSheetProps): ReactElement {
  const now = useNow();
  const makeOffer = useCommand('makeOffer');
  const form = useTermsForm(draft, request.currency, makeOffer.refusal);
  const tripId = useWatch({ control: form.control, name: 'tripId' });
  const memberId = useMemberId();
  const tripDeals = useLiveList(tripId ? buildTripDealsQuery(memberId, tripId) : null);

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
    onSent(result);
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
      suggestedPlace={suggestHandoverPlace(tripDeals.items, request.destCity)}
    >
      <Text variant="bodyStrong">{formatGoods(request)}</Text>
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
