import type { ReactElement } from 'react';

import { PublishButton } from '@/components/drafts/PublishButton';
import { ListingOverview } from '@/components/listings/detail/ListingOverview';
import { DeliveryStep } from '@/components/listings/editor/DeliveryStep';
import type { EditorStepProps } from '@/components/listings/editor/editorStep';
import { ItemStep } from '@/components/listings/editor/ItemStep';
import { PriceStep } from '@/components/listings/editor/PriceStep';
import { Button, IconButton, navigateBack, Screen, StepProgress, Text } from '@/components/ui';
import type { CommandStatus } from '@/hooks/commands/useCommand';
import { EDITOR_STEP_NAMES, useEditorSteps } from '@/hooks/listings/useEditorSteps';
import { buildListingContent } from '@/shared/listings/listingFields';
import type { ListingInput } from '@/shared/listings/schemas';

const INPUT_STEPS = [
  { Fields: ItemStep, headings: { request: 'What would you like?', offer: 'What can you bring?' } },
  { Fields: DeliveryStep, headings: { request: 'Where and by when?', offer: 'Where are you taking it?' } },
  { Fields: PriceStep, headings: { request: 'What does it cost?', offer: 'What is your price?' } },
];

interface ListingWizardProps extends EditorStepProps {
  title: string;
  publishStatus: CommandStatus;
  onPublish: (input: ListingInput) => void;
}

/** Three short steps and a preview, for a new listing of either kind. */
export function ListingWizard({
  kind,
  form,
  title,
  publishStatus,
  onPublish,
}: ListingWizardProps): ReactElement {
  const { stepIndex, previewInput, openNextStep, openPreviousStep } = useEditorSteps(
    form,
    publishStatus.refusal,
  );
  const inputStep = INPUT_STEPS[stepIndex];
  const isFirstStep = stepIndex === 0;

  return (
    <Screen
      // Remounting starts each step scrolled to its top.
      key={stepIndex}
      title={title}
      onBack={isFirstStep ? navigateBack : openPreviousStep}
      actions={!isFirstStep && <IconButton icon="close" label="Leave editor" onPress={navigateBack} />}
      footer={
        previewInput ? (
          <PublishButton label="Publish" editor={publishStatus} onPress={() => onPublish(previewInput)} />
        ) : (
          <Button label="Continue" onPress={() => void openNextStep()} />
        )
      }
    >
      <StepProgress steps={EDITOR_STEP_NAMES} currentIndex={stepIndex} />
      {inputStep && (
        <>
          <Text variant="title">{inputStep.headings[kind]}</Text>
          <inputStep.Fields kind={kind} form={form} />
        </>
      )}
      {previewInput && <ListingOverview listing={buildListingContent(previewInput)} />}
    </Screen>
  );
}
