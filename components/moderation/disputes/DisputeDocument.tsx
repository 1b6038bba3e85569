import type { ReactElement } from 'react';

import { DocumentView } from '@/components/ui';
import { useLiveDocument } from '@/hooks/data/useLiveDocument';
import type { Dispute } from '@/shared/moderation/documents';

const NOT_FOUND = { title: 'Dispute not found', message: 'Check the link, or go back and open it again.' };

interface DisputeDocumentProps {
  disputeId: string;
  children: (dispute: Dispute) => ReactElement;
}

export function DisputeDocument({ disputeId, children }: DisputeDocumentProps): ReactElement {
  return (
    <DocumentView
      document={useLiveDocument('disputes', disputeId)}
      notFound={NOT_FOUND}
      screenTitle="Dispute"
    >
      {children}
    </DocumentView>
  );
}
