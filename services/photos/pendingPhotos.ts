interface PendingPhoto {
  /** The downscaled JPEG or PNG. */
  base64: string;
  isUploaded: boolean;
}

/** Photos picked on this device that no command has attached yet, by photo id. */
export const pendingPhotos = new Map<string, PendingPhoto>();

/** Returns the pending photos whose ids are among the field values, or array items, of `fields`. */
export function findPendingPhotos(fields: object): [photoId: string, photo: PendingPhoto][] {
  const values: unknown[] = Object.values(fields).flat();
  return [...pendingPhotos].filter(([photoId]) => values.includes(photoId));
}
