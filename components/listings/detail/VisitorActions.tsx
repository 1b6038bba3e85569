import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BuyButton } from '@/components/deals/BuyButton';
import { MakeOfferButton } from '@/components/deals/MakeOfferButton';
import { Button } from '@/components/ui';
import type { Listing } from '@/shared/listings/documents';
import { getListingOwnerId } from '@/shared/listings/listing';

interface VisitorActionsProps {
  listing: Listing;
  isAvailable: boolean;
}

export function VisitorActions({ listing, isAvailable }: VisitorActionsProps): ReactElement {
  return (
    <View className="flex-row flex-wrap items-start gap-2">
      <Button
        label="Message"
        variant="secondary"
        className="grow"
        onPress={() => router.push(`/chats/${getListingOwnerId(listing)}`)}
      />
      {isAvailable && listing.kind === 'request' && (
        <MakeOfferButton request={listing} className="grow-[3] basis-36" />
      )}
      {isAvailable && listing.kind === 'offer' && <BuyButton offer={listing} className="grow-[3] basis-36" />}
    </View>
  );
}
