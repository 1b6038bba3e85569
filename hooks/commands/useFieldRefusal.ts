import { useEffect } from 'react';
import type { FieldValues, Path, UseFormSetError } from 'react-hook-form';

import type { Refusal } from '@/shared/refusals';

/** Shows a server refusal that names a field beside that field. */
export function useFieldRefusal<Values extends FieldValues>(
  setError: UseFormSetError<Values>,
  refusal: Refusal | null | undefined,
): void {
  useEffect(() => {
    if (refusal?.field) setError(refusal.field as Path<Values>, { type: 'server', message: refusal.message });
  }, [refusal, setError]);
}
