import type { ReactElement } from 'react';

import { CommandButton } from '@/components/commands/CommandButton';
import { RefusalNotice } from '@/components/commands/RefusalNotice';
import { KeepItemNotice } from '@/components/deals/handover/KeepItemNotice';
import { QrCamera } from '@/components/deals/handover/QrCamera';
import { Screen, Text } from '@/components/ui';
import { useHandoverScanner } from '@/hooks/deals/useHandoverScanner';
import { useIsOffline } from '@/hooks/useIsOffline';
import type { Deal } from '@/shared/deals/documents';

interface ScannerScreenProps {
  deal: Deal;
  isCameraGranted: boolean;
  onTypeCode: () => void;
  onCameraError: () => void;
  onReleased: () => void;
}

export function ScannerScreen({
  deal,
  isCameraGranted,
  onTypeCode,
  onCameraError,
  onReleased,
}: ScannerScreenProps): ReactElement {
  const isOffline = useIsOffline();
  const { handleScan, resetScanner, isPending, refusal } = useHandoverScanner(deal.id, onReleased);
  const footer = (
    <>
      <RefusalNotice refusal={refusal} onRetry={resetScanner} />
      <CommandButton label="Type the code" icon="keypad-outline" variant="secondary" onPress={onTypeCode} />
    </>
  );
  return (
    <Screen title="Scan QR" footer={footer}>
      <KeepItemNotice deal={deal} />
      {isCameraGranted && !isOffline && (
        <>
          <QrCamera onScan={handleScan} onError={onCameraError} />
          <Text tone="secondary" aria-live="polite" className="text-center">
            {isPending ? 'Checking the code…' : 'Point the camera at the buyer’s QR.'}
          </Text>
        </>
      )}
    </Screen>
  );
}
