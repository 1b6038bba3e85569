import type { ReactElement } from 'react';

import { Photo } from '@/components/photos/Photo';
import { Sheet } from '@/components/ui';

interface PhotoSheetProps {
  isOpen: boolean;
  onClose: () => void;
  photoId: string;
  label: string;
  isPrivate?: boolean;
}

/** Shows a photo uncropped. */
export function PhotoSheet({ isOpen, onClose, ...photoProps }: PhotoSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={photoProps.label}>
      <Photo {...photoProps} size="full" fit="contain" className="aspect-[2/3] w-full" />
    </Sheet>
  );
}
