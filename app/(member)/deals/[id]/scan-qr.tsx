import type { ReactElement } from 'react';

import { DealDocument } from '@/components/deals/DealDocument';
import { HandoverStep } from '@/components/deals/handover/HandoverStep';
import { ScanQrScreen } from '@/components/deals/handover/ScanQrScreen';

export default function ScanQrRoute(): ReactElement {
  return (
    <DealDocument screenTitle="Scan QR">
      {(deal) => (
        <HandoverStep deal={deal} action="confirmHandover" screenTitle="Scan QR">
          <ScanQrScreen deal={deal} />
        </HandoverStep>
      )}
    </DealDocument>
  );
}
