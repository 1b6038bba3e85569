import type { ReactElement } from 'react';
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';

import { PhotosField } from '@/components/photos/PhotosField';
import { LIMITS } from '@/shared/limits';

interface EvidenceFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string[]>;
}

export function EvidenceField<Values extends FieldValues, Output>({
  control,
  name,
}: EvidenceFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { value, onChange } = field;
  return (
    <PhotosField
      label="Photos (optional)"
      hint="The item, a ticket, or screenshots of your chat."
      maxCount={LIMITS.photosPerStatement}
      value={value}
      onChange={onChange}
      error={fieldState.error?.message}
    />
  );
}
