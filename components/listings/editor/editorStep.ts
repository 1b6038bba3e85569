import type { ListingForm } from '@/hooks/listings/useListingForm';
import type { ListingKind } from '@/shared/listings/documents';

export interface EditorStepProps {
  kind: ListingKind;
  form: ListingForm;
}
