import { type ReactElement, useState } from 'react';

import { PhotosField } from '@/components/photos/PhotosField';
import { Button, IconButton, Sheet } from '@/components/ui';
import { formatCount } from '@/shared/text/formatCount';

const MAX_PHOTO_COUNT = 6;

/** Shows the chosen photos before sending them, since a message cannot be taken back. */
export function SendPhotosButton({ onSend }: { onSend: (photoIds: string[]) => void }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [photoIds, setPhotoIds] = useState<string[]>([]);

  function sendPhotos(): void {
    onSend(photoIds);
    setPhotoIds([]);
    setIsOpen(false);
  }

  return (
    <>
      <IconButton
        icon="camera-outline"
        label="Add photos"
        tone="accent"
        className="-ml-2"
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Send photos"
        footer={
          photoIds.length > 0 && (
            <Button label={`Send ${formatCount(photoIds.length, 'photo')}`} onPress={sendPhotos} />
          )
        }
      >
        <PhotosField
          label={`Up to ${MAX_PHOTO_COUNT} at a time`}
          hint="Only the two of you can see them."
          value={photoIds}
          onChange={setPhotoIds}
          maxCount={MAX_PHOTO_COUNT}
        />
      </Sheet>
    </>
  );
}
