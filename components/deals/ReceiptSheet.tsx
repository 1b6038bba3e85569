import { type ReactElement, useState } from 'react';

import { CommandButton } from '@/components/commands/CommandButton';
import { PhotosField } from '@/components/photos/PhotosField';
import { Sheet, showToast, Text } from '@/components/ui';
import { useCommand } from '@/hooks/commands/useCommand';
import type { Deal } from '@/shared/deals/documents';
import { formatGoods } from '@/shared/trips/format';

interface ReceiptSheetProps {
  deal: Deal;
  isOpen: boolean;
  onClose: () => void;
}

/** Sends the traveler's proof of purchase. Closing the sheet keeps the photo. */
export function ReceiptSheet({ deal, isOpen, onClose }: ReceiptSheetProps): ReactElement {
  const uploadProof = useCommand('uploadProof');
  const [photoIds, setPhotoIds] = useState<string[]>([]);
  const [photoId] = photoIds;

  async function sendReceipt(): Promise<void> {
    if (!photoId || !(await uploadProof.run({ dealId: deal.id, photoId }))) return;
    onClose();
    showToast('Receipt sent', 'success');
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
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
      <Text variant="bodyStrong">{formatGoods(deal)}</Text>
      <Text tone="secondary">
        Make sure that the shop, the item and the price can be read. Once you send it, you cannot replace it,
        and neither of you can cancel.
      </Text>
      <PhotosField
        label="Photo of the receipt"
        hint="Only you, the buyer and moderators can see it."
        value={photoIds}
        onChange={setPhotoIds}
        maxCount={1}
      />
    </Sheet>
  );
}
