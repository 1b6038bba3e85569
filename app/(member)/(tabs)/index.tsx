import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { InboxBell } from '@/components/inbox/InboxBell';
import { ExploreFilters } from '@/components/listings/explore/ExploreFilters';
import { HomePrompts } from '@/components/listings/explore/HomePrompts';
import { NoListings } from '@/components/listings/explore/NoListings';
import { SearchBar } from '@/components/listings/explore/SearchBar';
import { ListingCard } from '@/components/listings/ListingCard';
import { IconButton, PagedList, Screen, Text } from '@/components/ui';
import { useExploreCriteria } from '@/hooks/listings/useExploreCriteria';
import { useExploreListings } from '@/hooks/listings/useExploreListings';
import { useIsNewMember } from '@/hooks/listings/useIsNewMember';
import { isNarrowed } from '@/shared/listings/exploreCriteria';
import { getListingPath } from '@/shared/listings/listing';

export default function ExploreRoute(): ReactElement {
  const controls = useExploreCriteria();
  const { criteria } = controls;
  const list = useExploreListings(criteria);
  const showsPrompts = useIsNewMember() && !isNarrowed(criteria);

  const actions = (
    <>
      <IconButton icon="people-outline" label="People" onPress={() => router.push('/people')} />
      <IconButton
        icon="heart-outline"
        label="Saved listings"
        onPress={() => router.push('/listings/saved')}
      />
      <InboxBell />
    </>
  );
  const header = (
    <View className="gap-3 pt-1">
      {showsPrompts && <HomePrompts />}
      <ExploreFilters controls={controls} listings={list.items} />
      {list.items.length === 0 && list.hasMore && !list.isLoading && (
        <Text tone="secondary" className="px-8 pt-6 text-center">
          Nothing so far, but there are more listings to look through.
        </Text>
      )}
    </View>
  );

  return (
    <Screen header="tab" title="Explore" body="fixed" actions={actions}>
      <SearchBar controls={controls} />
      <PagedList
        layout="grid"
        list={list}
        header={header}
        scrollResetKey={JSON.stringify(criteria)}
        getKey={getListingPath}
        renderItem={(listing) => <ListingCard listing={listing} />}
        empty={<NoListings controls={controls} />}
      />
    </Screen>
  );
}
