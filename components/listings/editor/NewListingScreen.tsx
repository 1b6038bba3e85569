import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import type { ReactElement } from 'react';
import * as z from 'zod';

import { ResumeDraftSheet } from '@/components/drafts/ResumeDraftSheet';
import { ListingWizard } from '@/components/listings/editor/ListingWizard';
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

/** `draftId` resumes a draft. The other parameters prefill a new listing. */
const routeParamsSchema = z
  .object({ draftId: z.string(), sourceId: z.string(), tripId: z.string(), title: z.string() })
  .partial()
  .catch({});

interface NewListingEditorProps {
  kind: ListingKind;
  initialValues: ListingFormValues;
  draftId: string | undefined;
  isPrefilled: boolean;
  onSubmit: (input: ListingInput) => void;
}

function NewListingEditor({
  kind,
  initialValues,
  draftId,
  isPrefilled,
  onSubmit,
}: NewListingEditorProps): ReactElement {
  const navigation = useNavigation();
  const form = useListingForm(kind, initialValues);
  const commandName = PUBLISH_COMMAND_NAMES[kind];
  const editor = useDraftEditor({ commandName, form, draftId, isPrefilled, getTitle: ({ title }) => title });

  async function publishListing(input: ListingInput): Promise<void> {
    onSubmit(input);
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
      <ListingWizard
        kind={kind}
        form={form}
        title={TITLES[kind]}
        publishStatus={editor}
        onPublish={(input) => void publishListing(input)}
      />
      <ResumeDraftSheet editor={editor} />
    </>
  );
}

export function NewListingScreen({ kind }: { kind: ListingKind }): ReactElement {
  const { draftId, ...prefill } = routeParamsSchema.parse(useLocalSearchParams());
  const { initialValues, saveDefaults } = useNewListingValues(kind, prefill);
  if (!initialValues) {
    return (
      <Screen title={TITLES[kind]}>
        <DocumentSkeleton />
      </Screen>
    );
  }
  return (
    <NewListingEditor
      kind={kind}
      initialValues={initialValues}
      draftId={draftId}
      isPrefilled={Object.values(prefill).some(Boolean)}
      onSubmit={saveDefaults}
    />
  );
}
