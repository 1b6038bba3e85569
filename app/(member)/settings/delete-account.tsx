import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { DeleteAccountButton } from '@/components/account/DeleteAccountButton';
import { IconList, type IconListItem } from '@/components/account/IconList';
import { LinkRow } from '@/components/account/LinkRow';
import { ScreenIntro } from '@/components/account/ScreenIntro';
import { EmptyState, ErrorState, ListSkeleton, RowGroup, Screen } from '@/components/ui';
import { useDeletionBlocker } from '@/hooks/account/useDeletionBlocker';

const TITLE = 'Delete account';

const CONSEQUENCES: IconListItem[] = [
  {
    icon: 'trash-outline',
    title: 'Removed for good',
    text: 'Your sign-in, profile, listings, trips, photos, follows, payout details, drafts and the messages you wrote.',
  },
  {
    icon: 'close-circle-outline',
    title: 'Cancelled',
    text: 'Deals that have not been paid yet. We tell the other side.',
  },
  {
    icon: 'receipt-outline',
    title: 'Kept, without your name',
    text: 'The items and amounts of past deals and payments, and the stars you gave. Meeting places are erased.',
  },
];

export default function DeleteAccountRoute(): ReactElement {
  const { blocker, error, retry } = useDeletionBlocker();

  if (blocker === undefined) {
    return (
      <Screen title={TITLE}>
        {error ? <ErrorState message={error} onRetry={retry} /> : <ListSkeleton layout="rows" count={3} />}
      </Screen>
    );
  }
  if (blocker) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon="wallet-outline"
          title="You cannot delete your account yet"
          message={blocker.message}
          action={{ label: 'Show me', onPress: () => router.push(blocker.link) }}
        />
      </Screen>
    );
  }
  return (
    <Screen title={TITLE} footer={<DeleteAccountButton label="Delete my account" variant="danger" />}>
      <ScreenIntro
        title="Before you go"
        message="No money is attached to your account, so you can delete it now. This is what happens."
      />
      <IconList items={CONSEQUENCES} />
      <RowGroup>
        <LinkRow
          href="/settings/export"
          icon="download-outline"
          title="Keep a copy first"
          subtitle="Export your data"
        />
      </RowGroup>
    </Screen>
  );
}
