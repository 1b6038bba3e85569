import type { HelpArticle } from '@/components/account/help/helpArticle';

export const PROHIBITED_GOODS_ARTICLE: HelpArticle = {
  topic: 'prohibited-goods',
  icon: 'ban-outline',
  title: 'What may not be carried',
  summary: 'Some goods are never allowed, and others depend on the route.',
  sections: [
    {
      title: 'Never on Valisa',
      items: [
        {
          icon: 'warning-outline',
          title: 'Weapons',
          text: 'Firearms, ammunition, explosives and anything else made to hurt. A chef’s knife or a glue gun is fine.',
        },
        {
          icon: 'flask-outline',
          title: 'Drugs',
          text: 'Narcotics and controlled substances, even where they are sold legally.',
        },
        {
          icon: 'paw-outline',
          title: 'Live animals',
          text: 'Of any kind or size. Pet food and toys are fine.',
        },
        { icon: 'copy-outline', title: 'Counterfeit goods', text: 'Fakes and replicas of branded goods.' },
      ],
    },
    {
      title: 'Check before you agree',
      items: [
        {
          icon: 'nutrition-outline',
          title: 'The destination’s rules',
          text: 'Many countries limit meat, dairy, seeds, plants, medicines, alcohol and tobacco.',
        },
        {
          icon: 'battery-charging-outline',
          title: 'The airline’s rules',
          text: 'Batteries, liquids, aerosols and blades each have rules on where they may be packed.',
        },
        {
          icon: 'flag-outline',
          title: 'Seen something wrong?',
          text: 'Tap Report on the listing. A moderator reads it, and its owner never learns who reported it.',
        },
      ],
    },
  ],
};
