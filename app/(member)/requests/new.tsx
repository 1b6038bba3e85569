import type { ReactElement } from 'react';

import { NewListingScreen } from '@/components/listings/editor/NewListingScreen';

export default function NewRequestRoute(): ReactElement {
  return <NewListingScreen kind="request" />;
}
