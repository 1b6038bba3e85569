import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { CommandConfirmSheet } from '@/components/commands/CommandConfirmSheet';
import { Button, showToast } from '@/components/ui';
import { useDeleteListing } from '@/hooks/listings/useListingCommands';
import type { Listing } from '@/shared/listings/documents';
import { getListingPath, LISTING_COLLECTIONS } from '@/shared/listings/listing';

interface OwnerActionsProps {
  listing: Listing;
  isCompact?: boolean;
  onDeleted?: () => void;
}

function DeleteListingButton({ listing, isCompact, onDeleted }: OwnerActionsProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const command = useDeleteListing(listing);

  async function deleteListing(): Promise<void> {
    if (!(await command.run())) return;
    setIsConfirming(false);
    showToast('Your listing is deleted.', 'success');
    onDeleted?.();
  }

  return (
    <>
      <Button
        label="Delete"
        variant="quietDanger"
        isCompact={isCompact}
        className="grow"
        onPress={() => setIsConfirming(true)}
      />
      <CommandConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Delete this listing?"
        message={`“${listing.title}” will be removed for good, and any unpaid deals on it cancelled.`}
        confirmLabel="Delete listing"
        isDestructive
        command={command}
        onConfirm={() => void deleteListing()}
      />
    </>
  );
}

function listOwnerLinks(listing: Listing): { label: string; route: string }[] {
  const { kind, id, state } = listing;
  const dealId = kind === 'request' ? listing.matchedDealId : null;
  const links = dealId ? [{ label: 'View deal', route: `/deals/${dealId}` }] : [];
  if (state === 'open' || state === 'active')
    links.push({ label: 'Edit', route: `/${getListingPath(listing)}/edit` });
  if (state === 'closed' || state === 'soldout') {
    links.push({ label: 'Post again', route: `/${LISTING_COLLECTIONS[kind]}/new?sourceId=${id}` });
  }
  return links;
}

/** What the owner can do with a listing in its current state. */
export function OwnerActions(props: OwnerActionsProps): ReactElement {
  const { listing, isCompact } = props;
  return (
    <View className="flex-row flex-wrap gap-2">
      {(listing.kind === 'offer' || listing.state === 'open') && (
        <DeleteListingButton key={listing.id} {...props} />
      )}
      {listOwnerLinks(listing).map(({ label, route }) => (
        <Button
          key={label}
          label={label}
          variant="secondary"
          isCompact={isCompact}
          className="grow"
          onPress={() => router.push(route)}
        />
      ))}
    </View>
  );
}
