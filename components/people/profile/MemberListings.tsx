import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListingCard } from '@/components/listings/ListingCard';
import { ListStatus, Rail, Section } from '@/components/ui';
import { type LiveList, useLiveList } from '@/hooks/data/useLiveList';
import type { Listing } from '@/shared/listings/documents';
import { buildPublishedOffersQuery, buildPublishedRequestsQuery } from '@/shared/listings/queries';

function ListingSection({ title, list }: { title: string; list: LiveList<Listing> }): ReactElement | null {
  if (list.items.length === 0 && !list.error) return null;
  return (
    <Section title={title}>
      <Rail className="-mx-4">
        {list.items.map((listing) => (
          <View key={listing.id} className="mr-1 w-40">
            <ListingCard listing={listing} />
          </View>
        ))}
      </Rail>
      <ListStatus list={list} />
    </Section>
  );
}

export function MemberListings({ memberId }: { memberId: string }): ReactElement {
  const offers = useLiveList(buildPublishedOffersQuery(memberId));
  const requests = useLiveList(buildPublishedRequestsQuery(memberId));
  return (
    <>
      <ListingSection title="For sale" list={offers} />
      <ListingSection title="Requests" list={requests} />
    </>
  );
}
