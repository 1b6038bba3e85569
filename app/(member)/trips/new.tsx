import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PublishButton } from '@/components/drafts/PublishButton';
import { ResumeDraftSheet } from '@/components/drafts/ResumeDraftSheet';
import { TripFields } from '@/components/trips/TripFields';
import { Screen, showToast } from '@/components/ui';
import { useDraftEditor } from '@/hooks/drafts/useDraftEditor';
import { type TripFormValues, useTripForm } from '@/hooks/trips/useTripForm';
import type { TripInput } from '@/shared/trips/commands';
import { formatTripRoute } from '@/shared/trips/format';

function getDraftTitle({ from, to }: TripFormValues): string {
  return formatTripRoute({ fromCity: from?.city ?? 'Somewhere', toCity: to?.city ?? 'somewhere' });
}

export default function NewTripRoute(): ReactElement {
  const { draftId } = useLocalSearchParams<{ draftId?: string }>();
  const form = useTripForm();
  const editor = useDraftEditor({ commandName: 'publishTrip', form, draftId, getTitle: getDraftTitle });

  async function submitTrip(input: TripInput): Promise<void> {
    const outcome = await editor.submitDraft(input);
    if (outcome?.status === 'queued') router.dismissTo('/trips');
    if (outcome?.status === 'published') {
      showToast('Your trip is published', 'success');
      router.replace(`/trips/${outcome.result.tripId}`);
    }
  }

  return (
    <Screen
      title="Add a trip"
      footer={
        <PublishButton
          label="Publish trip"
          editor={editor}
          onPress={() => void form.handleSubmit(submitTrip)()}
        />
      }
    >
      <TripFields form={form} />
      <ResumeDraftSheet editor={editor} />
    </Screen>
  );
}
