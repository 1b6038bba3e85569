export const PHOTO_SIZES = ['full', 'thumbnail'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

/** The longest edge of a stored photo, in pixels. */
export const FULL_PHOTO_EDGE = 1600;

/** Who may fetch a photo: anyone who has its id, or the listed members and, optionally, moderators. */
export type PhotoAudience = 'public' | { memberIds: string[]; includesModerators: boolean };

export interface Photo {
  id: string;
  ownerId: string;
  audience: PhotoAudience;
  /** The paths of the documents that show this photo. */
  attachedTo: string[];
  createdAt: number;
  /** Set while `attachedTo` is empty. */
  deleteAt: number | null;
}

/** The JPEG bytes of one size of a photo. The id is `${photoId}_${size}`. */
interface PhotoFile {
  id: string;
  bytes: Uint8Array;
  deleteAt: number | null;
}

export interface PhotoCollections {
  photos: Photo;
  photoFiles: PhotoFile;
}
