import { LIMITS } from '../limits';

export const photoRefusals = {
  photoUnreadable: 'This file is not a JPEG or PNG photo. Choose another one.',
  photoTooLarge: `A photo can be at most ${LIMITS.photoBytes / 1024 / 1024} MB.`,
  photoTooManyPixels: `A photo can have at most ${LIMITS.photoPixels / 1_000_000} megapixels.`,
  tooManyPhotos: (maxCount: number): string =>
    `There was room for ${maxCount} more, so the rest were left out.`,
  photoUnavailable: 'One of the photos is no longer available. Remove it and add it again.',
};
