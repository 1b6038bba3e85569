import type { ReactElement } from 'react';

import { DocumentView } from '@/components/ui';
import type { LiveDocument } from '@/hooks/data/useLiveDocument';
import type { Listing } from '@/shared/listings/documents';

const NOT_FOUND = { title: 'This listing is not available', message: 'It may have been removed.' };

interface ListingDocumentViewProps {
  document: LiveDocument<Listing>;
  /** Returns a whole screen. */
  children: (listing: Listing) => ReactElement;
}

export function ListingDocumentView(props: ListingDocumentViewProps): ReactElement {
  return <DocumentView {...props} notFound={NOT_FOUND} screenTitle="Listing" />;
}
