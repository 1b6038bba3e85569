import { type ReactElement, useState } from 'react';

import { CommandButton } from '@/components/commands/CommandButton';
import { PhotosField } from '@/components/photos/PhotosField';
import { Button, Sheet, Text } from '@/components/ui';
import { useCommand } from '@/hooks/commands/useCommand';

export function AddReceiptButton({ dealId }: { dealId: string }): ReactElement {
  const uploadProof = useCommand('uploadProof');
  const [isOpen, setIsOpen] = useState(false);
  const [photoIds, setPhotoIds] = useState<string[]>([]);
  const [photoId] = photoIds;

  async function sendReceipt(): Promise<void> {
    if (photoId && (await uploadProof.run({ dealId, photoId }))) setIsOpen(false);
  }

  return (
    <>
      <Button label="Add receipt" icon="receipt-outline" onPress={() => setIsOpen(true)} />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Proof of purchase"
        footer={
          <CommandButton
            label="Send receipt"
            command={uploadProof}
            isDisabled={!photoId}
            onPress={() => void sendReceipt()}
          />
        }
      >
        <Text tone="secondary">
          Make sure that the shop, the item and the price can be read. Once you send it, you cannot replace
          it, and neither of you can cancel.
        </Text>
        <PhotosField
          label="Photo of the receipt"
          hint="Only you, the buyer and moderators can see it."
          value={photoIds}
          onChange={setPhotoIds}
          maxCount={1}
        />
      </Sheet>
    </>
  );
}
