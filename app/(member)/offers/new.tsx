import type { ReactElement } from 'react';

import { NewListingScreen } from '@/components/listings/editor/NewListingScreen';

export default function NewOfferRoute(): ReactElement {
  return <NewListingScreen kind="offer" />;
}
