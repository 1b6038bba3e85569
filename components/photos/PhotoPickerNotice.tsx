import type { ReactElement } from 'react';

import { PermissionNotice } from '@/components/photos/PermissionNotice';
import { Notice } from '@/components/ui';
import type { PhotoPickerError } from '@/hooks/photos/usePhotoPicker';

export function PhotoPickerNotice({ error }: { error: PhotoPickerError | null }): ReactElement | null {
  if (!error) return null;
  if (error.isPermissionDenied) return <PermissionNotice message={error.message} />;
  return <Notice tone="danger" message={error.message} />;
}
