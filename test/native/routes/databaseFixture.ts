import type { Profile, User } from '@/shared/account/documents';
import type { Message } from '@/shared/chat/documents';
import { NO_FILTERS } from '@/shared/listings/filters';
import { EMPTY_BALANCE, OPERATOR_SETTINGS_ID } from '@/shared/money/documents';
import type { CollectionName, DocumentOf } from '@/shared/store/collections';
import { DEALS, DISPUTED_DEAL, PAYMENTS, PROPOSALS } from '@/test/native/routes/dealFixtures';
import { OPENED_AT } from '@/test/samples/deal';
import { SAMPLE_OPERATOR_SETTINGS } from '@/test/samples/operatorSettings';
import { buildRequest, buildTrip } from '@/test/samples/tripDocuments';
import { buildOfferDocument } from '@/test/support/listingDocuments';

// Several optional texts are empty and several counts are 0: `{value && <View />}` crashes a phone on those.

const createdAt = OPENED_AT;

function buildUser(id: string, displayName: string, overrides: Partial<User> = {}): User {
  return {
    id,
    displayName,
    nameKeywords: [],
    avatarUrl: null,
    country: 'PT',
    visibility: 'public',
    ratingAvg: 0,
    ratingCount: 0,
    completedDealCount: 0,
    role: 'member',
    suspended: false,
    createdAt,
    ...overrides,
  };
}

function buildProfile({ id, visibility }: User): Profile {
  return { id, visibility, bio: '', interests: ['Tea'], interestKeys: ['tea'] };
}

const USERS = [
  buildUser('buyer', 'Ana Silva'),
  buildUser('traveler', 'Kenji Sato', {
    country: 'JP',
    avatarUrl: 'traveler_avatar',
    ratingAvg: 5,
    ratingCount: 1,
    completedDealCount: 1,
  }),
  buildUser('moderator', 'Maria Costa', { role: 'moderator' }),
  buildUser('spammer', 'Sam Spam', { suspended: true }),
];

const MEMBER_MESSAGES: Message[] = [
  { id: 'text', senderId: 'traveler', kind: 'text', text: 'Boarding now', createdAt },
  { id: 'photo', senderId: 'buyer', kind: 'photo', photoId: 'buyer_chatPhoto', createdAt },
];

const DEAL_MESSAGES: Message[] = [
  ...MEMBER_MESSAGES,
  { id: 'proposal', senderId: 'traveler', kind: 'proposal', proposalId: 'negotiating', createdAt },
  { id: 'event', senderId: null, kind: 'event', text: 'The trip has changed.', createdAt },
];

const REPORT = { targetType: 'request', targetId: 'request', status: 'open', createdAt } as const;

