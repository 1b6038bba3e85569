import type { ReactElement } from 'react';

import { DealDocument } from '@/components/deals/DealDocument';
import { HandoverStep } from '@/components/deals/handover/HandoverStep';
import { ShowQrScreen } from '@/components/deals/handover/ShowQrScreen';

export default function ShowQrRoute(): ReactElement {
  return (
    <DealDocument screenTitle="Show QR">
      {(deal) => (
        <HandoverStep deal={deal} action="issueHandoverCode" screenTitle="Show QR">
          <ShowQrScreen deal={deal} />
        </HandoverStep>
      )}
    </DealDocument>
  );
}
