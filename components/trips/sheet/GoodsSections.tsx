import type { ReactElement } from 'react';

import { GoodsCard } from '@/components/trips/sheet/GoodsCard';
import { Section, type StatusTone } from '@/components/ui';
import type { GoodsStatus, TripSheet } from '@/shared/trips/tripSheet';

const SECTIONS: { status: GoodsStatus; title: string; description?: string; tone: StatusTone }[] = [
  {
    status: 'safeToBuy',
    title: 'Safe to buy',
    description: 'The money is in escrow. Add the receipt at the till: the buyer can cancel until you do.',
    tone: 'success',
  },
  {
    status: 'unfunded',
    title: 'Don’t buy yet',
    description: 'Agreed, but not paid into escrow.',
    tone: 'warning',
  },
  { status: 'onHold', title: 'On hold', description: 'The deal or its payment is disputed.', tone: 'danger' },
  { status: 'purchased', title: 'In your bag', tone: 'neutral' },
  { status: 'delivered', title: 'Handed over', tone: 'neutral' },
];

export function GoodsSections({ dealsByStatus }: Pick<TripSheet, 'dealsByStatus'>): ReactElement[] {
  return SECTIONS.filter(({ status }) => dealsByStatus[status].length > 0).map(
    ({ status, tone, ...heading }) => (
      <Section key={status} {...heading}>
        {dealsByStatus[status].map((deal) => (
          <GoodsCard key={deal.id} deal={deal} tone={tone} />
        ))}
      </Section>
    ),
  );
}
