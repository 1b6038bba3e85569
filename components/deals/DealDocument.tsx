import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DocumentView } from '@/components/ui';
import { useLiveDocument } from '@/hooks/data/useLiveDocument';
import type { Deal } from '@/shared/deals/documents';

const NOT_FOUND = { title: 'Deal not found', message: 'Only its buyer and its traveler can open a deal.' };

interface DealDocumentProps {
  screenTitle: string;
  children: (deal: Deal) => ReactElement;
}

/** Loads the deal that the route's `id` parameter names, and renders `children` with it. */
export function DealDocument({ screenTitle, children }: DealDocumentProps): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <DocumentView document={useLiveDocument('deals', id)} notFound={NOT_FOUND} screenTitle={screenTitle}>
      {children}
    </DocumentView>
  );
}
