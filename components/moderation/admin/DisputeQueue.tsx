import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DisputedItem } from '@/components/moderation/disputes/DisputedItem';
import { Card, EmptyState, PagedList, Tag, Text } from '@/components/ui';
import { useMemberId } from '@/contexts/MemberIdContext';
import { useLiveList } from '@/hooks/data/useLiveList';
import { formatDateTime } from '@/shared/calendar/format';
import { listRolesWithoutStatement } from '@/shared/moderation/disputes';
import type { Dispute } from '@/shared/moderation/documents';
import { buildOpenDisputesQuery } from '@/shared/moderation/queries';

function DisputeCard({ dispute }: { dispute: Dispute }): ReactElement {
  const isParty = dispute.memberIds.includes(useMemberId());
  const awaitedRoles = listRolesWithoutStatement(dispute);
  return (
    <Card onPress={() => router.push(`/admin/disputes/${dispute.id}`)}>
      <Text variant="caption" tone="secondary">
        Opened {formatDateTime(dispute.createdAt)}
      </Text>
      <DisputedItem item={dispute.caseFile} />
      <Text variant="small" tone="secondary" numberOfLines={2}>
        {dispute.reason}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {isParty && <Tag icon="lock-closed-outline" label="Your own deal" />}
        {awaitedRoles.length === 0 && <Tag tone="success" label="Both sides heard" />}
        {awaitedRoles.map((role) => (
          <Tag key={role} tone="warning" label={`Nothing from the ${role} yet`} />
        ))}
      </View>
    </Card>
  );
}

export function DisputeQueue(): ReactElement {
  return (
    <PagedList
      list={useLiveList(buildOpenDisputesQuery())}
      getKey={({ id }) => id}
      renderItem={(dispute) => <DisputeCard dispute={dispute} />}
      empty={
        <EmptyState
          icon="scale-outline"
          title="No open disputes"
          message="Deals that need a decision wait here, oldest first."
        />
      }
    />
  );
}
