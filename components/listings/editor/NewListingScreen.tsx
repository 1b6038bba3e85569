import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import type { ReactElement } from 'react';

import { PublishButton } from '@/components/drafts/PublishButton';
import { ResumeDraftSheet } from '@/components/drafts/ResumeDraftSheet';
import { ListingEditor } from '@/components/listings/editor/ListingEditor';
import { DocumentSkeleton, Screen, showToast } from '@/components/ui';
import { useDraftEditor } from '@/hooks/drafts/useDraftEditor';
import { useListingForm } from '@/hooks/listings/useListingForm';
import { useNewListingValues } from '@/hooks/listings/useNewListingValues';
import { PUBLISH_COMMAND_NAMES } from '@/shared/listings/commands';
import type { ListingKind } from '@/shared/listings/documents';
import type { ListingFormValues } from '@/shared/listings/formValues';
import { getListingPath } from '@/shared/listings/listing';
import type { ListingInput } from '@/shared/listings/schemas';

const TITLES = { request: 'Post a request', offer: 'Offer an item' };
const PUBLISHED_MESSAGES = { request: 'Your request is live.', offer: 'Your item is live.' };

interface NewListingEditorProps {
  kind: ListingKind;
  initialValues: ListingFormValues;
  draftId: string | undefined;
}

function NewListingEditor({ kind, initialValues, draftId }: NewListingEditorProps): ReactElement {
  const navigation = useNavigation();
  const form = useListingForm(kind, initialValues);
  const commandName = PUBLISH_COMMAND_NAMES[kind];
  const editor = useDraftEditor({ commandName, form, draftId, getTitle: ({ title }) => title });

  async function publishListing(input: ListingInput): Promise<void> {
    const outcome = await editor.submitDraft(input);
    if (outcome?.status === 'published') showToast(PUBLISHED_MESSAGES[kind], 'success');
    // The member may have left the editor during a slow upload.
    if (!outcome || !navigation.isFocused()) return;

    if (outcome.status === 'queued') {
      router.dismissTo(`/listings/mine?kind=${kind}`);
    } else {
      const id = 'requestId' in outcome.result ? outcome.result.requestId : outcome.result.offerId;
      router.replace(`/${getListingPath({ kind, id })}`);
    }
  }

  return (
    <>
      <ListingEditor
        kind={kind}
        form={form}
        title={TITLES[kind]}
        refusal={editor.refusal}
        renderSubmitButton={(input) => (
          <PublishButton label="Publish" editor={editor} onPress={() => void publishListing(input)} />
        )}
      />
      <ResumeDraftSheet editor={editor} />
    </>
  );
}

/** Route parameters: `draftId` resumes a draft, `sourceId` posts a listing again, `tripId` links an offer to a trip. */
export function NewListingScreen({ kind }: { kind: ListingKind }): ReactElement {
  const { draftId, sourceId, tripId } = useLocalSearchParams<{
    draftId?: string;
    sourceId?: string;
    tripId?: string;
  }>();
  const initialValues = useNewListingValues(kind, sourceId, tripId);
  if (!initialValues) {
    return (
      <Screen title={TITLES[kind]}>
        <DocumentSkeleton />
      </Screen>
    );
  }
  // An id that names no draft keeps a prefilled editor from offering to resume an unrelated one.
  return (
    <NewListingEditor kind={kind} initialValues={initialValues} draftId={draftId ?? sourceId ?? tripId} />
  );
}
