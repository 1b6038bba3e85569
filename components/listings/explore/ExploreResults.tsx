import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { ExploreFilters } from '@/components/listings/explore/ExploreFilters';
import { HomePrompts } from '@/components/listings/explore/HomePrompts';
import { NoListings } from '@/components/listings/explore/NoListings';
import { ListingCard } from '@/components/listings/ListingCard';
import { PagedList, Text } from '@/components/ui';
import type { ExploreControls } from '@/hooks/listings/useExploreCriteria';
import { useExploreListings } from '@/hooks/listings/useExploreListings';
import { useIsNewMember } from '@/hooks/listings/useIsNewMember';
import { useDeviceRegion } from '@/hooks/useDeviceRegion';
import { hasSearchOrFilters } from '@/shared/listings/exploreCriteria';
import { getListingPath } from '@/shared/listings/listing';
import { selectCurrency } from '@/shared/listings/selectCurrency';

interface ExploreResultsProps {
  controls: ExploreControls;
}

/** The filters and the grid of listings. Memoised, so that a caller can debounce `controls`. */
export const ExploreResults = memo(function ExploreResults({ controls }: ExploreResultsProps): ReactElement {
  const { criteria } = controls;
  const list = useExploreListings(criteria);
  const { currency } = useDeviceRegion();
  const showsPrompts = useIsNewMember() && !hasSearchOrFilters(criteria);

  const header = (
    <View className="gap-3 pt-1">
      {showsPrompts && <HomePrompts />}
      <ExploreFilters controls={controls} defaultCurrency={selectCurrency(list.items, currency)} />
      {list.items.length === 0 && list.hasMore && !list.isLoading && (
        <Text tone="secondary" className="px-8 pt-6 text-center">
          Nothing so far, but there are more listings to look through.
        </Text>
      )}
    </View>
  );

  return (
    <PagedList
      layout="grid"
      list={list}
      header={header}
      scrollResetKey={JSON.stringify(criteria)}
      getKey={getListingPath}
      renderItem={(listing) => <ListingCard listing={listing} />}
      empty={<NoListings controls={controls} />}
    />
  );
});
