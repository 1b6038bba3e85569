import { type ReactElement, useState } from 'react';

import { Photo } from '@/components/photos/Photo';
import { Sheet, Touchable } from '@/components/ui';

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
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={label}>
        <Photo
          photoId={photoId}
          size="full"
          isPrivate
          label={label}
          fit="contain"
          className="aspect-[2/3] w-full"
        />
      </Sheet>
    </>
  );
}
