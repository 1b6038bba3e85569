import type { ReactElement } from 'react';

import { type ButtonAppearance, OpenDealButton } from '@/components/deals/terms/OpenDealButton';
import type { ItemRequest } from '@/shared/listings/documents';

interface MakeOfferButtonProps extends ButtonAppearance {
  request: ItemRequest;
  tripId?: string | null;
}

export function MakeOfferButton({ request, ...buttonProps }: MakeOfferButtonProps): ReactElement {
  return <OpenDealButton {...buttonProps} label="Make offer" listing={request} />;
}
