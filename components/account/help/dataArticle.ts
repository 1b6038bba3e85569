import type { HelpArticle } from '@/components/account/help/helpArticle';

export const DATA_ARTICLE: HelpArticle = {
  topic: 'your-data',
  icon: 'finger-print-outline',
  title: 'What is stored about you',
  summary: 'Who sees what, and how to take it with you or erase it.',
  sections: [
    {
      title: 'Who sees what',
      items: [
        {
          icon: 'earth-outline',
          title: 'Every member',
          text: 'Your name, photo, country and ratings, and what you publish. Also your bio and interests, unless you choose followers only.',
        },
        {
          icon: 'people-outline',
          title: 'You and the other side',
          text: 'Your chat, the terms of your deal and the meeting place.',
        },
        {
          icon: 'scale-outline',
          title: 'Moderators',
          text: 'In a dispute: the terms, timeline, receipt and statements, never the chat or the meeting place. They also check the reference of a transfer you send.',
        },
        {
          icon: 'lock-closed-outline',
          title: 'No other member',
          text: 'Your e-mail, saved items and payout details. Payout details are encrypted. Only the moderator who sends you a bank or crypto payout reads them, and that is logged.',
        },
      ],
    },
    {
      title: 'You are in charge',
      items: [
        {
          icon: 'location-outline',
          title: 'No location tracking',
          text: 'Valisa never asks where you are, and strips the location from every photo you upload.',
        },
        {
          icon: 'phone-portrait-outline',
          title: 'On this phone',
          text: 'We keep a copy of what you have opened, so that it works offline. Signing out clears it.',
        },
        {
          icon: 'download-outline',
          title: 'Export or delete',
          text: 'Both are in Settings and privacy. You can delete your account once no money is attached to it.',
        },
      ],
    },
  ],
};
