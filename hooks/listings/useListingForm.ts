import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { useSchemaForm } from '@/hooks/commands/useSchemaForm';
import { LIMITS } from '@/shared/limits';
import type { ListingKind } from '@/shared/listings/documents';
import {
  type ListingFormField,
  type ListingFormValues,
  parseNumberFields,
} from '@/shared/listings/formValues';
import { type ListingInput, offerInputSchema, requestInputSchema } from '@/shared/listings/schemas';
import type { Refusal } from '@/shared/refusals';

export type ListingForm = UseFormReturn<ListingFormValues, unknown, ListingInput>;

export function useListingForm(
  kind: ListingKind,
  defaultValues: ListingFormValues,
  refusal?: Refusal | null,
): ListingForm {
  const form = useSchemaForm<ListingFormValues, ListingInput>({
    schema: kind === 'request' ? requestInputSchema : offerInputSchema,
    defaultValues,
    parseFields: parseNumberFields,
    refusal,
  });
  const { subscribe, trigger, getValues } = form;

  // react-hook-form revalidates only after a submit, but a step shows its errors long before that.
  useEffect(() => {
    let validatedValues = JSON.stringify(getValues());
    return subscribe({
      formState: { values: true },
      callback({ values, errors = {} }) {
        if (JSON.stringify(values) === validatedValues) return;
        validatedValues = JSON.stringify(values);
        const fields = Object.keys(errors) as ListingFormField[];
        if (values.title.length > LIMITS.titleLength) fields.push('title');
        if (fields.length > 0) void trigger(fields);
      },
    });
  }, [subscribe, trigger, getValues]);

  return form;
}
