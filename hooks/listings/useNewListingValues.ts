import { useEffect, useState } from 'react';

import { useMemberId } from '@/contexts/MemberIdContext';
import { useLiveDocument } from '@/hooks/data/useLiveDocument';
import { useOwnListing } from '@/hooks/listings/useListing';
import { useDeviceRegion } from '@/hooks/useDeviceRegion';
import { readCache, writeCache } from '@/services/storage/cache';
import type { ListingKind } from '@/shared/listings/documents';
import {
  convertToRepostValues,
  createEmptyFormValues,
  getTripFormValues,
  type ListingFormValues,
} from '@/shared/listings/formValues';

interface ListingPrefill {
  /** The member's own listing to post again. */
  sourceId?: string;
  /** The member's own trip to link an offer to. */
  tripId?: string;
  title?: string;
}

type ListingDefaults = Pick<ListingFormValues, 'destination' | 'currency'>;

interface NewListingValues {
  /** Null until the saved defaults and the documents of the prefill have loaded. */
  initialValues: ListingFormValues | null;
  /** Caches the values that the member's next listing of this kind starts with. */
  saveDefaults: (defaults: ListingDefaults) => void;
}

export function useNewListingValues(
  kind: ListingKind,
  { sourceId, tripId, title = '' }: ListingPrefill,
): NewListingValues {
  const memberId = useMemberId();
  const { locale, currency: deviceCurrency } = useDeviceRegion();
  const source = useOwnListing(kind, sourceId);
  const trip = useLiveDocument('trips', tripId);
  const cacheKey = `listingDefaults:${kind}`;
  const [defaults, setDefaults] = useState<Partial<ListingDefaults> | null>(null);
  const [initialValues, setInitialValues] = useState<ListingFormValues | null>(null);

  useEffect(() => {
    void readCache<ListingDefaults>(memberId, cacheKey).then((saved) => setDefaults(saved ?? {}));
  }, [memberId, cacheKey]);

  if (!initialValues && defaults && !source.isLoading && !trip.isLoading) {
    setInitialValues({
      ...createEmptyFormValues(deviceCurrency),
      ...defaults,
      title,
      ...(source.data && convertToRepostValues(source.data, locale)),
      ...(trip.data?.travelerId === memberId && getTripFormValues(trip.data)),
    });
  }

  return {
    initialValues,
    saveDefaults: ({ destination, currency }) => writeCache(memberId, cacheKey, { destination, currency }),
  };
}
