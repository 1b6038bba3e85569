import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  SaveFormat,
} from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import { createId } from '@/services/commands';
import { pendingPhotos } from '@/services/photos/pendingPhotos';
import { LIMITS } from '@/shared/limits';
import { FULL_PHOTO_EDGE } from '@/shared/photos/documents';
import { createRefusal, type Refusal, RefusalError, throwRefusal } from '@/shared/refusals';

/** Half of Android's 2 MB row limit, since a draft stores each photo as one value. */
const MAX_BASE64_LENGTH = 1_000_000;
const TYPES_WITH_TRANSPARENCY = ['image/png', 'image/webp', 'image/gif'];

export type PhotoOrigin = 'camera' | 'library';

export interface PickResult {
  photoIds: string[];
  isPermissionDenied: boolean;
  /** Why one of the chosen files was left out. */
  refusal: Refusal | null;
}

/** A decoded photo takes up to 400 MB of native memory, so each one is released without waiting for the GC. */
function renderAndRelease(context: ImageManipulatorContext): Promise<ImageRef> {
  return context.renderAsync().finally(() => context.release());
}

async function resizeImage(uri: string, maxEdge: number): Promise<ImageRef> {
  // The picker's own dimensions may be zero or ignore the EXIF orientation.
  const original = await renderAndRelease(ImageManipulator.manipulate(uri));
  const scale = Math.min(1, maxEdge / Math.max(original.width, original.height));
  const size = { width: Math.ceil(original.width * scale), height: Math.ceil(original.height * scale) };
  const context = ImageManipulator.manipulate(original).resize(size);
  // A browser takes the type from the file name, and its JPEG encoder turns transparent pixels black.
  if (Platform.OS === 'web') context.extent({ ...size, backgroundColor: 'white' });
  return renderAndRelease(context).finally(() => original.release());
}

/** Returns the asset as base64, scaled down. It is a PNG if it may be transparent; HEIC becomes JPEG. */
async function downscalePhoto(
  asset: ImagePicker.ImagePickerAsset,
  maxEdge = FULL_PHOTO_EDGE,
): Promise<string> {
  const image = await resizeImage(asset.uri, maxEdge);
  const format = TYPES_WITH_TRANSPARENCY.includes(asset.mimeType ?? '') ? SaveFormat.PNG : SaveFormat.JPEG;
  const { base64, width, height } = await image
    .saveAsync({ base64: true, compress: 0.75, format })
    .finally(() => image.release());
  if (!base64) throwRefusal('photoUnreadable');
  if (base64.length <= MAX_BASE64_LENGTH) return base64;

  const fittingScale = 0.9 * Math.sqrt(MAX_BASE64_LENGTH / base64.length);
  return downscalePhoto(asset, Math.max(width, height) * fittingScale);
}

function assertWithinLimits(
  { width, height, fileSize }: ImagePicker.ImagePickerAsset,
  origin: PhotoOrigin,
): void {
  // The member cannot choose the file size of a photo that they have just taken.
  if (origin === 'library' && fileSize && fileSize > LIMITS.photoBytes) throwRefusal('photoTooLarge');
  if (width * height > LIMITS.photoPixels) throwRefusal('photoTooManyPixels');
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
      assertWithinLimits(asset, origin);
      const photoId = `${memberId}_${createId()}`;
      pendingPhotos.set(photoId, { base64: await downscalePhoto(asset), isUploaded: false });
      result.photoIds.push(photoId);
    } catch (error) {
      result.refusal = error instanceof RefusalError ? error.refusal : createRefusal('photoUnreadable');
    }
  }
  return result;
}
