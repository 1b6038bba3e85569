import type { Backend } from '@/functions/src/backend';
import { readDocument } from '@/functions/src/store/read';
import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import { PHOTO_SIZES, type PhotoSize } from '@/shared/photos/documents';

// The only module that knows where photo bytes are stored.

export type PhotoFiles = Record<PhotoSize, Uint8Array>;

export function writePhotoFiles(
  unit: UnitOfWork,
  photoId: string,
  files: PhotoFiles,
  deleteAt: number,
): void {
  for (const size of PHOTO_SIZES)
    unit.set('photoFiles', { id: `${photoId}_${size}`, bytes: files[size], deleteAt });
}

export function setPhotoFilesExpiry(unit: UnitOfWork, photoId: string, deleteAt: number | null): void {
  for (const size of PHOTO_SIZES) unit.patch('photoFiles', `${photoId}_${size}`, { deleteAt });
}

export function deletePhotoFiles(unit: UnitOfWork, photoId: string): void {
  for (const size of PHOTO_SIZES) unit.delete('photoFiles', `${photoId}_${size}`);
}

export async function readPhotoFile(
  backend: Backend,
  photoId: string,
  size: PhotoSize,
): Promise<Uint8Array | null> {
  const file = await readDocument(backend.firestore, 'photoFiles', `${photoId}_${size}`);
  return file?.bytes ?? null;
}
