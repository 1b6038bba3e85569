import type { MemberOptions } from '@/test/support/account';

export const SAMPLE_MEMBERS = {
  lucia: {
    displayName: 'Lucía Ferreyra',
    country: 'AR',
    bio: 'Illustrator in Buenos Aires. Always after Japanese paper and inks that never reach our shops.',
    interests: ['stationery', 'tea', 'photography', 'books'],
  },
  kenji: {
    displayName: 'Kenji Morita',
    country: 'JP',
    bio: 'Sound engineer, on tour half the year with a half-empty suitcase.',
    interests: ['vinyl', 'coffee', 'photography', 'street food'],
  },
  amara: {
    displayName: 'Amara Okafor',
    country: 'GB',
    bio: 'London to Lagos every other month, to see family.',
    interests: ['fashion', 'books', 'street food', 'skincare'],
  },
  jonas: {
    displayName: 'Jonas Weber',
    country: 'DE',
    bio: 'I collect records and mechanical keyboards in Berlin.',
    interests: ['vinyl', 'gadgets', 'coffee', 'hiking'],
  },
  noor: {
    displayName: 'Noor Haddad',
    country: 'PT',
    bio: 'I look after reports and disputes at Valisa.',
    interests: ['tea', 'hiking'],
    isModerator: true,
  },
} satisfies Record<string, MemberOptions>;

export type SampleMemberName = keyof typeof SAMPLE_MEMBERS;
