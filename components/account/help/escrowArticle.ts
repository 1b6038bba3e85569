import type { HelpArticle } from '@/components/account/help/helpArticle';
import { DAY_MS, DURATIONS, HOUR_MS, MINUTE_MS } from '@/shared/limits';

export const ESCROW_ARTICLE: HelpArticle = {
  topic: 'escrow',
  icon: 'shield-checkmark-outline',
  title: 'How escrow works',
  summary: 'Valisa holds the money until the item is in the buyer’s hands.',
  sections: [
    {
      title: 'A deal, step by step',
      items: [
        {
          icon: 'chatbubbles-outline',
          title: '1. You agree in chat',
          text: 'Settle the price, the reward, and where and when to meet. The total is final: nothing is owed at the handover.',
        },
        {
          icon: 'lock-closed-outline',
          title: '2. The buyer pays into escrow',
          text: `By PayPal, bank transfer or crypto, within ${DURATIONS.unpaidDeal / HOUR_MS} hours. Valisa takes no commission. A payment provider’s fee, if any, is shown first.`,
        },
        {
          icon: 'receipt-outline',
          title: '3. The traveler buys and carries it',
          text: 'They pay for the item themselves and photograph the receipt at the till.',
        },
        {
          icon: 'qr-code-outline',
          title: '4. A scan releases the money',
          text: `The buyer checks the item and shows a QR code, which works once and for ${DURATIONS.handoverCode / MINUTE_MS} minutes. The traveler scans it and can withdraw from their wallet.`,
        },
      ],
    },
    {
      title: 'If plans change',
      items: [
        {
          icon: 'close-circle-outline',
          title: 'Cancel until the item is bought',
          text: 'Either side can. The buyer gets the deal total back, but not the provider’s fee.',
        },
        {
          icon: 'scale-outline',
          title: 'After that, open a dispute',
          text: `A moderator hears both sides, then refunds or releases. Once the item is in transit, the buyer can open one from ${DURATIONS.buyerDisputeAfterHandover / DAY_MS} days after the agreed handover.`,
        },
        {
          icon: 'time-outline',
          title: 'No deal stays stuck',
          text: `If nothing is bought ${DURATIONS.fundedAfterHandover / DAY_MS} days after the handover date, the buyer is refunded. If it is bought but not delivered after ${DURATIONS.purchasedAfterHandover / DAY_MS} days, a dispute opens by itself.`,
        },
      ],
    },
  ],
};
