import { type ReactElement, useState } from 'react';

import { CommandButton } from '@/components/commands/CommandButton';
import { DiscardChangesGuard } from '@/components/commands/DiscardChangesGuard';
import { DeliveryStep } from '@/components/listings/editor/DeliveryStep';
import { ItemStep } from '@/components/listings/editor/ItemStep';
import { PriceStep } from '@/components/listings/editor/PriceStep';
import { ListingDocumentView } from '@/components/listings/ListingDocumentView';
import { navigateBack, Screen, showToast, Text } from '@/components/ui';
import { useOwnListing } from '@/hooks/listings/useListing';
import { useEditListing } from '@/hooks/listings/useListingCommands';
import { useListingForm } from '@/hooks/listings/useListingForm';
import { useDeviceRegion } from '@/hooks/useDeviceRegion';
import { useIsOffline } from '@/hooks/useIsOffline';
import type { Listing } from '@/shared/listings/documents';
import { convertToFormValues } from '@/shared/listings/formValues';
import type { ListingReference } from '@/shared/listings/listing';
import type { ListingInput } from '@/shared/listings/schemas';

const TITLES = { request: 'Edit request', offer: 'Edit item' };

/** Shows every field on one page, so that a single change can be saved at once. */
function ExistingListingEditor({ listing }: { listing: Listing }): ReactElement {
  const { locale } = useDeviceRegion();
  const command = useEditListing(listing);
  const form = useListingForm(listing.kind, convertToFormValues(listing, locale), command.refusal);

  async function saveListing(input: ListingInput): Promise<void> {
    if (!(await command.run(input))) return;
    form.reset(form.getValues());
    showToast('Your changes are saved.', 'success');
    navigateBack();
  }

  // The invalid field may be scrolled out of view.
  const submitForm = form.handleSubmit(saveListing, (errors) => {
    const message = Object.values(errors)[0]?.message;
    if (message) showToast(message, 'danger');
  });

  return (
    <Screen
      title={TITLES[listing.kind]}
      footer={<CommandButton label="Save changes" command={command} onPress={() => void submitForm()} />}
    >
      <ItemStep kind={listing.kind} form={form} />
      <Text variant="heading" className="mt-2">
        Delivery
      </Text>
      <DeliveryStep kind={listing.kind} form={form} />
      <Text variant="heading" className="mt-2">
        Price
      </Text>
      <PriceStep kind={listing.kind} form={form} />
      <DiscardChangesGuard hasChanges={form.formState.isDirty} />
    </Screen>
  );
}

export function EditListingScreen({ kind, id }: ListingReference): ReactElement {
  const document = useOwnListing(kind, id);
  const isOffline = useIsOffline();
  // The editor starts from the server's version, because saving a stale copy would undo a newer edit.
  const [openedListing, setOpenedListing] = useState<Listing | null>(null);
  if (!openedListing && document.data && (document.isSynced || isOffline)) setOpenedListing(document.data);

  return (
    <ListingDocumentView
      document={{ ...document, data: openedListing, isLoading: document.isLoading || document.data !== null }}
    >
      {(listing) => <ExistingListingEditor listing={listing} />}
    </ListingDocumentView>
  );
}
