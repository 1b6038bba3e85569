import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { DealStateTag } from '@/components/deals/DealStateTag';
import { MemberAvatar } from '@/components/people/MemberAvatar';
import { Card, ListStatus, Section, SegmentedControl, Text } from '@/components/ui';
import { useRequestOffers } from '@/hooks/deals/useRequestOffers';
import { useMemberCard } from '@/hooks/people/useMemberCard';
import { formatDay } from '@/shared/calendar/format';
import type { Deal } from '@/shared/deals/documents';
import type { OfferOrder } from '@/shared/deals/sortOffers';
import { getLatestTerms, getLatestTotal } from '@/shared/deals/terms';
import type { ItemRequest } from '@/shared/listings/documents';
import { formatAmount } from '@/shared/money/amount';
import { formatRating } from '@/shared/people/formatRating';

const ORDER_SEGMENTS: { value: OfferOrder; label: string }[] = [
  { value: 'total', label: 'Cheapest' },
  { value: 'date', label: 'Soonest' },
  { value: 'rating', label: 'Best rated' },
];

function TravelerOfferCard({ deal }: { deal: Deal }): ReactElement {
  const { user, name } = useMemberCard(deal.travelerId);
  const isDeclined = deal.state === 'negotiating' && !deal.pendingProposal;
  return (
    <Card onPress={() => router.push(`/deals/${deal.id}`)} className="flex-row items-center">
      <MemberAvatar memberId={deal.travelerId} />
      <View className="flex-1 gap-1">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
          <Text variant="bodyStrong" className="shrink">
            {name}
          </Text>
          {!isDeclined && <Text variant="price">{formatAmount(getLatestTotal(deal), deal.currency)}</Text>}
        </View>
        {user && (
          <Text variant="small" tone="secondary">
            {formatRating(user)}
          </Text>
        )}
        <Text variant="small" tone="secondary">
          {isDeclined
            ? 'You declined their terms'
            : `Handover on ${formatDay(getLatestTerms(deal).handoverLocalTime)}`}
        </Text>
        {deal.state !== 'negotiating' && <DealStateTag state={deal.state} />}
      </View>
    </Card>
  );
}

/** The buyer's comparison of the travelers' offers on their own request. */
export function RequestOffers({ request }: { request: ItemRequest }): ReactElement {
  const [order, setOrder] = useState<OfferOrder>('total');
  const offers = useRequestOffers(request, order);
  return (
    <Section title="Offers">
      {offers.items.length > 1 && (
        <SegmentedControl label="Sort offers" segments={ORDER_SEGMENTS} value={order} onChange={setOrder} />
      )}
      {offers.items.map((deal) => (
        <TravelerOfferCard key={deal.id} deal={deal} />
      ))}
      <ListStatus
        list={offers}
        empty={<Text tone="secondary">No open offers. We will tell you when a traveler makes one.</Text>}
      />
    </Section>
  );
}
