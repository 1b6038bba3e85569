import { useState } from 'react';

import { useMemberId } from '@/contexts/MemberIdContext';
import { type PhotoOrigin, pickPhotos } from '@/services/photos/pickPhotos';
import { REFUSALS } from '@/shared/refusals';

export type { PhotoOrigin };

const PERMISSION_MESSAGES: Record<PhotoOrigin, string> = {
  camera:
    'Valisa may not use the camera. Allow Camera for Valisa in your phone’s settings, or choose a photo.',
  library:
    'Valisa may not open your photos. Allow Photos for Valisa in your phone’s settings, then try again.',
};

export interface PhotoPickerError {
  message: string;
  isPermissionDenied: boolean;
}

interface PhotoPicker {
  /** Resolves to the ids of the chosen photos. A command whose input holds such an id uploads the photo first. */
  selectPhotos: (origin: PhotoOrigin, maxCount?: number) => Promise<string[]>;
  /** True from opening the picker until the chosen photos have been downscaled. */
  isPicking: boolean;
  error: PhotoPickerError | null;
}

export function usePhotoPicker(): PhotoPicker {
  const memberId = useMemberId();
  const [error, setError] = useState<PhotoPickerError | null>(null);
  const [isPicking, setIsPicking] = useState(false);

  async function selectPhotos(origin: PhotoOrigin, maxCount = 1): Promise<string[]> {
    setError(null);
    setIsPicking(true);
    try {
      const { photoIds, isPermissionDenied, refusal } = await pickPhotos(memberId, origin, maxCount);
      const message = isPermissionDenied ? PERMISSION_MESSAGES[origin] : refusal?.message;
      if (message) setError({ message, isPermissionDenied });
      return photoIds;
    } catch {
      setError({ message: REFUSALS.photoUnreadable, isPermissionDenied: false });
      return [];
    } finally {
      setIsPicking(false);
    }
  }

  return { selectPhotos, isPicking, error };
}
