import type { Backend } from '@/functions/src/backend';
import { isModerator } from '@/functions/src/commands/access';
import { readPhotoFile } from '@/functions/src/services/photos/photoFiles';
import { readDocument } from '@/functions/src/store/read';
import type { PhotoAudience, PhotoSize } from '@/shared/photos/documents';

async function isInAudience(
  backend: Backend,
  audience: PhotoAudience,
  idToken: string | null,
): Promise<boolean> {
  if (audience === 'public') return true;
  const claims = idToken ? await backend.auth.verifyIdToken(idToken).catch(() => null) : null;
  if (!claims) return false;
  if (audience.memberIds.includes(claims.uid)) return true;
  if (!audience.includesModerators) return false;
  const user = await readDocument(backend.firestore, 'users', claims.uid);
  return isModerator({ hasModeratorClaim: claims.moderator === true }, user);
}

/** Returns null when the photo does not exist or the holder of `idToken` may not see it. */
export async function readPhoto(
  backend: Backend,
  photoId: string,
  size: PhotoSize,
  idToken: string | null,
): Promise<{ bytes: Uint8Array; isPublic: boolean } | null> {
  const photo = await readDocument(backend.firestore, 'photos', photoId);
  if (!photo || !(await isInAudience(backend, photo.audience, idToken))) return null;
  const bytes = await readPhotoFile(backend, photoId, size);
  return bytes && { bytes, isPublic: photo.audience === 'public' };
}
