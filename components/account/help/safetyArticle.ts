import type { HelpArticle } from '@/components/account/help/helpArticle';

export const SAFETY_ARTICLE: HelpArticle = {
  topic: 'customs-and-meetings',
  icon: 'people-outline',
  title: 'Customs and safe meetings',
  summary: 'Cross the border and hand over with no surprises.',
  sections: [
    {
      title: 'At the border',
      items: [
        {
          icon: 'storefront-outline',
          title: 'Carry only what you bought yourself',
          text: 'Never take a parcel that someone else packed, whoever asks. You answer for what is in your bag.',
        },
        {
          icon: 'calculator-outline',
          title: 'The traveler pays tax and duty',
          text: 'Look up the duty-free allowance first, and count any duty into the reward you ask for.',
        },
        {
          icon: 'document-text-outline',
          title: 'Declare it, and keep the receipts',
          text: 'Goods carried for a reward may not count as personal belongings. Your trip sheet lists each item and its value.',
        },
      ],
    },
    {
      title: 'At the handover',
      items: [
        {
          icon: 'cafe-outline',
          title: 'Meet somewhere public',
          text: 'Pick a busy place in daylight, and tell a friend. You both need an internet connection there.',
        },
        {
          icon: 'qr-code-outline',
          title: 'Buyers: item first, then the code',
          text: 'Show your code only with the item in your hands. Never send it in chat or read it out on a call.',
        },
        {
          icon: 'checkmark-circle-outline',
          title: 'Travelers: wait for “Released”',
          text: 'Do not part with the item until your own screen says so.',
        },
        {
          icon: 'cash-outline',
          title: 'Never pay outside Valisa',
          text: 'Escrow cannot protect cash or a direct transfer. Report anyone who asks for one.',
        },
      ],
    },
  ],
};
