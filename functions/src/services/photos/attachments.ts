import { isDeepStrictEqual } from 'node:util';

import { setPhotoFilesExpiry } from '@/functions/src/services/photos/photoFiles';
import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import { DURATIONS } from '@/shared/limits';
import type { PhotoAudience } from '@/shared/photos/documents';
import { throwRefusal } from '@/shared/refusals';

interface PhotoAttachment {
  /** The member who must have uploaded the photos. */
  ownerId: string;
  /** The path of the document that shows the photos, such as "requests/abc". */
  documentPath: string;
  audience: PhotoAudience;
}

/** Stops the photos from expiring and opens them to `audience`. An attached photo cannot change its audience. */
export async function attachPhotos(
  unit: UnitOfWork,
  photoIds: string[],
  attachment: PhotoAttachment,
): Promise<void> {
  const { ownerId, documentPath, audience } = attachment;
  const photos = await Promise.all(photoIds.map((photoId) => unit.get('photos', photoId)));
  for (const photo of photos) {
    if (photo?.ownerId !== ownerId) throwRefusal('photoUnavailable');
    const isAttachable =
      photo.deleteAt === null ? isDeepStrictEqual(photo.audience, audience) : photo.deleteAt > unit.now;
    if (!isAttachable) throwRefusal('photoUnavailable');
    if (photo.attachedTo.includes(documentPath)) continue;

    unit.update('photos', photo.id, {
      audience,
      attachedTo: [...photo.attachedTo, documentPath],
      deleteAt: null,
    });
    if (photo.deleteAt !== null) setPhotoFilesExpiry(unit, photo.id, null);
  }
}

/** A photo that no document shows any more becomes private to its owner and expires. */
export async function detachPhotos(
  unit: UnitOfWork,
  photoIds: string[],
  documentPath: string,
): Promise<void> {
  const photos = await Promise.all(photoIds.map((photoId) => unit.get('photos', photoId)));
  for (const photo of photos) {
    if (!photo) continue;
    const attachedTo = photo.attachedTo.filter((path) => path !== documentPath);
    unit.update('photos', photo.id, { attachedTo });
    if (attachedTo.length > 0) continue;

    const deleteAt = unit.now + DURATIONS.unattachedPhoto;
    unit.update('photos', photo.id, {
      audience: { memberIds: [photo.ownerId], includesModerators: false },
      deleteAt,
    });
    setPhotoFilesExpiry(unit, photo.id, deleteAt);
  }
}
