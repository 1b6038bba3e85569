import { getFirebase } from '@/services/firebase';
import { pendingPhotos } from '@/services/photos/pendingPhotos';
import type { PhotoSize } from '@/shared/photos/documents';

const PNG_BASE64_PREFIX = 'iVBOR';

export interface PhotoSource {
  uri: string;
  headers?: Record<string, string>;
}

/** Returns the image source of a photo: its local bytes while it is pending, otherwise its URL. */
export function getPhotoSource(photoId: string, size: PhotoSize, idToken: string | null): PhotoSource {
  const base64 = pendingPhotos.get(photoId)?.base64;
  if (base64)
    return { uri: `data:image/${base64.startsWith(PNG_BASE64_PREFIX) ? 'png' : 'jpeg'};base64,${base64}` };

  const uri = `${getFirebase().settings.functionsUrl}/photo/${photoId}/${size}`;
  return idToken ? { uri, headers: { Authorization: `Bearer ${idToken}` } } : { uri };
}
