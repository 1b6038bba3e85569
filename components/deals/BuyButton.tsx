import type { ReactElement } from 'react';

import { type ButtonAppearance, OpenDealButton } from '@/components/deals/terms/OpenDealButton';
import type { ItemOffer } from '@/shared/listings/documents';

export function BuyButton({ offer, ...appearance }: ButtonAppearance & { offer: ItemOffer }): ReactElement {
  return <OpenDealButton {...appearance} label="Buy" listing={offer} />;
}
