import { type ReactElement, useState } from 'react';

import { CodeEntryScreen } from '@/components/deals/handover/CodeEntryScreen';
import { ReleasedNotice } from '@/components/deals/handover/ReleasedNotice';
import { ScannerScreen } from '@/components/deals/handover/ScannerScreen';
import { PermissionNotice } from '@/components/photos/PermissionNotice';
import { Button, Notice, Screen } from '@/components/ui';
import { useCameraAccess } from '@/hooks/deals/useCameraAccess';
import type { Deal } from '@/shared/deals/documents';

/** The traveler's side of the handover: the scanner, or code entry by choice or when there is no camera. */
export function ScanQrScreen({ deal }: { deal: Deal }): ReactElement {
  const cameraAccess = useCameraAccess();
  const [step, setStep] = useState<'scanning' | 'typing' | 'cameraFailed' | 'released'>('scanning');
  const isCameraDenied = cameraAccess === 'denied';

  if (step === 'released') {
    return (
      <Screen title="Scan QR">
        <ReleasedNotice deal={deal} role="traveler" />
      </Screen>
    );
  }
  if (step === 'scanning' && !isCameraDenied) {
    return (
      <ScannerScreen
        deal={deal}
        isCameraGranted={cameraAccess === 'granted'}
        onTypeCode={() => setStep('typing')}
        onCameraError={() => setStep('cameraFailed')}
        onReleased={() => setStep('released')}
      />
    );
  }
  return (
    <CodeEntryScreen deal={deal} onReleased={() => setStep('released')}>
      {step === 'cameraFailed' && (
        <Notice tone="warning" message="The camera did not start, so type the code instead." />
      )}
      {isCameraDenied ? (
        <PermissionNotice message="Valisa may not use the camera, so type the code instead. To scan, allow Camera in your phone’s settings." />
      ) : (
        <Button
          label="Scan the QR instead"
          icon="scan-outline"
          variant="quiet"
          onPress={() => setStep('scanning')}
        />
      )}
    </CodeEntryScreen>
  );
}
