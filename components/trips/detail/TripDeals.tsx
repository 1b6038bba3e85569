import type { ReactElement } from 'react';

import { DealCard } from '@/components/deals/DealCard';
import { ListStatus, Section } from '@/components/ui';
import type { LiveList } from '@/hooks/data/useLiveList';
import { useListPreview } from '@/hooks/data/useListPreview';
import type { Deal } from '@/shared/deals/documents';

export function TripDeals({ deals }: { deals: LiveList<Deal> }): ReactElement | null {
  const preview = useListPreview(deals);
  if (deals.items.length === 0 && !deals.error) return null;
  return (
    <Section title="Deals on this trip">
      {preview.items.map((deal) => (
        <DealCard key={deal.id} deal={deal} />
      ))}
      <ListStatus list={preview} />
    </Section>
  );
}
