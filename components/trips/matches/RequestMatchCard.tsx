import type { ReactElement } from 'react';

import { OpenDealButton } from '@/components/deals/terms/OpenDealButton';
import { type OpenedDeal, showOpenedDeal } from '@/components/deals/terms/showOpenedDeal';
import { ItemLink } from '@/components/trips/ItemLink';
import { Card, showToast, Text } from '@/components/ui';
import { useMemberId } from '@/contexts/MemberIdContext';
import { formatShortDay } from '@/shared/calendar/format';
import type { ItemRequest } from '@/shared/listings/documents';
import { getListingPath } from '@/shared/listings/listing';
import { formatAmount } from '@/shared/money/amount';
import type { Trip } from '@/shared/trips/documents';
import { formatGoods } from '@/shared/trips/format';
import { computeGoodsPrice } from '@/shared/trips/goodsPrice';
import { getRequestGrams } from '@/shared/trips/matching';
import { formatWeight } from '@/shared/trips/weight';

/** Stays on the list, so that the traveler can make the next offer. */
function confirmOffer(result: OpenedDeal): void {
  if (result.proposalId) showToast('Offer sent', 'success');
  else showOpenedDeal(result);
}

/** A request that matches `trip`. The trip's traveler can make an offer on it. */
export function RequestMatchCard({ request, trip }: { request: ItemRequest; trip: Trip }): ReactElement {
  const isTraveler = useMemberId() === trip.travelerId;
  const { currency } = request;
  return (
    <Card>
      <ItemLink
        title={formatGoods(request)}
        route={`/${getListingPath(request)}`}
        photoId={request.photos[0]}
        category={request.category}
      >
        <Text variant="label" tone="success">
          {formatAmount(request.reward, currency)} reward
        </Text>
        <Text variant="caption" tone="secondary">
          Costs {formatAmount(computeGoodsPrice(request), currency)} ·{' '}
          {formatWeight(getRequestGrams(request), request.isWeightEstimated)}
        </Text>
        <Text variant="caption" tone="secondary">
          {request.destCity} by {formatShortDay(request.deadline)}
        </Text>
      </ItemLink>
      {isTraveler && (
        <OpenDealButton
          key={request.id}
          listing={request}
          tripId={trip.id}
          variant="secondary"
          isCompact
          onSent={confirmOffer}
        />
      )}
    </Card>
  );
}
