import type { ReactElement } from 'react';

import { OfferCard } from '@/components/trips/OfferCard';
import { ListStatus, Section } from '@/components/ui';
import type { LiveList } from '@/hooks/data/useLiveList';
import { useListPreview } from '@/hooks/data/useListPreview';
import type { ItemOffer } from '@/shared/listings/documents';

export function TripOffers({ offers }: { offers: LiveList<ItemOffer> }): ReactElement | null {
  const preview = useListPreview(offers);
  if (offers.items.length === 0 && !offers.error) return null;
  return (
    <Section title="Offered items">
      {preview.items.map((offer) => (
        <OfferCard key={offer.id} offer={offer} />
      ))}
      <ListStatus list={preview} />
    </Section>
  );
}
