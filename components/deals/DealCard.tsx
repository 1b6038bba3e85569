import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DealStateTag } from '@/components/deals/DealStateTag';
import { DealSubtitle } from '@/components/deals/DealSubtitle';
import { ListingPicture } from '@/components/listings/ListingPicture';
import { Card, Icon, Text } from '@/components/ui';
import { useMemberId } from '@/contexts/MemberIdContext';
import { useDealFlow } from '@/hooks/deals/useDealFlow';
import type { Deal } from '@/shared/deals/documents';
import { getGuidance } from '@/shared/deals/guidance';

function NextStep({ deal }: { deal: Deal }): ReactElement {
  const { role, now } = useDealFlow(deal);
  return (
    <View className="flex-row items-center gap-2 rounded-sm bg-accent-wash px-3 py-2">
      <Text variant="label" tone="accent" className="flex-1">
        {getGuidance(deal, role, now).headline}
      </Text>
      <Icon name="arrow-forward" size={16} tone="accent" />
    </View>
  );
}

/** A deal in brief, with the next step when it is the member's. It opens the Deal screen. */
export function DealCard({ deal }: { deal: Deal }): ReactElement {
  const isMyTurn = deal.turnMemberIds.includes(useMemberId());
  return (
    <Card onPress={() => router.navigate(`/deals/${deal.id}`)}>
      <View className="flex-row items-center gap-3">
        <ListingPicture photoId={deal.photoId} category={deal.category} />
        <View className="flex-1 gap-1">
          <Text variant="bodyStrong" numberOfLines={2}>
            {deal.title}
          </Text>
          <DealSubtitle deal={deal} />
          <DealStateTag state={deal.state} />
        </View>
      </View>
      {isMyTurn && <NextStep deal={deal} />}
    </Card>
  );
}
