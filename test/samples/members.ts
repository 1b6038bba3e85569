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
  mateo: {
    displayName: 'Mateo Ruiz',
    country: 'AR',
    bio: 'Line cook in Palermo. I make ramen on my days off.',
    interests: ['cooking', 'coffee', 'gadgets'],
  },
  valentina: {
    displayName: 'María Valentina Etcheverry-Goicoechea de la Fuente',
    country: 'AR',
    bio: 'Architect. I buy few things and keep them for decades.',
    interests: ['design', 'skincare', 'books'],
  },
  tomas: {
    displayName: 'Tomás Higa',
    country: 'AR',
    bio: 'I study ceramics in Osaka and fly home whenever I can.',
    interests: ['ceramics', 'tea', 'football'],
  },
  seoyeon: {
    displayName: 'Seo-yeon Park',
    country: 'KR',
    bio: 'Conference interpreter, on a long flight most weeks.',
    interests: ['ceramics', 'skincare', 'photography'],
  },
  chidi: {
    displayName: 'Chidi Balogun',
    country: 'NG',
    bio: 'Pharmacist and new father in Lagos.',
    interests: ['football', 'books', 'tea'],
  },
  victor: { displayName: 'Victor Lang', country: 'US', interests: ['gadgets'] },
} satisfies Record<string, MemberOptions>;

export type SampleMemberName = keyof typeof SAMPLE_MEMBERS;
