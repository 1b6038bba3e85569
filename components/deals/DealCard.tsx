import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DealStateTag } from '@/components/deals/DealStateTag';
import { ListingPicture } from '@/components/listings/ListingPicture';
import { Card, Tag, Text } from '@/components/ui';
import { useMemberId } from '@/contexts/MemberIdContext';
import { useMemberCard } from '@/hooks/people/useMemberCard';
import type { Deal } from '@/shared/deals/documents';
import { getOtherPartyId } from '@/shared/deals/roles';
import { getLatestTotal } from '@/shared/deals/terms';
import { formatAmount } from '@/shared/money/amount';

/** A deal in brief. It opens the Deal screen. */
export function DealCard({ deal }: { deal: Deal }): ReactElement {
  const memberId = useMemberId();
  const { name } = useMemberCard(getOtherPartyId(deal, memberId));
  return (
    <Card onPress={() => router.navigate(`/deals/${deal.id}`)} className="flex-row items-center">
      <ListingPicture photoId={deal.photoId} category={deal.category} />
      <View className="flex-1 gap-1">
        <Text variant="bodyStrong" numberOfLines={2}>
          {deal.title}
        </Text>
        <Text variant="small" tone="secondary" numberOfLines={2}>
          {formatAmount(getLatestTotal(deal), deal.currency)} · {memberId === deal.buyerId ? 'From' : 'For'}{' '}
          {name}
        </Text>
        <View className="flex-row flex-wrap gap-1">
          <DealStateTag state={deal.state} />
          {deal.turnMemberIds.includes(memberId) && <Tag label="Your turn" tone="warning" />}
        </View>
      </View>
    </Card>
  );
}
