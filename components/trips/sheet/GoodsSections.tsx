import { type ReactElement, useState } from 'react';

import { ReceiptSheet } from '@/components/deals/ReceiptSheet';
import { GoodsCard } from '@/components/trips/sheet/GoodsCard';
import { Section, type StatusTone } from '@/components/ui';
import type { Deal } from '@/shared/deals/documents';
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

export function GoodsSections({ dealsByStatus }: Pick<TripSheet, 'dealsByStatus'>): ReactElement {
  // Held above the cards, so that the sheet can show its refusal when a cancellation removes the deal's card.
  const [receiptSheet, setReceiptSheet] = useState<{ deal: Deal; isOpen: boolean } | null>(null);
  const sections = SECTIONS.filter(({ status }) => dealsByStatus[status].length > 0);

  return (
    <>
      {sections.map(({ status, tone, ...heading }) => (
        <Section key={status} {...heading}>
          {dealsByStatus[status].map((deal) => (
            <GoodsCard
              key={deal.id}
              deal={deal}
              tone={tone}
              onAddReceipt={() => setReceiptSheet({ deal, isOpen: true })}
            />
          ))}
        </Section>
      ))}
      {receiptSheet && (
        <ReceiptSheet
          key={receiptSheet.deal.id}
          {...receiptSheet}
          onClose={() => setReceiptSheet({ ...receiptSheet, isOpen: false })}
        />
      )}
    </>
  );
}
