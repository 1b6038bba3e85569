import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button, Card, Text } from '@/components/ui';
import { useMemberId } from '@/contexts/MemberIdContext';
import { useLiveDocument } from '@/hooks/data/useLiveDocument';
import { useMemberCard } from '@/hooks/people/useMemberCard';

/** Tells a suspended member why, and what they can still do. It renders nothing for anyone else. */
export function SuspensionNotice(): ReactElement | null {
  const { user } = useMemberCard(useMemberId());
  const { data: suspension } = useLiveDocument('suspensions', user?.suspended ? user.id : null);
  if (!user?.suspended) return null;
  return (
    <Card tone="danger" isFilled>
      <Text variant="bodyStrong" tone="danger">
        Your account is suspended
      </Text>
      {suspension && <Text selectable>{suspension.reason}</Text>}
      <Text variant="small">
        Your listings and trips are hidden, and you cannot publish, pay, withdraw or start a deal or a chat.
        You can still finish or dispute a funded deal, and a moderator can pay out your balance.
      </Text>
      <Button label="Get help" variant="secondary" isCompact onPress={() => router.push('/help')} />
    </Card>
  );
}
