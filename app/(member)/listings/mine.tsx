import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DraftList } from '@/components/drafts/DraftList';
import { MyListingCard } from '@/components/listings/MyListingCard';
import { EmptyState, IconButton, PagedList, Screen, SegmentedControl } from '@/components/ui';
import { useMemberId } from '@/contexts/MemberIdContext';
import { useLiveList } from '@/hooks/data/useLiveList';
import { useMemberDrafts } from '@/hooks/drafts/useMemberDrafts';
import { useIsOffline } from '@/hooks/useIsOffline';
import { PUBLISH_COMMAND_NAMES } from '@/shared/listings/commands';
import { KIND_OPTIONS } from '@/shared/listings/filters';
import { LISTING_COLLECTIONS, type ListingCollection } from '@/shared/listings/listing';
import { buildMyOffersQuery, buildMyRequestsQuery } from '@/shared/listings/queries';

const EMPTY_STATES = {
  request: {
    icon: 'bag-add-outline',
    title: 'No requests yet',
    message: 'Say what you want from abroad, and travelers will offer to bring it.',
    actionLabel: 'Post a request',
  },
  offer: {
    icon: 'pricetag-outline',
    title: 'Nothing for sale yet',
    message: 'List something you can bring, and earn a reward on every order.',
    actionLabel: 'Offer an item',
  },
} as const;

export default function MyListingsRoute(): ReactElement {
  const kind = useLocalSearchParams().kind === 'offer' ? 'offer' : 'request';
  const buildQuery = kind === 'request' ? buildMyRequestsQuery : buildMyOffersQuery;
  const list = useLiveList<ListingCollection>(buildQuery(useMemberId()));
  const { drafts } = useMemberDrafts(PUBLISH_COMMAND_NAMES[kind]);
  const { actionLabel, ...emptyState } = EMPTY_STATES[kind];
  // Below a draft that was just queued, the list's offline error would read as a failure to save it.
  const hidesError = useIsOffline() && drafts.length > 0;

  function openEditor(): void {
    router.push(`/${LISTING_COLLECTIONS[kind]}/new`);
  }

  return (
    <Screen
      title="My listings"
      body="fixed"
      actions={<IconButton icon="add" label="New listing" onPress={openEditor} />}
    >
      <SegmentedControl
        label="Kind of listing"
        segments={KIND_OPTIONS}
        value={kind}
        onChange={(selectedKind) => router.setParams({ kind: selectedKind })}
        className="mx-4 mb-3"
      />
      <PagedList
        key={kind}
        list={hidesError ? { ...list, error: null } : list}
        header={<DraftList commandName={PUBLISH_COMMAND_NAMES[kind]} />}
        getKey={({ id }) => id}
        renderItem={(listing) => <MyListingCard listing={listing} />}
        empty={
          drafts.length > 0 ? (
            <View />
          ) : (
            <EmptyState {...emptyState} action={{ label: actionLabel, onPress: openEditor }} />
          )
        }
      />
    </Screen>
  );
}