const ROOT_COLLECTIONS: { [Name in CollectionName]?: DocumentOf<Name>[] } = {
  users: USERS,
  profiles: USERS.map(buildProfile),
  requests: [
    buildRequest({ photos: ['buyer_photo'], productUrl: 'https://shop.example/matcha', createdAt }),
    buildRequest({ id: 'requestWithoutDeals', title: 'Yuzu marmalade', createdAt }),
  ],
  offers: [buildOfferDocument({ id: 'offer', tripId: 'trip', createdAt })],
  savedListings: [{ id: 'buyer', ownerId: 'buyer', listingPaths: ['offers/offer'] }],
  trips: [buildTrip({ createdAt })],
  deals: DEALS,
  termProposals: PROPOSALS,
  ratings: [
    {
      id: 'rating',
      dealId: 'delivered',
      fromId: 'buyer',
      toId: 'traveler',
      toRole: 'traveler',
      stars: 5,
      text: '',
      createdAt,
    },
  ],
  chatSummaries: [
    {
      id: 'buyer_deals_negotiating',
      ownerId: 'buyer',
      otherMemberId: 'traveler',
      deal: { id: 'negotiating', title: 'Ceremonial matcha set' },
      preview: 'Boarding now',
      lastSenderId: 'traveler',
      lastMessageAt: createdAt,
      readAt: 0,
      unreadMessageIds: ['text'],
      hasUnread: true,
      changedAt: createdAt,
    },
  ],
  inboxItems: [
    {
      id: 'item',
      ownerId: 'buyer',
      topic: 'deals',
      title: '{name} made an offer',
      body: '',
      link: '/deals/negotiating',
      actorId: 'traveler',
      isRead: true,
      eventCount: 1,
      sourceIds: [],
      createdAt,
      changedAt: createdAt,
    },
  ],
  operatorSettings: [{ id: OPERATOR_SETTINGS_ID, settings: SAMPLE_OPERATOR_SETTINGS }],
  payments: PAYMENTS,
  transfers: SAMPLE_OPERATOR_SETTINGS.accounts
    .filter(({ id }) => id === 'bank-eur')
    .map((account) => ({
      id: 'transferring',
      ownerId: 'buyer',
      travelerId: 'traveler',
      account,
      reportedRef: 'SEPA-4711',
      isContested: false,
      rejectionReason: null,
    })),
  wallets: [{ id: 'traveler', balances: { EUR: { ...EMPTY_BALANCE, held: 48_000, releasable: 12_000 } } }],
  statementLines: [
    {
      id: 'line',
      ownerId: 'traveler',
      kind: 'escrow_released',
      currency: 'EUR',
      changes: { ...EMPTY_BALANCE, held: -12_000, releasable: 12_000 },
      dealId: 'delivered',
      description: 'Ceremonial matcha set',
      createdAt,
    },
  ],
  payoutMethods: [
    { id: 'traveler', method: 'paypal', accountId: null, maskedRef: 'k•••@example.com', usableAt: null },
  ],
  follows: [
    { id: 'buyer_traveler', followerId: 'buyer', followeeId: 'traveler', status: 'approved', createdAt },
    { id: 'traveler_buyer', followerId: 'traveler', followeeId: 'buyer', status: 'pending', createdAt },
  ],
  followCounts: [
    { id: 'buyer', followerCount: 0, followingCount: 1 },
    { id: 'traveler', followerCount: 1, followingCount: 0 },
  ],
  feedEntries: [
    {
      id: 'buyer_trip',
      ownerId: 'buyer',
      authorId: 'traveler',
      itemCollection: 'trips',
      itemId: 'trip',
      createdAt,
    },
  ],
  blocks: [{ id: 'buyer_spammer', ownerId: 'buyer', blockedId: 'spammer', createdAt }],
  blockLists: [{ id: 'buyer', blockedIds: ['spammer'] }],
  savedSearches: [
    { id: 'buyer_0', ownerId: 'buyer', query: 'teapot', filters: NO_FILTERS, matchKeys: [], createdAt },
  ],
  disputes: [
    {
      id: 'dispute',
      dealId: DISPUTED_DEAL.id,
      buyerId: 'buyer',
      travelerId: 'traveler',
      memberIds: DISPUTED_DEAL.memberIds,
      openedBy: 'buyer',
      reason: 'The receipt shows another tea.',
      evidence: ['buyer_evidence'],
      caseFile: DISPUTED_DEAL,
      statementCounts: { buyer: 0, traveler: 1 },
      previousDisputeId: null,
      status: 'open',
      decision: null,
      decisionReason: null,
      createdAt,
    },
  ],
  disputeStatements: [
    {
      id: 'statement',
      disputeId: 'dispute',
      ownerId: 'traveler',
      text: '',
      photoIds: ['traveler_evidence'],
      createdAt,
    },
  ],
  reports: [
    {
      ...REPORT,
      id: 'report',
      caseId: 'case',
      reporterId: 'traveler',
      targetTitle: 'Ceremonial matcha set',
      category: 'spam',
      reason: '',
      reply: null,
    },
  ],
  reportCases: [
    {
      ...REPORT,
      id: 'case',
      memberIds: ['buyer'],
      content: { title: 'Ceremonial matcha set', description: '', photoIds: [] },
      reportCount: 1,
      categories: ['spam'],
      decision: null,
    },
  ],
  reportQueue: [{ id: 'case', createdAt }],
  suspensions: [
    {
      id: 'spammer',
      ownerId: 'spammer',
      source: { collection: 'reportCases', id: 'case' },
      reason: 'Repeated spam.',
      createdAt,
    },
  ],
};

/** Documents by the path of their collection. */
export const DATABASE_FIXTURE = {
  ...ROOT_COLLECTIONS,
  'deals/negotiating/messages': DEAL_MESSAGES,
  'threads/buyer_traveler/messages': MEMBER_MESSAGES,
};
