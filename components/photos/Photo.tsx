import type { ComponentProps, ReactElement } from 'react';

import { Picture } from '@/components/ui';
import { usePhotoSource } from '@/hooks/photos/usePhotoSource';
import type { PhotoSize } from '@/shared/photos/documents';

interface PhotoProps extends Omit<ComponentProps<typeof Picture>, 'source'> {
  photoId: string;
  size?: PhotoSize;
  /** For a receipt, a chat photo or evidence. */
  isPrivate?: boolean;
}

export function Photo({ photoId, size = 'thumbnail', isPrivate, ...pictureProps }: PhotoProps): ReactElement {
  return <Picture source={usePhotoSource(photoId, size, isPrivate)} {...pictureProps} />;
}
