import { useState } from 'react';

import { useMemberId } from '@/contexts/MemberIdContext';
import { useLiveDocument } from '@/hooks/data/useLiveDocument';
import { useOwnListing } from '@/hooks/listings/useListing';
import { useDeviceRegion } from '@/hooks/useDeviceRegion';
import type { ListingKind } from '@/shared/listings/documents';
import {
  convertToRepostValues,
  createEmptyFormValues,
  getTripFormValues,
  type ListingFormValues,
} from '@/shared/listings/formValues';

/** Returns a new listing's first values, prefilled from the member's own listing or trip. Null until those have loaded. */
export function useNewListingValues(
  kind: ListingKind,
  sourceId: string | undefined,
  tripId: string | undefined,
): ListingFormValues | null {
  const memberId = useMemberId();
  const { locale, currency } = useDeviceRegion();
  const source = useOwnListing(kind, sourceId);
  const trip = useLiveDocument('trips', tripId);
  const [values, setValues] = useState<ListingFormValues | null>(null);

  if (!values && !source.isLoading && !trip.isLoading) {
    setValues({
      ...(source.data ? convertToRepostValues(source.data, locale) : createEmptyFormValues(currency)),
      ...(trip.data?.travelerId === memberId && getTripFormValues(trip.data)),
    });
  }
  return values;
}
