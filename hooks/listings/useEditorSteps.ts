import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { BackHandler, Platform } from 'react-native';

import type { ListingForm } from '@/hooks/listings/useListingForm';
import type { ListingFormField } from '@/shared/listings/formValues';
import type { ListingInput } from '@/shared/listings/schemas';
import type { Refusal } from '@/shared/refusals';

const INPUT_STEPS: { name: string; fields: ListingFormField[] }[] = [
  { name: 'Item', fields: ['title', 'category', 'photos', 'productUrl', 'description'] },
  { name: 'Delivery', fields: ['tripId', 'originCountry', 'destination', 'deadline', 'unitWeightGrams'] },
  { name: 'Price', fields: ['currency', 'itemPrice', 'price', 'quantity', 'qtyAvailable', 'reward'] },
];

export const EDITOR_STEP_NAMES = [...INPUT_STEPS.map(({ name }) => name), 'Preview'];

interface EditorPosition {
  stepIndex: number;
  /** The validated form. Present only on the preview step. */
  previewInput?: ListingInput;
}

interface EditorSteps extends EditorPosition {
  /** Validates the current step first, and stays on it when a field is invalid. */
  openNextStep: () => Promise<void>;
  openPreviousStep: () => void;
}

/** Tracks the editor's step. A `refusal` that names a field opens that field's step. */
export function useEditorSteps(form: ListingForm, refusal: Refusal | null): EditorSteps {
  const [position, setPosition] = useState<EditorPosition>({ stepIndex: 0 });
  const [handledRefusal, setHandledRefusal] = useState<Refusal | null>(null);
  const { stepIndex } = position;
  const isFocused = useIsFocused();

  function openFirstStepWith(isInvalid: (field: ListingFormField) => boolean): void {
    const invalidStepIndex = INPUT_STEPS.findIndex(({ fields }) => fields.some(isInvalid));
    if (invalidStepIndex >= 0) setPosition({ stepIndex: invalidStepIndex });
  }

  if (refusal !== handledRefusal) {
    setHandledRefusal(refusal);
    openFirstStepWith((field) => field === refusal?.field);
  }

  // Android's back button returns one step, as the header's does.
  useEffect(() => {
    if (Platform.OS !== 'android' || !isFocused || stepIndex === 0) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setPosition({ stepIndex: stepIndex - 1 });
      return true;
    });
    return () => subscription.remove();
  }, [stepIndex, isFocused]);

  const openPreview = form.handleSubmit(
    (previewInput) => setPosition({ stepIndex: INPUT_STEPS.length, previewInput }),
    (errors: FieldErrors) => openFirstStepWith((field) => field in errors),
  );

  async function openNextStep(): Promise<void> {
    if (stepIndex === INPUT_STEPS.length - 1) {
      await openPreview();
    } else if (await form.trigger(INPUT_STEPS[stepIndex]?.fields, { shouldFocus: true })) {
      setPosition({ stepIndex: stepIndex + 1 });
    }
  }

  return { ...position, openNextStep, openPreviousStep: () => setPosition({ stepIndex: stepIndex - 1 }) };
}
