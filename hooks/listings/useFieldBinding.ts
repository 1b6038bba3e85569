import { type FieldPathValue, useController } from 'react-hook-form';

import type { ListingForm } from '@/hooks/listings/useListingForm';
import type { ListingFormField, ListingFormValues } from '@/shared/listings/formValues';

interface FieldBinding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
}

/** Returns the props that bind a picker to the field `name`. */
export function useFieldBinding<Name extends ListingFormField>(
  { control }: ListingForm,
  name: Name,
): FieldBinding<FieldPathValue<ListingFormValues, Name>> {
  const { field, fieldState } = useController({ control, name });
  return { value: field.value, onChange: field.onChange, error: fieldState.error?.message };
}
