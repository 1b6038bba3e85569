import { type ReactElement, useState } from 'react';

import { CommandButton } from '@/components/commands/CommandButton';
import { DiscardChangesGuard } from '@/components/commands/DiscardChangesGuard';
import { ListingEditor } from '@/components/listings/editor/ListingEditor';
import { ListingDocumentView } from '@/components/listings/ListingDocumentView';
import { navigateBack, showToast } from '@/components/ui';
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

  return (
    <>
      <ListingEditor
        kind={listing.kind}
        form={form}
        title={TITLES[listing.kind]}
        refusal={command.refusal}
        renderSubmitButton={(input) => (
          <CommandButton label="Save changes" command={command} onPress={() => void saveListing(input)} />
        )}
      />
      <DiscardChangesGuard hasChanges={form.formState.isDirty} />
    </>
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
