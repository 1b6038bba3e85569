import { type ReactElement, useState } from 'react';

import { Photo } from '@/components/photos/Photo';
import { PhotoSheet } from '@/components/photos/PhotoSheet';
import { Touchable } from '@/components/ui';

interface PrivatePhotoThumbnailProps {
  photoId: string;
  label: string;
  /** Sets the size of the thumbnail. */
  className?: string;
}

/** A receipt, chat photo or piece of evidence that opens at full size. */
export function PrivatePhotoThumbnail({
  photoId,
  label,
  className = 'h-24 w-24 rounded-sm',
}: PrivatePhotoThumbnailProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable aria-label={`View ${label}`} onPress={() => setIsOpen(true)} className="self-start">
        <Photo photoId={photoId} isPrivate className={className} />
      </Touchable>
      <PhotoSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        photoId={photoId}
        label={label}
        isPrivate
      />
    </>
  );
}
