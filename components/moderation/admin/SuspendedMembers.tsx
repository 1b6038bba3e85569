import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ViewCaseButton } from '@/components/moderation/admin/ViewCaseButton';
import { DecisionButton } from '@/components/moderation/DecisionButton';
import { MemberLine } from '@/components/moderation/MemberLine';
import { SuspendedMemberBalance } from '@/components/money/admin/SuspendedMemberBalance';
import { Card, EmptyState, PagedList, Text } from '@/components/ui';
import { useLiveList } from '@/hooks/data/useLiveList';
import type { Suspension } from '@/shared/moderation/documents';
import { buildSuspensionsQuery } from '@/shared/moderation/queries';

function SuspensionCard({ suspension }: { suspension: Suspension }): ReactElement {
  const { ownerId: memberId, source, reason, createdAt } = suspension;
  return (
    <Card>
      <MemberLine memberId={memberId} caption="Suspended" createdAt={createdAt} />
      <Text selectable>{reason}</Text>
      <SuspendedMemberBalance memberId={memberId} />
      <View className="flex-row flex-wrap gap-2">
        <DecisionButton
          label="Lift suspension"
          variant="secondary"
          isCompact
          className="grow"
          commandName="liftSuspension"
          buildInput={(liftReason) => ({ memberId, reason: liftReason })}
          title="Lift this suspension?"
          message="Their listings and trips are shown again. Cancelled deals stay cancelled."
          reasonHint="They will read this."
          successMessage="Suspension lifted"
        />
        <ViewCaseButton {...source} />
      </View>
    </Card>
  );
}

export function SuspendedMembers(): ReactElement {
  return (
    <PagedList
      list={useLiveList(buildSuspensionsQuery())}
      getKey={({ id }) => id}
      // The key keeps a typed reason from moving to another member when the cell is recycled.
      renderItem={(suspension) => <SuspensionCard key={suspension.id} suspension={suspension} />}
      empty={
        <EmptyState
          icon="ban-outline"
          title="Nobody is suspended"
          message="You can suspend a member from a report or a dispute."
        />
      }
    />
  );
}
