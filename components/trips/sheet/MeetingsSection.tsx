import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ScanQrButton } from '@/components/deals/handover/ScanQrButton';
import { MemberAvatar } from '@/components/people/MemberAvatar';
import { Card, Icon, Section, Text, Touchable } from '@/components/ui';
import { useDealFlow } from '@/hooks/deals/useDealFlow';
import { useMemberCard } from '@/hooks/people/useMemberCard';
import { formatLocalTime } from '@/shared/calendar/format';
import type { Deal } from '@/shared/deals/documents';
import { getMeetingTime } from '@/shared/deals/terms';
import { formatGoods } from '@/shared/trips/format';

function MeetingCard({ deal }: { deal: Deal }): ReactElement {
  const { name } = useMemberCard(deal.buyerId);
  const { isAllowed } = useDealFlow(deal);
  return (
    <Card>
      <Text variant="label" tone="accent">
        {formatLocalTime(getMeetingTime(deal).localTime, deal.destCity)}
      </Text>
      <Touchable
        role="link"
        onPress={() => router.push(`/deals/${deal.id}`)}
        className="flex-row items-center gap-3"
      >
        <MemberAvatar memberId={deal.buyerId} />
        <View className="flex-1">
          <Text variant="bodyStrong">{name}</Text>
          <Text variant="small">{deal.handoverPlace}</Text>
          <Text variant="caption" tone="secondary" numberOfLines={1}>
            {formatGoods(deal)}
          </Text>
        </View>
        <Icon name="chevron-forward" size={16} tone="quiet" />
      </Touchable>
      {isAllowed('confirmHandover') && <ScanQrButton dealId={deal.id} variant="secondary" isCompact />}
    </Card>
  );
}

export function MeetingsSection({ deals }: { deals: Deal[] }): ReactElement {
  return (
    <Section title="Who to meet">
      {deals.map((deal) => (
        <MeetingCard key={deal.id} deal={deal} />
      ))}
    </Section>
  );
}
