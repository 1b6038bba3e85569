import type { ReactElement } from 'react';

import { ListingOverview } from '@/components/listings/detail/ListingOverview';
import { DeliveryStep } from '@/components/listings/editor/DeliveryStep';
import type { EditorStepProps } from '@/components/listings/editor/editorStep';
import { ItemStep } from '@/components/listings/editor/ItemStep';
import { PriceStep } from '@/components/listings/editor/PriceStep';
import { Button, IconButton, navigateBack, Screen, StepProgress } from '@/components/ui';
import { EDITOR_STEP_NAMES, useEditorSteps } from '@/hooks/listings/useEditorSteps';
import { buildListingContent } from '@/shared/listings/listingFields';
import type { ListingInput } from '@/shared/listings/schemas';
import type { Refusal } from '@/shared/refusals';

const STEP_COMPONENTS = [ItemStep, DeliveryStep, PriceStep];

interface ListingEditorProps extends EditorStepProps {
  title: string;
  /** The server's latest refusal. */
  refusal: Refusal | null;
  renderSubmitButton: (input: ListingInput) => ReactElement;
}

/** Three short steps and a preview, for a new or an existing listing of either kind. */
export function ListingEditor({
  kind,
  form,
  title,
  refusal,
  renderSubmitButton,
}: ListingEditorProps): ReactElement {
  const { stepIndex, previewInput, openNextStep, openPreviousStep } = useEditorSteps(form, refusal);
  const Step = STEP_COMPONENTS[stepIndex];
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
          renderSubmitButton(previewInput)
        ) : (
          <Button label="Continue" onPress={() => void openNextStep()} />
        )
      }
    >
      <StepProgress steps={EDITOR_STEP_NAMES} currentIndex={stepIndex} />
      {Step && <Step kind={kind} form={form} />}
      {previewInput && <ListingOverview listing={buildListingContent(previewInput)} />}
    </Screen>
  );
}
