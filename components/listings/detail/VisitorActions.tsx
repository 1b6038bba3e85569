import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { OpenDealButton } from '@/components/deals/terms/OpenDealButton';
import { Button, WrapItem } from '@/components/ui';
import { getChatLink } from '@/shared/chat/thread';
import type { Listing } from '@/shared/listings/documents';
import { getListingOwnerId } from '@/shared/listings/listing';

const MIN_DEAL_BUTTON_WIDTH = 144;

interface VisitorActionsProps {
  listing: Listing;
  isAvailable: boolean;
}

export function VisitorActions({ listing, isAvailable }: VisitorActionsProps): ReactElement {
  function openChat(): void {
    const pathname = getChatLink({ recipientId: getListingOwnerId(listing) });
    router.push({ pathname, params: { subject: listing.title } });
  }

  return (
    <View className="flex-row flex-wrap items-start gap-2">
      <Button label="Message" variant="secondary" className="grow" onPress={openChat} />
      {isAvailable && (
        <WrapItem baseWidth={MIN_DEAL_BUTTON_WIDTH} flexGrow={3}>
          <OpenDealButton listing={listing} />
        </WrapItem>
      )}
    </View>
  );
}
