import type { ReactElement } from 'react';

import { MakeOfferButton } from '@/components/deals/MakeOfferButton';
import { ItemLink } from '@/components/trips/ItemLink';
import { Card, Text } from '@/components/ui';
import { useMemberId } from '@/contexts/MemberIdContext';
import { formatShortDay } from '@/shared/calendar/format';
import type { ItemRequest } from '@/shared/listings/documents';
import { getListingPath } from '@/shared/listings/listing';
import { formatAmount } from '@/shared/money/amount';
import type { Trip } from '@/shared/trips/documents';
import { computeGoodsPrice } from '@/shared/trips/goodsPrice';
import { getRequestGrams } from '@/shared/trips/matching';
import { formatWeight } from '@/shared/trips/weight';

/** A request that matches `trip`. The trip's traveler can make an offer on it. */
export function RequestMatchCard({ request, trip }: { request: ItemRequest; trip: Trip }): ReactElement {
  const isTraveler = useMemberId() === trip.travelerId;
  const { title, quantity, currency } = request;
  return (
    <Card>
      <ItemLink
        title={quantity > 1 ? `${quantity} × ${title}` : title}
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
        <MakeOfferButton key={request.id} request={request} tripId={trip.id} variant="secondary" isCompact />
      )}
    </Card>
  );
}
