import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { DealActions } from '@/components/deals/detail/DealActions';
import { DealGuidance } from '@/components/deals/detail/DealGuidance';
import { DealItemDetails, DealItemHeader } from '@/components/deals/detail/DealItem';
import { DealTimeline } from '@/components/deals/detail/DealTimeline';
import { HandoverSection } from '@/components/deals/detail/HandoverSection';
import { MainButton } from '@/components/deals/detail/MainButton';
import { MeetingProposalCard } from '@/components/deals/detail/MeetingProposalCard';
import { OfferAgainButton } from '@/components/deals/detail/OfferAgainButton';
import { WrongCodesNotice } from '@/components/deals/handover/WrongCodesNotice';
import { TermCard } from '@/components/deals/TermCard';
import { DealSum } from '@/components/deals/terms/DealSum';
import { DealMoneyStatus } from '@/components/money/DealMoneyStatus';
import { MemberRow } from '@/components/people/MemberRow';
import { PrivatePhotoThumbnail } from '@/components/photos/PrivatePhotoThumbnail';
import { Card, IconButton, KeyValue, RowGroup, Screen, Section } from '@/components/ui';
import { useUnreadMessageCount } from '@/hooks/chat/useUnreadMessageCount';
import { useDealFlow } from '@/hooks/deals/useDealFlow';
import { useRatingOnDelivery } from '@/hooks/deals/useRatingOnDelivery';
import type { Deal } from '@/shared/deals/documents';
import { getMainAction } from '@/shared/deals/guidance';
import { METHOD_LABELS } from '@/shared/money/methods';

export function DealScreen({ deal }: { deal: Deal }): ReactElement {
  const { role, now, isAllowed } = useDealFlow(deal);
  const unreadCount = useUnreadMessageCount({ dealId: deal.id });
  useRatingOnDelivery(deal);

  const mainAction = getMainAction(deal, role, now);
  const mainButton = mainAction && <MainButton deal={deal} action={mainAction} />;
  // The section that the next step needs comes first.
  const isItemFirst = isAllowed('uploadProof');
  const isHandoverFirst = deal.state === 'in_transit';
  return (
    <Screen
      title="Deal"
      actions={
        <IconButton
          icon="chatbubble-outline"
          label="Open chat"
          count={unreadCount}
          onPress={() => router.navigate(`/deals/${deal.id}/chat`)}
        />
      }
      footer={deal.state === 'cancelled' ? <OfferAgainButton deal={deal} role={role} /> : mainButton}
    >
      <DealItemHeader deal={deal} />
      <DealGuidance deal={deal} />
      {isAllowed('allowCodes') && <WrongCodesNotice deal={deal} />}
      {deal.pendingMeeting && (
        <MeetingProposalCard
          key={deal.pendingMeeting.localTime}
          deal={deal}
          localTime={deal.pendingMeeting.localTime}
        />
      )}
      {isItemFirst && <DealItemDetails deal={deal} />}
      {isHandoverFirst && <HandoverSection deal={deal} />}
      <DealMoneyStatus deal={deal} />
      {deal.state === 'negotiating' && deal.lastProposalId ? (
        <TermCard deal={deal} proposalId={deal.lastProposalId} hasButtons={false} />
      ) : (
        <>
          <Card>
            <DealSum prices={deal} quantity={deal.quantity} currency={deal.currency} />
            {deal.paymentMethod !== null && (
              <KeyValue label="Payment method" value={METHOD_LABELS[deal.paymentMethod]} />
            )}
          </Card>
          {!isHandoverFirst && <HandoverSection deal={deal} />}
        </>
      )}
      {deal.proofUrl !== null && (
        <Section title="Receipt">
          <PrivatePhotoThumbnail photoId={deal.proofUrl} label="Receipt" />
        </Section>
      )}
      <Section title="People">
        <RowGroup>
          <MemberRow memberId={deal.buyerId} caption="Buyer" />
          <MemberRow memberId={deal.travelerId} caption="Traveler" />
        </RowGroup>
      </Section>
      {!isItemFirst && <DealItemDetails deal={deal} />}
      <Section title="Timeline">
        <DealTimeline deal={deal} />
      </Section>
      <DealActions deal={deal} />
    </Screen>
  );
}
