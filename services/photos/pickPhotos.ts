import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { createId } from '@/services/commands';
import { pendingPhotos } from '@/services/photos/pendingPhotos';
import { LIMITS } from '@/shared/limits';
import { FULL_PHOTO_EDGE } from '@/shared/photos/documents';
import { createRefusal, type Refusal, RefusalError, throwRefusal } from '@/shared/refusals';

/** A PNG stays lossless until the server has put it on white, so it is made smaller than a JPEG. */
const PNG_PHOTO_EDGE = 1200;

export type PhotoOrigin = 'camera' | 'library';

export interface PickResult {
  photoIds: string[];
  isPermissionDenied: boolean;
  /** Why one of the chosen files was left out. */
  refusal: Refusal | null;
}

/** Returns the asset as base64, scaled down. HEIC and other library formats become JPEG. */
async function shrinkPhoto({
  uri,
  width,
  height,
  fileSize,
  mimeType,
}: ImagePicker.ImagePickerAsset): Promise<string> {
  if (fileSize && fileSize > LIMITS.photoBytes) throwRefusal('photoTooLarge');
  if (width * height > LIMITS.photoPixels) throwRefusal('photoTooManyPixels');

  const isPng = mimeType === 'image/png';
  const maxEdge = isPng ? PNG_PHOTO_EDGE : FULL_PHOTO_EDGE;
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > maxEdge)
    context.resize(width > height ? { width: maxEdge } : { height: maxEdge });
  const image = await context.renderAsync();
  const format = isPng ? SaveFormat.PNG : SaveFormat.JPEG;
  const { base64 } = await image.saveAsync({ base64: true, compress: 0.75, format });
  return base64 ?? throwRefusal('photoUnreadable');
}

/** Opens the camera or the library, and registers each chosen photo in `pendingPhotos`. */
export async function pickPhotos(
  memberId: string,
  origin: PhotoOrigin,
  maxCount: number,
): Promise<PickResult> {
  const isCamera = origin === 'camera';
  const permission = await (isCamera
    ? ImagePicker.requestCameraPermissionsAsync()
    : ImagePicker.requestMediaLibraryPermissionsAsync());
  const result: PickResult = { photoIds: [], isPermissionDenied: !permission.granted, refusal: null };
  if (!permission.granted) return result;

  const { assets } = await (isCamera
    ? ImagePicker.launchCameraAsync()
    : ImagePicker.launchImageLibraryAsync({
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
      }));
  if (assets && assets.length > maxCount) result.refusal = createRefusal('tooManyPhotos', maxCount);

  for (const asset of assets?.slice(0, maxCount) ?? []) {
    try {
      const photoId = `${memberId}_${createId()}`;
      pendingPhotos.set(photoId, { base64: await shrinkPhoto(asset), isUploaded: false });
      result.photoIds.push(photoId);
    } catch (error) {
      result.refusal = error instanceof RefusalError ? error.refusal : createRefusal('photoUnreadable');
    }
  }
  return result;
}
